from dataclasses import dataclass
from uuid import UUID

from django.db import models
from django.db.models import Exists, Q, QuerySet

from rallybook.accounts.models import User
from rallybook.clubs.errors import FriendCodeNotFoundError, OwnFriendCodeError
from rallybook.clubs.models import Block, FriendCode, FriendRequest, Friendship
from rallybook.clubs.selectors import exclude_blocks, get_available_players
from rallybook.common.codes import normalize_code


class RelationshipStatus(models.TextChoices):
    NONE = "none"
    FRIENDS = "friends"
    REQUEST_SENT = "requestSent"
    REQUEST_RECEIVED = "requestReceived"
    BLOCKED = "blocked"


@dataclass(frozen=True)
class Relationship:
    status: RelationshipStatus
    can_request: bool = False


def get_friends(user: User) -> QuerySet[User]:
    friend_ids = Friendship.objects.filter(user=user).values("friend_id")
    return User.objects.filter(id__in=friend_ids).order_by("display_name", "id")


def get_friend_requests(user: User) -> QuerySet[FriendRequest]:
    """Return the unanswered requests from and to `user`, newest first."""
    requests = FriendRequest.objects.filter(Q(sender=user) | Q(recipient=user))
    return requests.select_related("sender", "recipient").order_by("-created_at", "id")


def get_friend_code_owner(user: User, friend_code: str) -> User:
    """Return the player who has `friend_code`. A block makes the code look unknown."""
    owner_ids = FriendCode.objects.filter(code=normalize_code(friend_code)).values("user_id")
    owner = exclude_blocks(User.objects.filter(id__in=owner_ids), user).first()
    if owner is None:
        raise FriendCodeNotFoundError(fields={"friendCode": [FriendCodeNotFoundError.message]})
    if owner.id == user.id:
        raise OwnFriendCodeError(fields={"friendCode": [OwnFriendCodeError.message]})
    return owner


def get_relationship(user: User, other_id: UUID) -> Relationship:
    """Return how `user` stands with another player. An unrelated user, an unknown id and a blocker all look alike."""
    links = {
        RelationshipStatus.BLOCKED: Block.objects.filter(blocker=user, blocked_id=other_id),
        RelationshipStatus.FRIENDS: Friendship.objects.filter(user=user, friend_id=other_id),
        RelationshipStatus.REQUEST_SENT: FriendRequest.objects.filter(sender=user, recipient_id=other_id),
        RelationshipStatus.REQUEST_RECEIVED: FriendRequest.objects.filter(sender_id=other_id, recipient=user),
    }
    checks = map(Exists, [get_available_players(user).filter(id=other_id), *links.values()])
    is_available, *link_flags = User.objects.values_list(*checks).get(id=user.id)
    for status, has_link in zip(links, link_flags, strict=True):
        if has_link:
            return Relationship(status)
    return Relationship(RelationshipStatus.NONE, can_request=is_available and other_id != user.id)
