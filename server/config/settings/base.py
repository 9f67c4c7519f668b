"""Settings shared by every environment. Secrets and service addresses have no defaults here."""

from datetime import timedelta
from pathlib import Path

import django_stubs_ext
import environ
from celery.schedules import crontab

# Makes generic Django classes such as ModelAdmin[User] subscriptable at run time.
django_stubs_ext.monkeypatch()

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parents[2]

SECRET_KEY: str = env.str("SECRET_KEY")
# Keys the hash of sign-in addresses. Changing or losing it orphans every account.
EMAIL_HASH_KEY: str = env.str("EMAIL_HASH_KEY")

# The address of this server, for links in mail.
PUBLIC_URL: str = env.str("PUBLIC_URL").rstrip("/")
# Named on the privacy, terms and support pages.
OPERATOR_NAME: str = env.str("OPERATOR_NAME")
SUPPORT_EMAIL: str = env.str("SUPPORT_EMAIL")

INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "drf_spectacular",
    "rallybook.common",
    "rallybook.accounts",
    "rallybook.notifications",
    "rallybook.billing",
    "rallybook.clubs",
    "rallybook.matches",
    "rallybook.fixtures",
    "rallybook.ladders",
    "rallybook.ratings",
    "rallybook.streaks",
    "rallybook.achievements",
    "rallybook.challenges",
    "rallybook.tournaments",
    "rallybook.workflows",
    "rallybook.api",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "rallybook.api.middleware.DatabaseOutageMiddleware",
    "rallybook.api.middleware.force_sync_middleware",
]

ROOT_URLCONF = "config.urls"
ASGI_APPLICATION = "config.asgi.application"
DATA_UPLOAD_MAX_MEMORY_SIZE = 1024 * 1024

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
    {"BACKEND": "django.template.backends.jinja2.Jinja2", "APP_DIRS": True},
]

LANGUAGE_CODE = "en-gb"
TIME_ZONE = "UTC"
USE_I18N = False

STATIC_URL = "static/"
STATIC_ROOT = BASE_DIR / "staticfiles"

# Database

DATABASES = {"default": env.db_url("DATABASE_URL")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["connect_timeout"] = 5
# The default of 4 assumes a spinning disk, and makes the planner scan every club's rows in place of an index.
DATABASES["default"]["OPTIONS"].setdefault("options", "-c random_page_cost=1.1")
if _pool_size := env.int("DATABASE_POOL_SIZE", default=0):
    DATABASES["default"]["OPTIONS"]["pool"] = {
        "min_size": 1,
        "max_size": _pool_size,
        # The wait for a connection stays below the app's 15 s request timeout.
        "timeout": 8,
        # The pool doubles its delay between attempts until this timeout, and so would stay empty long after an outage.
        "reconnect_timeout": 2,
    }
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

# Accounts

AUTH_USER_MODEL = "accounts.User"
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator", "OPTIONS": {"min_length": 12}},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]
SESSION_TOKEN_LIFETIME = timedelta(days=730)
SIGN_IN_CODES_PER_HOUR = 5

# Mail and push

_email = env.email_url("EMAIL_URL")
EMAIL_BACKEND: str = _email["EMAIL_BACKEND"]
EMAIL_HOST: str = _email["EMAIL_HOST"]
EMAIL_PORT: int = _email["EMAIL_PORT"]
EMAIL_HOST_USER: str = _email["EMAIL_HOST_USER"]
EMAIL_HOST_PASSWORD: str = _email["EMAIL_HOST_PASSWORD"]
EMAIL_USE_TLS: bool = _email.get("EMAIL_USE_TLS", False)
EMAIL_USE_SSL: bool = _email.get("EMAIL_USE_SSL", False)
EMAIL_TIMEOUT = 8
DEFAULT_FROM_EMAIL: str = env.str("DEFAULT_FROM_EMAIL")

PUSH_GATEWAY: str = env.str("PUSH_GATEWAY", default="rallybook.notifications.push.NullPushGateway")

# Membership. Each environment adds its stores' addresses and keys.

# The iOS bundle id and the Android package name.
STORE_APP_ID: str = env.str("STORE_APP_ID", default="app.rallybook")
STORE_PRODUCT_IDS: list[str] = env.list("STORE_PRODUCT_IDS", default=["membership.monthly", "membership.yearly"])

# Live updates and background jobs

REDIS_URL: str = env.str("REDIS_URL")

CHANNEL_LAYERS = {
    "default": {
        # One Redis command a message. The list-based layer needs several, and falls behind at 100 points a second.
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [{"address": REDIS_URL, "socket_timeout": 2, "socket_connect_timeout": 1}]},
    },
}

CELERY_BROKER_URL = REDIS_URL
CELERY_TASK_IGNORE_RESULT = True
# By default a worker exits once Redis has been down for 100 attempts.
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
# Every task is a sweep that catches up, so those queued during a worker outage can be dropped.
CELERY_TASK_ANNOTATIONS = {"*": {"expires": 60 * 60}}
# Clock times, because an interval restarts with beat and might never elapse.
CELERY_BEAT_SCHEDULE = {
    "roll-over-streaks": {
        "task": "rallybook.streaks.tasks.roll_over_streaks",
        "schedule": crontab(minute="*/15"),
    },
    "check-due-subscriptions": {
        "task": "rallybook.billing.tasks.check_due_subscriptions",
        "schedule": crontab(minute="*/10"),
    },
    "auto-confirm-matches": {
        "task": "rallybook.workflows.tasks.auto_confirm_matches",
        "schedule": crontab(minute="*/5"),
    },
    "expire-challenges": {
        "task": "rallybook.challenges.tasks.expire_challenges",
        "schedule": crontab(minute="*/5"),
    },
    "prepare-fixtures": {
        "task": "rallybook.fixtures.tasks.prepare_fixtures",
        "schedule": crontab(minute="*/5"),
    },
    "send-notification-mail": {
        "task": "rallybook.notifications.tasks.send_notification_mail",
        "schedule": crontab(),
    },
    "prune-inboxes": {
        "task": "rallybook.notifications.tasks.prune_inboxes",
        "schedule": crontab(minute="20"),
    },
    "delete-expired-sign-in-data": {
        "task": "rallybook.accounts.tasks.delete_expired_sign_in_data",
        "schedule": crontab(minute="40"),
    },
}

# API

# Holds the throttle counters. They are per process, so that sign-in keeps working while Redis is down.
CACHES: dict[str, dict[str, object]] = {
    "default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache", "OPTIONS": {"MAX_ENTRIES": 5000}},
}

REST_FRAMEWORK: dict[str, object] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["rallybook.api.authentication.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rallybook.api.authentication.HasAllowedSession"],
    "DEFAULT_PARSER_CLASSES": ["rallybook.api.parsers.BoundedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["rallybook.api.renderers.OrjsonRenderer"],
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    # signIn is per IP address and loose, because a whole club shares one Wi-Fi. inviteCode is per user.
    "DEFAULT_THROTTLE_RATES": {
        "signIn": "1000/hour",
        "inviteCode": "60/hour",
        "receipt": "120/hour",
        "report": "30/hour",
    },
    "EXCEPTION_HANDLER": "rallybook.api.errors.handle_exception",
    "NUM_PROXIES": 0,
    "URL_FORMAT_OVERRIDE": None,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Rallybook API",
    "VERSION": "1.0.0",
    "SERVE_URLCONF": "config.urls",
    "SCHEMA_PATH_PREFIX": "/",
    "COMPONENT_SPLIT_PATCH": False,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "GET_LIB_DOC_EXCLUDES": "rallybook.api.schema.get_undocumented_classes",
    "ENUM_SUFFIX": "",
    "ENUM_NAME_OVERRIDES": {
        "Cadence": "rallybook.fixtures.models.Cadence",
        "ChallengeStatus": "rallybook.challenges.models.ChallengeStatus",
        "ClubKind": "rallybook.clubs.models.ClubKind",
        "ClubRole": "rallybook.clubs.models.ClubRole",
        "DeviceKind": "rallybook.accounts.models.DeviceKind",
        "LadderMoveReason": "rallybook.ladders.models.MoveReason",
        "MatchFormat": "rallybook.matches.choices.MatchFormat",
        "MatchStatus": "rallybook.matches.choices.MatchStatus",
        "NotificationCategory": "rallybook.notifications.categories.NotificationCategory",
        "OneOrTwo": [(1, 1), (2, 2)],
        "OrganiserAction": "rallybook.matches.choices.OrganiserAction",
        "RecurringFixtureStatus": "rallybook.fixtures.models.FixtureStatus",
        "RelationshipStatus": "rallybook.clubs.friend_selectors.RelationshipStatus",
        "ReportReason": "rallybook.clubs.models.ReportReason",
        "Outcome": "rallybook.matches.choices.Outcome",
        "Side": "rallybook.common.choices.Side",
        "Sport": "rallybook.common.choices.Sport",
        "SyncStatus": "rallybook.matches.choices.SYNC_STATUS_CHOICES",
        "TiebreakRule": "rallybook.tournaments.standings.TiebreakRule",
        "Tier": "rallybook.ratings.tiers.Tier",
        "TournamentFixtureStatus": "rallybook.tournaments.draws.TournamentFixtureStatus",
        "TournamentStatus": "rallybook.tournaments.models.TournamentStatus",
        "TournamentType": "rallybook.tournaments.models.TournamentType",
    },
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enums",
        "rallybook.api.schema.add_error_responses",
    ],
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacted": {
            "class": "config.log_formatting.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        },
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "redacted"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "django": {"handlers": [], "level": "ERROR"},
        # At INFO, uvicorn logs the IP address and the path of every request and socket.
        "uvicorn": {"handlers": [], "propagate": True},
        "uvicorn.access": {"level": "WARNING"},
        "uvicorn.error": {"level": "WARNING"},
    },
}
