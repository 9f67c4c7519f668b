"""Match replies. For a list, pass the queryset through `prefetch_match_replies`.

The fields describe the schema, and `to_representation` builds the reply: running the fields would be a fifth of a sync.
"""

from functools import cached_property

from django.db.models import Prefetch, QuerySet
from rest_framework import serializers

from rallybook.api.images import build_image_url
from rallybook.api.matches.fields import Json
from rallybook.api.matches.scoring_serializers import ScoreEventField, ScoringOptionsField, SetScoreSerializer
from rallybook.api.ratings import RatingChangeSerializer
from rallybook.common.choices import Side, Sport
from rallybook.matches.choices import ContextType, EndReason, MatchFormat, MatchStatus
from rallybook.matches.models import AbstractPlayer, Match
from rallybook.matches.permissions import get_permissions
from rallybook.matches.selectors import prefetch_players
from rallybook.ratings.models import RATING_CHANGE_FIELDS, RatingChange


def prefetch_match_replies(matches: QuerySet[Match]) -> QuerySet[Match]:
    rating_changes = RatingChange.objects.only(*RATING_CHANGE_FIELDS)
    return prefetch_players(matches).prefetch_related(Prefetch("rating_changes", rating_changes))


class MatchPlayerSerializer(serializers.Serializer[AbstractPlayer]):
    userId = serializers.UUIDField(allow_null=True, help_text="Null for a guest or a former player.")
    displayName = serializers.CharField()
    photoUrl = serializers.ImageField(allow_null=True)
    isGuest = serializers.BooleanField()

    def to_representation(self, instance: AbstractPlayer) -> Json:
        return {
            "userId": instance.user_id,
            "displayName": instance.display_name,
            "photoUrl": build_image_url(self.context["request"], instance.user.photo.name) if instance.user else None,
            "isGuest": instance.is_guest,
        }


class MatchSerializer(serializers.Serializer[Match]):
    id = serializers.UUIDField()
    sport = serializers.ChoiceField(Sport.choices)
    format = serializers.ChoiceField(MatchFormat.choices)
    sideA = MatchPlayerSerializer(many=True)
    sideB = MatchPlayerSerializer(many=True)
    options = ScoringOptionsField()
    isFriendly = serializers.BooleanField()
    createdBy = serializers.UUIDField(allow_null=True)
    contextType = serializers.ChoiceField(ContextType.choices)
    contextId = serializers.UUIDField(allow_null=True)
    clubId = serializers.UUIDField(allow_null=True)

    status = serializers.ChoiceField(MatchStatus.choices)
    revision = serializers.IntegerField()
    highestSeq = serializers.IntegerField()
    sets = SetScoreSerializer(many=True)
    winner = serializers.ChoiceField(Side.choices, allow_null=True)
    endReason = serializers.ChoiceField(EndReason.choices, allow_null=True)
    rated = serializers.BooleanField()
    ratingChanges = RatingChangeSerializer(many=True)
    disputedBy = serializers.UUIDField(allow_null=True)
    disputeReason = serializers.CharField(allow_blank=True)
    isHidden = serializers.BooleanField(help_text="Hidden from the caller's history.")

    startedAt = serializers.DateTimeField()
    endedAt = serializers.DateTimeField(allow_null=True)
    autoConfirmAt = serializers.DateTimeField(allow_null=True)
    confirmedAt = serializers.DateTimeField(allow_null=True)
    updatedAt = serializers.DateTimeField()

    canScore = serializers.BooleanField()
    canConfirm = serializers.BooleanField()
    canDispute = serializers.BooleanField()
    canEdit = serializers.BooleanField()
    canReopen = serializers.BooleanField()
    canDelete = serializers.BooleanField()

    def to_representation(self, instance: Match) -> Json:
        user_id = self.context["request"].user.id
        permissions = get_permissions(instance, user_id)
        return {
            "id": instance.id,
            "sport": instance.sport,
            "format": instance.format,
            "sideA": self._serialise_side(instance, Side.A),
            "sideB": self._serialise_side(instance, Side.B),
            "options": instance.options,
            "isFriendly": instance.is_friendly,
            "createdBy": instance.created_by_id,
            "contextType": instance.context_type,
            "contextId": instance.context_id,
            "clubId": instance.club_id,
            "status": instance.status,
            "revision": instance.revision,
            "highestSeq": instance.highest_seq,
            "sets": instance.sets,
            "winner": instance.winner or None,
            "endReason": instance.end_reason or None,
            "rated": instance.is_rated,
            "ratingChanges": self._serialise_rating_changes(instance),
            "disputedBy": instance.disputed_by_id,
            "disputeReason": instance.dispute_reason,
            "isHidden": any(player.is_hidden for player in instance.players if player.user_id == user_id),
            "startedAt": instance.started_at,
            "endedAt": instance.ended_at,
            "autoConfirmAt": instance.auto_confirm_at,
            "confirmedAt": instance.confirmed_at,
            "updatedAt": instance.updated_at,
            "canScore": permissions.can_score,
            "canConfirm": permissions.can_confirm,
            "canDispute": permissions.can_dispute,
            "canEdit": permissions.can_edit,
            "canReopen": permissions.can_reopen,
            "canDelete": permissions.can_delete,
        }

    def _serialise_side(self, match: Match, side: Side) -> list[Json]:
        return [self._player_serializer.to_representation(player) for player in match.players if player.side == side]

    def _serialise_rating_changes(self, match: Match) -> list[Json]:
        # Only a confirmed match has ledger rows, so a live point skips that query.
        if match.status != MatchStatus.CONFIRMED:
            return []
        return [self._rating_change_serializer.to_representation(change) for change in match.rating_changes.all()]

    @cached_property
    def _player_serializer(self) -> MatchPlayerSerializer:
        return MatchPlayerSerializer(context=self.context)

    @cached_property
    def _rating_change_serializer(self) -> RatingChangeSerializer:
        return RatingChangeSerializer(context=self.context)


class MatchDetailSerializer(MatchSerializer):
    events = serializers.ListField(child=ScoreEventField())

    def to_representation(self, instance: Match) -> Json:
        return super().to_representation(instance) | {"events": instance.log.events}
