from http import HTTPStatus

from django.core.cache import cache
from django.http import HttpRequest, HttpResponse
from django.template.loader import render_to_string
from django.utils import timezone
from django.views.decorators.gzip import gzip_page
from django.views.decorators.http import conditional_page, require_safe

from rallybook.api.public_tournament.sections import build_page_context
from rallybook.common.errors import NotFoundError
from rallybook.tournaments.draws import get_draw
from rallybook.tournaments.models import Tournament
from rallybook.tournaments.selectors import get_public_tournament

# Each process renders a tournament at most this often, however many people watch it.
PAGE_CACHE_SECONDS = 2
_HEADERS = {
    "Cache-Control": "private, no-cache",
    "Content-Security-Policy": "default-src 'self'",
    "X-Robots-Tag": "noindex, nofollow",
}


@require_safe
@gzip_page
@conditional_page
def show_public_tournament(request: HttpRequest, token: str) -> HttpResponse:
    """The token is checked before the cache, so revoking a link takes effect at once."""
    try:
        tournament = get_public_tournament(token)
    except NotFoundError:
        html = render_to_string("public_tournament/not_found.html")
        return HttpResponse(html, status=HTTPStatus.NOT_FOUND, headers=_HEADERS)
    page = cache.get_or_set(f"public_tournament.{tournament.id}", lambda: _render_page(tournament), PAGE_CACHE_SECONDS)
    return HttpResponse(page, headers=_HEADERS)


def _render_page(tournament: Tournament) -> str:
    with timezone.override(tournament.time_zone):
        context = build_page_context(get_draw(tournament))
        content = render_to_string("public_tournament/content.html", context, using="jinja2")
        return render_to_string("public_tournament/page.html", {**context, "content": content})
