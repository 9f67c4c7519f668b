from http import HTTPStatus

from rallybook.common.errors import ApplicationError, ConflictError, ForbiddenError, InvalidInputError


class LogConflictError(ConflictError):
    code = "log_conflict"
    message = "The batch disagrees with the stored log or leaves a gap in it."


class StaleRevisionError(ConflictError):
    code = "stale_revision"
    message = "revision differs from the stored revision."


class MatchConfirmedError(ConflictError):
    code = "match_confirmed"
    message = "A confirmed match cannot be changed."


class ResultNotPendingError(ConflictError):
    code = "result_not_pending"
    message = "The match status is not awaitingConfirm."


class MatchDeletedError(ApplicationError):
    status = HTTPStatus.GONE
    code = "match_deleted"
    message = "The match was deleted."


class PlayerUnavailableError(InvalidInputError):
    code = "player_unavailable"
    message = "The caller may not name one of the players."


class ContextUnavailableError(InvalidInputError):
    code = "context_unavailable"
    message = "The context does not exist or does not accept this match."

    def __init__(self, message: str | None = None) -> None:
        super().__init__(message, fields={"match.contextId": [message or self.message]})


class ContextHasResultError(ConflictError):
    code = "context_has_result"
    message = "The fixture or challenge already has a submitted result."


class InvalidScoreError(InvalidInputError):
    code = "invalid_score"
    message = "The score is not a valid result under the match options."


class NotMatchScorerError(ForbiddenError):
    code = "not_match_scorer"
    message = "Only the creator of the match may change it."


class NotMatchOpponentError(ForbiddenError):
    code = "not_match_opponent"
    message = "Only an opponent may confirm or dispute the result."


class OwnMatchError(ForbiddenError):
    code = "own_match"
    message = "An organiser's powers do not cover a match that the organiser played in."


class OrganiserActionUnavailableError(ConflictError):
    code = "organiser_action_unavailable"
    message = "The status or context of the match does not allow this action."


class MatchNotFinalError(ConflictError):
    code = "match_not_final"
    message = "Only a confirmed or abandoned match can be hidden."
