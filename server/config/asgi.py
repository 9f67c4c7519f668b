import gc
import os
from importlib import import_module

from channels.routing import ProtocolTypeRouter
from django.conf import settings
from django.core.asgi import get_asgi_application
from django.utils.module_loading import import_string

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
# Only API processes pool connections: a pool does not survive the fork of a Celery worker.
os.environ.setdefault("DATABASE_POOL_SIZE", "10")

http_application = get_asgi_application()

from rallybook.api.live.consumer import LiveConsumer  # noqa: E402 (it imports models, which need the setup above)

# No origin check: a socket authenticates with a token, never a cookie.
application = ProtocolTypeRouter({"http": http_application, "websocket": LiveConsumer.as_asgi()})

# Import the views and the storage backend now, so that no request waits for them.
import_module(settings.ROOT_URLCONF)
import_string(settings.STORAGES["default"]["BACKEND"])
# Otherwise each full garbage collection scans every imported object, a pause of tens of milliseconds.
gc.freeze()
# A request allocates thousands of objects, so the default threshold of 700 runs the collector many times in each.
gc.set_threshold(10_000)
