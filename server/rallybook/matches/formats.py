"""Which formats, side sizes and kind of options each sport takes."""

from rallybook.common.choices import Sport
from rallybook.matches.choices import MatchFormat

SIDE_SIZES: dict[str, range] = {
    MatchFormat.SINGLES: range(1, 2),
    MatchFormat.DOUBLES: range(2, 3),
    MatchFormat.TEAM: range(1, 16),
}
_OPTIONS_KINDS: dict[str, str] = {Sport.TENNIS: "sets", Sport.PADEL: "sets", Sport.BASKETBALL: "periods"}


def get_formats(sport: str) -> tuple[MatchFormat, ...]:
    is_team_sport = sport in (Sport.BASKETBALL, Sport.VOLLEYBALL)
    return (MatchFormat.TEAM,) if is_team_sport else (MatchFormat.SINGLES, MatchFormat.DOUBLES)


def get_options_kind(sport: str) -> str:
    return _OPTIONS_KINDS.get(sport, "points")
