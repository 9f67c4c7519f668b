from django.contrib import admin
from django.urls import include, path

admin.site.site_header = admin.site.site_title = "Rallybook"

urlpatterns = [
    path("admin/", admin.site.urls),
    path("", include("rallybook.api.urls")),
    path("", include("rallybook.clubs.pages")),
    path("", include("rallybook.api.pages.urls")),
    path("", include("rallybook.api.public_tournament.urls")),
]

handler400 = "rallybook.api.errors.handle_bad_request"
handler404 = "rallybook.api.errors.handle_unknown_route"
handler500 = "rallybook.api.errors.handle_server_error"
