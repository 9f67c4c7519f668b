from rallybook.common.errors import ConflictError, ForbiddenError, InvalidInputError


class ChallengeOutOfRangeError(InvalidInputError):
    code = "challenge_out_of_range"
    message = "The position of toId is not within the ladder's challengeRange above the caller."


class NotOnLadderError(InvalidInputError):
    code = "not_on_ladder"
    message = "The caller and toId must both be on the ladder."


class ChallengeCooldownError(ConflictError):
    code = "challenge_cooldown"
    message = "A challenge between these two players on this ladder was sent less than 14 days ago."


class ChallengeAlreadyOpenError(ConflictError):
    code = "challenge_already_open"
    message = "An earlier challenge between these two players is still open."


class ChallengeStatusError(ConflictError):
    code = "challenge_changed"
    message = "The status of the challenge does not allow this action."


class ChallengeInPlayError(ConflictError):
    code = "challenge_in_play"
    message = "The match of the challenge has started."


class ChallengeRoleError(ForbiddenError):
    code = "not_your_challenge_action"
    message = "This action belongs to the other player of the challenge."
