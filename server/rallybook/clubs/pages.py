"""The web pages behind invite links. Chat apps make only web links tappable, so each page hands over to the app.

A page does not look its code up, so it cannot be used to test codes.
"""

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.urls import re_path
from django.views.decorators.http import require_safe

from rallybook.common.codes import CODE_LENGTH

_CODE_PATTERN = f"(?P<code>[A-Za-z0-9]{{{CODE_LENGTH}}})"


@require_safe
def render_invite_page(request: HttpRequest, code: str, heading: str, menu_path: str) -> HttpResponse:
    half = CODE_LENGTH // 2
    context = {
        "heading": heading,
        "menu_path": menu_path,
        "code": f"{code[:half]}-{code[half:]}".upper(),
        "app_url": f"rallybook:/{request.path_info}",
    }
    return render(request, "clubs/invite.html", context)


urlpatterns = [
    re_path(
        f"^join/{_CODE_PATTERN}$",
        render_invite_page,
        {"heading": "Join your club or group", "menu_path": "Clubs > Join by code"},
    ),
    re_path(
        f"^friends/add/{_CODE_PATTERN}$",
        render_invite_page,
        {"heading": "Add your friend", "menu_path": "Clubs > Friends > Add a friend"},
    ),
]
