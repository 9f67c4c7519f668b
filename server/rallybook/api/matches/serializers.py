"""Match replies. For a list, pass the queryset through `prefetch_match_replies`."""

from typing import Any

from django.db.models import Prefetch, QuerySet
from rest_framework import serializers

from rallybook.api.images import build_image_url
from rallybook.api.matches.fields import BlankAsNullChoiceField, Json, ShallowCopySerializer
from rallybook.api.matches.scoring_serializers import ScoreEventField, ScoringOptionsField, SetScoreSerializer
from rallybook.api.ratings import RatingChangeSerializer
from rallybook.common.choices import Side, Sport
from rallybook.matches.choices import ContextType, EndReason, MatchFormat, MatchStatus
from rallybook.matches.models import AbstractPlayer, Match
from rallybook.matches.permissions import get_permissions
from rallybook.matches.selectors import prefetch_players
from rallybook.ratings.models import RatingChange


def prefetch_match_replies(matches: QuerySet[Match]) -> QuerySet[Match]:
    rating_changes = RatingChange.objects.only("match", "user", "rating_before", "change")
    return prefetch_players(matches).prefetch_related(Prefetch("rating_changes", rating_changes))


class MatchPlayerSerializer(ShallowCopySerializer[AbstractPlayer]):
    userId = serializers.UUIDField(source="user_id", allow_null=True, help_text="Null for a guest or a former player.")
    displayName = serializers.CharField(source="display_name")
    photoUrl = serializers.ImageField(source="user.photo", allow_null=True)
    isGuest = serializers.BooleanField(source="is_guest")

    def to_representation(self, instance: AbstractPlayer) -> Json:
        # A list has up to 100 players, and running the fields above takes twice as long as building the dict.
        return {
            "userId": instance.user_id,
            "displayName": instance.display_name,
            "photoUrl": build_image_url(self.context["request"], instance.user.photo.name) if instance.user else None,
            "isGuest": instance.is_guest,
        }


class MatchSerializer(ShallowCopySerializer[Match]):
    id = serializers.UUIDField(source="match.id")
    sport = serializers.ChoiceField(Sport.choices, source="match.sport")
    format = serializers.ChoiceField(MatchFormat.choices, source="match.format")
    sideA = MatchPlayerSerializer(source="side_a", many=True)
    sideB = MatchPlayerSerializer(source="side_b", many=True)
    options = ScoringOptionsField(source="match.options")
    isFriendly = serializers.BooleanField(source="match.is_friendly")
    createdBy = serializers.UUIDField(source="match.created_by_id", allow_null=True)
    contextType = serializers.ChoiceField(ContextType.choices, source="match.context_type")
    contextId = serializers.UUIDField(source="match.context_id", allow_null=True)
    clubId = serializers.UUIDField(source="match.club_id", allow_null=True)

    status = serializers.ChoiceField(MatchStatus.choices, source="match.status")
    revision = serializers.IntegerField(source="match.revision")
    highestSeq = serializers.IntegerField(source="match.highest_seq")
    sets = SetScoreSerializer(source="match.sets", many=True)
    winner = BlankAsNullChoiceField(Side.choices, source="match.winner", allow_null=True)
    endReason = BlankAsNullChoiceField(EndReason.choices, source="match.end_reason", allow_null=True)
    rated = serializers.BooleanField(source="match.is_rated")
    ratingChanges = RatingChangeSerializer(source="rating_changes", many=True)
    disputedBy = serializers.UUIDField(source="match.disputed_by_id", allow_null=True)
    disputeReason = serializers.CharField(source="match.dispute_reason", allow_blank=True)
    isHidden = serializers.BooleanField(source="is_hidden", help_text="Hidden from the caller's history.")

    startedAt = serializers.DateTimeField(source="match.started_at")
    endedAt = serializers.DateTimeField(source="match.ended_at", allow_null=True)
    autoConfirmAt = serializers.DateTimeField(source="match.auto_confirm_at", allow_null=True)
    confirmedAt = serializers.DateTimeField(source="match.confirmed_at", allow_null=True)
    updatedAt = serializers.DateTimeField(source="match.updated_at")

    canScore = serializers.BooleanField(source="permissions.can_score")
    canConfirm = serializers.BooleanField(source="permissions.can_confirm")
    canDispute = serializers.BooleanField(source="permissions.can_dispute")
    canEdit = serializers.BooleanField(source="permissions.can_edit")
    canReopen = serializers.BooleanField(source="permissions.can_reopen")
    canDelete = serializers.BooleanField(source="permissions.can_delete")

    def to_representation(self, instance: Match) -> Json:
        # Only a confirmed match has ledger rows, so a live point skips that query.
        is_confirmed = instance.status == MatchStatus.CONFIRMED
        sources: Any = {
            "match": instance,
            "side_a": [player for player in instance.players if player.side == Side.A],
            "side_b": [player for player in instance.players if player.side == Side.B],
            "is_hidden": any(
                player.is_hidden for player in instance.players if player.user_id == self.context["request"].user.id
            ),
            "rating_changes": instance.rating_changes.all() if is_confirmed else [],
            "permissions": get_permissions(instance, self.context["request"].user.id),
        }
        return super().to_representation(sources)


class MatchDetailSerializer(MatchSerializer):
    events = serializers.ListField(child=ScoreEventField(), source="match.log.events")
