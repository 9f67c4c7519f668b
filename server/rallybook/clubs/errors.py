from rallybook.common.errors import ConflictError, ForbiddenError, InvalidInputError, NotFoundError


class InviteNotFoundError(NotFoundError):
    code = "invite_not_found"
    message = "No club or group has this invite code."


class ClubFullError(ConflictError):
    code = "club_full"
    message = "The club has reached its member limit."


class OrganiserRequiredError(ForbiddenError):
    code = "organiser_required"
    message = "Only an organiser of the club may perform this action."


class OwnerRequiredError(ForbiddenError):
    code = "owner_required"
    message = "Only the owner of the club may perform this action."


class FriendCodeNotFoundError(NotFoundError):
    code = "friend_code_not_found"
    message = "No available player has this friend code."


class OwnFriendCodeError(InvalidInputError):
    code = "own_friend_code"
    message = "The friend code is the caller's own."


class PersonUnavailableError(InvalidInputError):
    """The same for an unrelated user and for a block, so that a block is never revealed."""

    code = "player_unavailable"
    message = "The caller may not name this player."

    def __init__(self) -> None:
        super().__init__(fields={"userId": [self.message]})
