import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
# Only API processes pool connections: a pool does not survive the fork of a Celery worker.
os.environ.setdefault("DATABASE_POOL_SIZE", "10")

application = ProtocolTypeRouter({"http": get_asgi_application()})
