from rallybook.common.errors import ConflictError


class LadderClosedError(ConflictError):
    code = "ladder_closed"
    message = "The ladder is closed."
