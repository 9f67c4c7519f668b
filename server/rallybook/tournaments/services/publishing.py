from collections.abc import Sequence
from uuid import UUID

from django.db import transaction

from rallybook.accounts.models import User
from rallybook.tournaments.draws import get_draw
from rallybook.tournaments.errors import ScheduleOverrunError
from rallybook.tournaments.models import Entrant, Tournament, TournamentFixture, TournamentStatus
from rallybook.tournaments.notifications import DRAW_PUBLISHED, notify_entrants, publish_tournament_change
from rallybook.tournaments.planning import plan_draw
from rallybook.tournaments.seeding import order_entrants
from rallybook.tournaments.services.locks import lock_managed_tournament


@transaction.atomic
def publish_draw(*, user: User, tournament_id: UUID, entrant_ids: Sequence[UUID] | None = None) -> Tournament:
    """Fix the seeds, store the fixtures and start the tournament. A repeat changes nothing.

    `entrant_ids` is the previewed seeding, which then holds even if a rating has changed since.
    """
    tournament = lock_managed_tournament(user=user, tournament_id=tournament_id)
    if tournament.is_drawn:
        return tournament
    entrants = get_draw(tournament).entrants
    if entrant_ids is not None:
        entrants = order_entrants(entrants, entrant_ids)
    plan = plan_draw(tournament, len(entrants))
    if not plan.fits_dates:
        raise ScheduleOverrunError

    Entrant.objects.bulk_update(entrants, ["seed"])
    TournamentFixture.objects.bulk_create(
        TournamentFixture(tournament_id=tournament.id, **fixture._asdict()) for fixture in plan.generate_fixtures()
    )
    tournament.status = TournamentStatus.RUNNING
    tournament.ends_on = tournament.ends_on or plan.last_day
    tournament.save()
    notify_entrants(tournament, entrants, DRAW_PUBLISHED)
    publish_tournament_change(tournament)
    return tournament
