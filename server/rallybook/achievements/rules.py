"""The table of achievements. A rule is met when its measure of a player's totals reaches its target."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass

from rallybook.achievements.models import SportRecord
from rallybook.achievements.performances import BestKind, MatchTag
from rallybook.ratings.elo import INITIAL_RATING
from rallybook.ratings.tiers import TIERS, get_tier


@dataclass(frozen=True)
class PlayerTotals:
    records: Sequence[SportRecord]
    longest_streak: int


Measure = Callable[[PlayerTotals], int]


@dataclass(frozen=True)
class Rule:
    code: str
    title: str
    description: str
    measure: Measure
    target: int = 1

    def get_progress(self, totals: PlayerTotals) -> int:
        return min(self.measure(totals), self.target)

    def is_met(self, totals: PlayerTotals) -> bool:
        return self.measure(totals) >= self.target


def _count_matches(totals: PlayerTotals) -> int:
    return sum(record.match_count for record in totals.records)


def _count_wins(totals: PlayerTotals) -> int:
    return sum(record.win_count for record in totals.records)


def _count_sports(totals: PlayerTotals) -> int:
    return len(totals.records)


def _count_weeks(totals: PlayerTotals) -> int:
    return totals.longest_streak


def _count_promotions(totals: PlayerTotals) -> int:
    """Progress is in tiers, because rating points would reveal an exact rating to a free player."""
    peak_rating = max(_measure_best(BestKind.PEAK_RATING)(totals), INITIAL_RATING)
    return TIERS.index(get_tier(peak_rating)) - TIERS.index(get_tier(INITIAL_RATING))


def _measure_best(kind: BestKind) -> Measure:
    return lambda totals: max((record.get_best_value(kind) for record in totals.records), default=0)


def _count_tag(tag: MatchTag) -> Measure:
    return lambda totals: sum(record.tag_counts.get(tag, 0) for record in totals.records)


RULES = (
    Rule("firstMatch", "On the board", "Play your first match", _count_matches),
    Rule("matches10", "Regular", "Play 10 matches", _count_matches, 10),
    Rule("matches50", "Part of the furniture", "Play 50 matches", _count_matches, 50),
    Rule("matches100", "Centurion", "Play 100 matches", _count_matches, 100),
    Rule("firstWin", "Off the mark", "Win your first match", _count_wins),
    Rule("wins25", "Winning habit", "Win 25 matches", _count_wins, 25),
    Rule("wins100", "Club legend", "Win 100 matches", _count_wins, 100),
    Rule("winRun3", "Hat-trick", "Win 3 in a row in one sport", _measure_best(BestKind.WIN_RUN), 3),
    Rule("winRun7", "Unstoppable", "Win 7 in a row in one sport", _measure_best(BestKind.WIN_RUN), 7),
    Rule("streak4", "In the swing", "Reach a 4-week streak", _count_weeks, 4),
    Rule("streak12", "Season ticket", "Reach a 12-week streak", _count_weeks, 12),
    Rule("streak52", "All year round", "Reach a 52-week streak", _count_weeks, 52),
    Rule("tierRally", "Moving up", "Reach the Rally tier", _count_promotions),
    Rule("tierSetPoint", "One to watch", "Reach the Set Point tier", _count_promotions, 3),
    Rule("tierCentreCourt", "Top billing", "Reach the Centre Court tier", _count_promotions, 5),
    Rule("upsetWin", "Giant killer", "Beat someone rated 100 above you", _count_tag(MatchTag.UPSET_WIN)),
    Rule(
        "comeback", "Never say die", "Win after losing the first set or game", _count_tag(MatchTag.WIN_AFTER_LOST_SET)
    ),
    Rule("deciders5", "Nerves of steel", "Win 5 deciding sets or games", _count_tag(MatchTag.DECIDER_WIN), 5),
    Rule("shutout", "Bagel", "Win a set or game to nil", _count_tag(MatchTag.SHUTOUT_SET)),
    Rule("pointRun10", "In the zone", "Win 10 points in a row, scored live", _measure_best(BestKind.POINT_RUN), 10),
    Rule("longMatch", "Marathon", "Play for 120 minutes, scored live", _measure_best(BestKind.DURATION), 120),
    Rule("doublesWins10", "Double act", "Win 10 doubles matches", _count_tag(MatchTag.DOUBLES_WIN), 10),
    Rule("sports3", "All-rounder", "Play 3 different sports", _count_sports, 3),
    Rule("competition", "Contender", "Play a ladder or tournament match", _count_tag(MatchTag.COMPETITION)),
    Rule("earlyStart", "Early bird", "Start scoring a match before 08:00", _count_tag(MatchTag.EARLY_START)),
    Rule("lateStart", "Night owl", "Start scoring a match after 21:00", _count_tag(MatchTag.LATE_START)),
)
