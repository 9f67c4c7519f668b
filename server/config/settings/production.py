from botocore.config import Config
from django.core.exceptions import ImproperlyConfigured

from config.settings.base import *

_MIN_SECRET_LENGTH = 50

for _name, _secret in {"SECRET_KEY": SECRET_KEY, "EMAIL_HASH_KEY": EMAIL_HASH_KEY}.items():
    if len(_secret) < _MIN_SECRET_LENGTH:
        raise ImproperlyConfigured(f"{_name} must have at least {_MIN_SECRET_LENGTH} characters")
if EMAIL_HASH_KEY == SECRET_KEY:
    raise ImproperlyConfigured("EMAIL_HASH_KEY must differ from SECRET_KEY")
if EMAIL_BACKEND != "django.core.mail.backends.smtp.EmailBackend":
    raise ImproperlyConfigured("EMAIL_URL must name an SMTP server")

ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")

MIDDLEWARE.insert(1, "whitenoise.middleware.WhiteNoiseMiddleware")

STORAGES = {
    "default": {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": env.str("MEDIA_BUCKET"),
            "endpoint_url": env.str("MEDIA_ENDPOINT_URL", default=None),
            # Without a domain, every request that returns a picture's URL would build an S3 client.
            "custom_domain": env.str("MEDIA_DOMAIN"),
            # The default of five attempts at 60 s each would hold a database connection for minutes.
            "client_config": Config(connect_timeout=2, read_timeout=5, retries={"total_max_attempts": 2}),
            # Unsigned URLs stay valid in the app's offline cache.
            "querystring_auth": False,
        },
    },
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedManifestStaticFilesStorage"},
}

# A store without a key replies 503 to its receipts.
APP_STORE_URL = env.str("APP_STORE_URL", default="https://api.storekit.itunes.apple.com")
APP_STORE_SANDBOX_URL = env.str("APP_STORE_SANDBOX_URL", default="https://api.storekit-sandbox.itunes.apple.com")
APP_STORE_ISSUER_ID = env.str("APP_STORE_ISSUER_ID", default="")
APP_STORE_KEY_ID = env.str("APP_STORE_KEY_ID", default="")
APP_STORE_PRIVATE_KEY = env.str("APP_STORE_PRIVATE_KEY", default="", multiline=True)
PLAY_STORE_URL = env.str("PLAY_STORE_URL", default="https://androidpublisher.googleapis.com")
PLAY_STORE_SERVICE_ACCOUNT = env.str("PLAY_STORE_SERVICE_ACCOUNT", default="")
# App Review needs test purchases, but they also give TestFlight and Google Play licence testers a free membership.
STORE_ACCEPT_TEST_PURCHASES = env.bool("STORE_ACCEPT_TEST_PURCHASES", default=True)

# TLS ends at the reverse proxy.
REST_FRAMEWORK["NUM_PROXIES"] = env.int("NUM_PROXIES", default=1)
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True
