from rallybook.common.errors import ConflictError, NotFoundError


class InviteNotFoundError(NotFoundError):
    code = "invite_not_found"
    message = "No club or group has this invite code."


class ClubFullError(ConflictError):
    code = "club_full"
    message = "The club has reached its member limit."
