"""Inbox notifications and live updates about a match."""

from collections.abc import Collection
from uuid import UUID

from rallybook.accounts.models import User
from rallybook.clubs.selectors import get_organiser_ids
from rallybook.common.live_updates import build_topic, publish_change
from rallybook.matches.choices import OrganiserAction
from rallybook.matches.logs import Log
from rallybook.matches.models import Match
from rallybook.matches.permissions import get_confirmer_ids
from rallybook.notifications.models import Notification
from rallybook.notifications.services import NotificationKind, Param, Subject, notify_users

_PUBLISHED_EVENT_COUNT = 5

RESULT_TO_CONFIRM = NotificationKind(
    "resultToConfirm", "Confirm your result", "{name} entered the result of your {sport} match.", needs_reply=True
)
RESULT_DISPUTED = NotificationKind(
    "resultDisputed",
    "Result disputed",
    "{name} disputed your {sport} result. Edit the score or delete the match.",
    needs_reply=True,
)
RESULT_TO_SETTLE = NotificationKind(
    "resultToSettle", "Result to settle", "{name} disputed a {sport} result in an event that you run."
)
RESULT_CONFIRMED = NotificationKind("resultConfirmed", "Result confirmed", "Your {sport} result is confirmed.")
_ORGANISER_NOTIFICATIONS: dict[str, NotificationKind] = {
    OrganiserAction.SETTLED: NotificationKind("resultSettled", "Result settled", "{name} settled your {sport} result."),
    OrganiserAction.CORRECTED: NotificationKind(
        "resultCorrected", "Result corrected", "{name} corrected your {sport} result."
    ),
    OrganiserAction.VOIDED: NotificationKind(
        "resultVoided", "Result voided", "{name} voided your {sport} result, so it no longer counts."
    ),
}


def notify_result_submitted(match: Match, scorer: User) -> None:
    _notify_about_match(get_confirmer_ids(match), RESULT_TO_CONFIRM, match, name=scorer)


def notify_result_disputed(match: Match, disputer: User) -> None:
    scorer_ids = [match.created_by_id] if match.created_by_id else []
    _notify_about_match(scorer_ids, RESULT_DISPUTED, match, name=disputer)
    if match.club_id and match.is_in_event:
        organiser_ids = get_organiser_ids(match.club_id) - _get_involved_user_ids(match)
        _notify_about_match(organiser_ids, RESULT_TO_SETTLE, match, name=disputer)


def notify_result_confirmed(match: Match, confirmer: User | None) -> None:
    if confirmer and match.organiser_action:
        notify_organiser_action(match, confirmer)
        return
    recipient_ids = _get_involved_user_ids(match) - ({confirmer.id} if confirmer else set())
    _notify_about_match(recipient_ids, RESULT_CONFIRMED, match)


def delete_match_notifications(match: Match) -> None:
    Notification.objects.filter(user_id__in=_get_involved_user_ids(match), subject_id=match.id).delete()


def notify_organiser_action(match: Match, organiser: User) -> None:
    recipient_ids = _get_involved_user_ids(match) - {organiser.id}
    _notify_about_match(recipient_ids, _ORGANISER_NOTIFICATIONS[match.organiser_action], match, name=organiser)


def publish_score(match: Match, log: Log) -> None:
    """Tell the followers of the match. The end of `log` lets them extend their copy without a request."""
    data = {"sets": match.sets, "events": log[-_PUBLISHED_EVENT_COUNT:]}
    publish_change(build_topic("match", match.id), "score", data)


def publish_match_change(match: Match) -> None:
    """Tell the followers, the players and the club that the status, the players or the result changed."""
    topics = [build_topic("match", match.id)]
    topics += [build_topic("user", user_id) for user_id in _get_involved_user_ids(match)]
    if match.club_id:
        topics.append(build_topic("club", match.club_id))
    for topic in topics:
        publish_change(topic, "matches", {"matchId": str(match.id)})


def _get_involved_user_ids(match: Match) -> set[UUID]:
    return match.user_ids | ({match.created_by_id} if match.created_by_id else set())


def _notify_about_match(user_ids: Collection[UUID], kind: NotificationKind, match: Match, **params: Param) -> None:
    params["sport"] = match.get_sport_display().lower()
    notify_users(user_ids, kind, params, Subject("match", match.id))
