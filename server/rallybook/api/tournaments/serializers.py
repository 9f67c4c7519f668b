"""Tournament replies. A fixture names its sides by seed, which keeps a draw of 2,016 fixtures small."""

from typing import Any

from rest_framework import serializers

from rallybook.api.matches.fields import Json
from rallybook.api.matches.scoring_serializers import ScoringOptionsField, SetScoreSerializer
from rallybook.api.matches.serializers import MatchPlayerSerializer
from rallybook.api.ratings import RatingField
from rallybook.api.serializers import TimeOfDayField
from rallybook.common.choices import Side, Sport
from rallybook.matches.choices import EndReason, MatchFormat
from rallybook.tournaments.draws import (
    MAX_PREVIEW_FIXTURE_COUNT,
    Draw,
    DrawFixture,
    DrawPreview,
    TournamentFixtureStatus,
)
from rallybook.tournaments.models import Entrant, Tournament, TournamentStatus, TournamentType
from rallybook.tournaments.standings import Standing, Tally, Tiebreak, TiebreakRule


class TournamentSummarySerializer(serializers.Serializer[Tournament]):
    id = serializers.UUIDField()
    groupId = serializers.UUIDField(source="club_id")
    name = serializers.CharField()
    sport = serializers.ChoiceField(Sport.choices)
    format = serializers.ChoiceField(MatchFormat.choices)
    type = serializers.ChoiceField(TournamentType.choices)
    status = serializers.ChoiceField(TournamentStatus.choices)
    startsAt = serializers.DateTimeField(source="starts_at")
    endsOn = serializers.DateField(source="ends_on", allow_null=True)
    entrantCount = serializers.IntegerField(source="entrant_count")
    isEntered = serializers.BooleanField(source="is_entered")
    canManage = serializers.BooleanField(source="can_manage")


class TournamentSerializer(TournamentSummarySerializer):
    options = ScoringOptionsField()
    timeZone = serializers.CharField(source="time_zone")
    dailyStartTime = TimeOfDayField(source="daily_start_time")
    dailyEndTime = TimeOfDayField(source="daily_end_time")
    courtCount = serializers.IntegerField(source="court_count")
    slotMinutes = serializers.IntegerField(source="slot_minutes")
    isSeededManually = serializers.BooleanField(source="is_seeded_manually")
    championSeed = serializers.IntegerField(source="champion_seed", allow_null=True)
    publicToken = serializers.CharField(source="public_token", allow_null=True, help_text="The page is at /t/{token}.")


class EntrantSerializer(serializers.Serializer[Entrant]):
    id = serializers.UUIDField()
    seed = serializers.IntegerField()
    players = MatchPlayerSerializer(many=True)
    rating = RatingField(source="mean_rating", allow_null=True, help_text="Null for a guest, and after the draw.")
    isWithdrawn = serializers.BooleanField(source="is_withdrawn")


class TournamentFixtureSerializer(serializers.Serializer[DrawFixture]):
    id = serializers.UUIDField()
    round = serializers.IntegerField()
    position = serializers.IntegerField()
    seedA = serializers.IntegerField(allow_null=True)
    seedB = serializers.IntegerField(allow_null=True)
    scheduledAt = serializers.DateTimeField(allow_null=True)
    court = serializers.IntegerField(allow_null=True)
    status = serializers.ChoiceField(TournamentFixtureStatus.choices)
    winner = serializers.ChoiceField(Side.choices, allow_null=True)
    endReason = serializers.ChoiceField(EndReason.choices, allow_null=True)
    matchId = serializers.UUIDField(allow_null=True)
    sets = SetScoreSerializer(many=True)

    def to_representation(self, instance: DrawFixture) -> Json:
        # For 2,016 fixtures, running the fields above takes several times as long as building the dicts.
        return {
            "id": instance.id,
            "round": instance.round,
            "position": instance.position,
            "seedA": instance.seed_a,
            "seedB": instance.seed_b,
            "scheduledAt": instance.scheduled_at,
            "court": instance.court,
            "status": instance.status,
            "winner": instance.winner or None,
            "endReason": instance.end_reason or None,
            "matchId": instance.match_id,
            "sets": instance.sets,
        }


class TallySerializer(serializers.Serializer[Tally]):
    won = serializers.IntegerField()
    lost = serializers.IntegerField()


class TiebreakSerializer(serializers.Serializer[Tiebreak]):
    rule = serializers.ChoiceField(TiebreakRule.choices)
    won = serializers.IntegerField()
    lost = serializers.IntegerField()


class StandingSerializer(serializers.Serializer[Standing]):
    rank = serializers.IntegerField()
    seed = serializers.IntegerField()
    matches = TallySerializer()
    sets = TallySerializer()
    points = TallySerializer(help_text="Games in tennis and padel.")
    tiebreak = TiebreakSerializer(allow_null=True)


class DrawSerializer(serializers.Serializer[Draw]):
    """`entrants` are in seed order. `fixtures` are by round and position, and empty until the draw is published."""

    tournament = TournamentSerializer()
    entrants = EntrantSerializer(many=True)
    fixtures = TournamentFixtureSerializer(many=True)
    standings = StandingSerializer(many=True)


class DrawPreviewSerializer(serializers.Serializer[DrawPreview]):
    draw = DrawSerializer(help_text=f"Holds the first {MAX_PREVIEW_FIXTURE_COUNT} fixtures.")
    matchCount = serializers.IntegerField(source="match_count", help_text="Of the whole draw, without byes.")
    endsAt = serializers.DateTimeField(source="ends_at")
    fitsDates = serializers.BooleanField(source="fits_dates")


class BracketFixtureSerializer(serializers.Serializer[Json]):
    id = serializers.UUIDField()
    round = serializers.IntegerField()
    sideA = MatchPlayerSerializer(many=True, allow_null=True)
    sideB = MatchPlayerSerializer(many=True, allow_null=True)
    isBye = serializers.BooleanField()
    scheduledAt = serializers.DateTimeField(allow_null=True)
    court = serializers.IntegerField(allow_null=True)


class BracketSerializer(serializers.Serializer[Draw]):
    """The fixtures with their sides spelled out. A side is null for a bye or while its feeder is undecided."""

    fixtures = BracketFixtureSerializer(many=True)

    def to_representation(self, instance: Draw) -> Json:
        # Each side is serialised once, not once for each of its up to 63 fixtures.
        player_list: Any = MatchPlayerSerializer(many=True, context=self.context)
        sides = {entrant.seed: player_list.to_representation(entrant.players) for entrant in instance.entrants}
        fixtures = [
            {
                "id": fixture.id,
                "round": fixture.round,
                "sideA": sides[fixture.seed_a] if fixture.seed_a else None,
                "sideB": sides[fixture.seed_b] if fixture.seed_b else None,
                "isBye": fixture.status == TournamentFixtureStatus.BYE,
                "scheduledAt": fixture.scheduled_at,
                "court": fixture.court,
            }
            for fixture in instance.fixtures
        ]
        return {"fixtures": fixtures}
