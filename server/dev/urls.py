from django.conf import settings
from django.contrib.staticfiles.views import serve as serve_static
from django.urls import include, path
from django.views.static import serve as serve_media

from config.urls import handler400, handler404, handler500
from dev.mail import get_latest_code

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("dev/mail/latest", get_latest_code),
    path("dev/store/", include("dev.store.urls")),
    path("media/<path:path>", serve_media, {"document_root": settings.MEDIA_ROOT}),
    path("static/<path:path>", serve_static, {"insecure": True}),
    path("", include("config.urls")),
]
