"""Tracks the serve in side-out scoring, the only mode in which the score depends on it."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from .rules import OPPONENTS, find_tally_leader, is_deciding_set, sum_points
from .types import PointsOptions, ScoreEvent, SetScore, Side

SPORTS_OPENED_BY_GAME_WINNER = ("badminton", "squash")


@dataclass
class Service:
    sport: str
    is_doubles: bool
    opening_side: Side = "A"
    serving_side: Side = "A"
    # The first service turn of a doubles game has one server, who counts as the second.
    server_number: int = 2
    has_game_started: bool = False

    def filter_scoring_rallies(self, events: Iterator[ScoreEvent]) -> Iterator[ScoreEvent]:
        """Yield the point events that the serving side won, and follow the serve in the rest."""
        for event in events:
            if event["type"] == "serve":
                self._correct_server(event)
            elif event["type"] == "point":
                self.has_game_started = True
                if event["side"] == self.serving_side:
                    yield event
                else:
                    self._pass_serve()

    def start_next_game(
        self,
        options: PointsOptions,
        finished_sets: Sequence[SetScore],
        game_winner: Side,
    ) -> None:
        opening_side = OPPONENTS[self.opening_side]
        if self.sport in SPORTS_OPENED_BY_GAME_WINNER:
            opening_side = game_winner
        elif self.sport == "racquetball" and is_deciding_set(options, len(finished_sets)):
            opening_side = find_tally_leader(sum_points(finished_sets)) or opening_side
        self.opening_side = self.serving_side = opening_side
        self.server_number = 2
        self.has_game_started = False

    def _correct_server(self, event: ScoreEvent) -> None:
        self.serving_side = event["side"]
        self.server_number = event.get("serverNumber") or self.server_number
        if not self.has_game_started:
            self.opening_side = event["side"]

    def _pass_serve(self) -> None:
        if self.is_doubles and self.server_number == 1:
            self.server_number = 2
        else:
            self.serving_side = OPPONENTS[self.serving_side]
            self.server_number = 1
