"""Each change to a pair runs under a lock on both users, so that crossing requests and blocks cannot interleave."""

from uuid import UUID

from django.db import transaction
from django.db.models import Q

from rallybook.accounts.models import User
from rallybook.clubs.errors import PersonUnavailableError
from rallybook.clubs.friend_selectors import RelationshipStatus, get_friend_code_owner, get_relationship
from rallybook.clubs.models import FriendCode, FriendRequest, Friendship
from rallybook.clubs.notifications import FRIEND_ADDED, FRIEND_REQUESTED
from rallybook.common.codes import generate_code
from rallybook.common.errors import NotFoundError
from rallybook.common.live_updates import build_topic, publish_change
from rallybook.notifications.services import Subject, notify_user


def get_or_create_friend_code(*, user: User) -> FriendCode:
    return FriendCode.objects.get_or_create(user=user)[0]


def replace_friend_code(*, user: User) -> FriendCode:
    return FriendCode.objects.update_or_create(user=user, defaults={"code": generate_code()})[0]


@transaction.atomic
def add_friend_by_code(*, user: User, friend_code: str) -> User:
    """Sharing the code is the owner's consent, so no request is needed. A repeat changes nothing."""
    lock_pair(user.id, get_friend_code_owner(user, friend_code).id)
    # Read again, because a block may have committed while the lock was awaited.
    friend = get_friend_code_owner(user, friend_code)
    if get_relationship(user, friend.id).status != RelationshipStatus.FRIENDS:
        _create_friendship(user, friend.id)
    return friend


@transaction.atomic
def send_friend_request(*, sender: User, user_id: UUID) -> None:
    """Ask a club mate. If they have already asked `sender`, the two become friends. A repeat changes nothing."""
    lock_pair(sender.id, user_id)
    relationship = get_relationship(sender, user_id)
    if relationship.status == RelationshipStatus.REQUEST_RECEIVED:
        _create_friendship(sender, user_id)
    elif relationship.can_request:
        FriendRequest.objects.create(sender=sender, recipient_id=user_id)
        notify_user(user_id, FRIEND_REQUESTED, {"name": sender}, Subject("friend", sender.id))
    elif relationship.status not in (RelationshipStatus.REQUEST_SENT, RelationshipStatus.FRIENDS):
        raise PersonUnavailableError


@transaction.atomic
def accept_friend_request(*, recipient: User, sender_id: UUID) -> None:
    """A repeat changes nothing."""
    lock_pair(recipient.id, sender_id)
    status = get_relationship(recipient, sender_id).status
    if status == RelationshipStatus.REQUEST_RECEIVED:
        _create_friendship(recipient, sender_id)
    elif status != RelationshipStatus.FRIENDS:
        raise NotFoundError


def delete_friend_request(*, user: User, other_id: UUID) -> None:
    """Decline or withdraw the request between the two. The other player gets no notification."""
    requests = FriendRequest.objects.filter(
        Q(sender=user, recipient_id=other_id) | Q(sender_id=other_id, recipient=user)
    )
    deleted_count, _ = requests.delete()
    if deleted_count:
        publish_change(build_topic("user", other_id), "friends")


def remove_friend(*, user: User, friend_id: UUID) -> None:
    friendships = Friendship.objects.filter(Q(user=user, friend_id=friend_id) | Q(user_id=friend_id, friend=user))
    deleted_count, _ = friendships.delete()
    if deleted_count:
        publish_change(build_topic("user", friend_id), "friends")


def lock_pair(user_id: UUID, other_id: UUID) -> None:
    list(User.objects.select_for_update(no_key=True).filter(id__in=[user_id, other_id]).order_by("id"))


def _create_friendship(user: User, friend_id: UUID) -> None:
    delete_friend_request(user=user, other_id=friend_id)
    Friendship.objects.bulk_create(
        [Friendship(user=user, friend_id=friend_id), Friendship(user_id=friend_id, friend=user)]
    )
    notify_user(friend_id, FRIEND_ADDED, {"name": user}, Subject("friend", user.id))
