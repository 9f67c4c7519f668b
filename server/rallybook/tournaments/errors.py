from rallybook.common.errors import ConflictError, InvalidInputError


class DrawPublishedError(ConflictError):
    code = "draw_published"
    message = "The setup and the entrants cannot change once the draw is published."


class DrawNotPublishedError(ConflictError):
    code = "draw_not_published"
    message = "The action requires a published draw."


class TournamentFullError(ConflictError):
    code = "tournament_full"
    message = "The entrant count would exceed 64."


class TooFewEntrantsError(InvalidInputError):
    code = "too_few_entrants"
    message = "A draw requires at least 4 entrants."


class AlreadyEnteredError(InvalidInputError):
    code = "already_entered"
    message = "A player or an entrant would be in the tournament twice."


class EntrantsChangedError(ConflictError):
    code = "entrants_changed"
    message = "entrantIds must list each current entrant exactly once."


class ScheduleOverrunError(ConflictError):
    code = "schedule_overrun"
    message = "The schedule ends after endsOn."


class FixtureNotPlayableError(ConflictError):
    code = "fixture_not_playable"
    message = "The fixture is a bye, lacks a side or already has a result."


class CourtClashError(ConflictError):
    code = "court_clash"
    message = "Another fixture overlaps scheduledAt on that court."


class EntrantClashError(ConflictError):
    code = "entrant_clash"
    message = "An entrant has another fixture that overlaps scheduledAt."


class RoundOrderError(ConflictError):
    code = "round_order"
    message = "scheduledAt must follow the fixture's feeders and precede its successor."


class NextMatchStartedError(ConflictError):
    code = "next_match_started"
    message = "The winner cannot change, because the winner's next match has started."


class KnockoutVoidError(ConflictError):
    code = "knockout_void"
    message = "A knockout result can be corrected but not voided."


class EntrantWithdrawnError(ConflictError):
    code = "entrant_withdrawn"
    message = "The walkover follows from a withdrawal and cannot be changed."
