"""Development settings: local defaults for every variable that production requires."""

import os

from dev.store.keys import APP_STORE_KEY, export_private_key

_LOCAL_DEFAULTS = {
    "SECRET_KEY": "development-only-secret-key-never-used-in-production",
    "EMAIL_HASH_KEY": "development-only-email-hash-key",
    "DATABASE_URL": "postgres://postgres@localhost:5432/rallybook",
    "REDIS_URL": "redis://localhost:6379/0",
    "EMAIL_URL": "consolemail://",
    "DEFAULT_FROM_EMAIL": "Rallybook <rallybook@example.com>",
    "PUBLIC_URL": f"http://localhost:{os.environ.get('PORT', '8000')}",
    "OPERATOR_NAME": "Example Operator Ltd",
    "SUPPORT_EMAIL": "support@example.com",
    "PUSH_GATEWAY": "dev.push.RecordingPushGateway",
}
os.environ.update(_LOCAL_DEFAULTS | dict(os.environ))

from config.settings.base import *  # noqa: E402 (base reads the variables set above)

# DEBUG stays off so that error replies match production's. Tracebacks go to the log.
ALLOWED_HOSTS = ["*"]
ROOT_URLCONF = "dev.urls"

INSTALLED_APPS += ["corsheaders", "dev"]
MIDDLEWARE.insert(0, "corsheaders.middleware.CorsMiddleware")
CORS_ALLOW_ALL_ORIGINS = True

MEDIA_URL = "media/"
MEDIA_ROOT = BASE_DIR / "media"

# Mail is recorded for GET /dev/mail/latest, then delivered as EMAIL_URL says.
DEV_DELIVERY_EMAIL_BACKEND = env.email_url("EMAIL_URL")["EMAIL_BACKEND"]
EMAIL_BACKEND = "dev.mail.RecordingEmailBackend"
CACHES["dev_mail"] = {
    "BACKEND": "django.core.cache.backends.filebased.FileBasedCache",
    "LOCATION": BASE_DIR / ".mail_cache",
    "KEY_PREFIX": DATABASES["default"]["NAME"],
    "TIMEOUT": 600,
}

# Receipts go to the stand-in store that dev.urls serves, never to a real one. Only its Apple half has a key.
_store_url = env.str("DEV_STORE_URL", default=f"http://127.0.0.1:{env.int('PORT', default=8000)}/dev/store")
APP_STORE_URL = f"{_store_url}/apple/production"
APP_STORE_SANDBOX_URL = f"{_store_url}/apple/sandbox"
APP_STORE_ISSUER_ID = "development-issuer"
APP_STORE_KEY_ID = "development-key"
APP_STORE_PRIVATE_KEY = export_private_key(APP_STORE_KEY)
PLAY_STORE_URL = f"{_store_url}/google"
PLAY_STORE_SERVICE_ACCOUNT = ""
STORE_ACCEPT_TEST_PURCHASES = True

# End-to-end tests sign in many times from one IP address, with the demo addresses.
SIGN_IN_CODES_PER_HOUR = 10_000
REST_FRAMEWORK["DEFAULT_THROTTLE_RATES"] = {"signIn": None, "inviteCode": None, "receipt": None, "report": None}
