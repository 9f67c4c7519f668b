import os
import secrets
import subprocess
import sys

import pytest
from django.conf import settings

REQUIRED_VARIABLES = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "EMAIL_HASH_KEY": secrets.token_urlsafe(50),
    "DATABASE_URL": "postgres://localhost/rallybook",
    "REDIS_URL": "redis://localhost",
    "EMAIL_URL": "smtp+tls://localhost:587",
    "DEFAULT_FROM_EMAIL": "rallybook@example.com",
    "PUBLIC_URL": "https://api.example.com",
    "OPERATOR_NAME": "Example Operator Ltd",
    "SUPPORT_EMAIL": "support@example.com",
    "ALLOWED_HOSTS": "api.example.com",
    "MEDIA_BUCKET": "rallybook-media",
    "MEDIA_DOMAIN": "media.example.com",
}


def run_python(arguments, variables):
    environment = {"PATH": os.environ["PATH"], **variables}
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=settings.BASE_DIR,
        env=environment,
        capture_output=True,
        text=True,
        check=False,
    )


def import_settings(variables):
    return run_python(["-c", "import config.settings.production"], variables)


@pytest.mark.parametrize("missing_name", REQUIRED_VARIABLES)
def test_missing_variable_stops_the_start(missing_name):
    result = import_settings({name: value for name, value in REQUIRED_VARIABLES.items() if name != missing_name})

    assert result.returncode != 0
    assert f"Set the {missing_name} environment variable" in result.stderr


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "short"),
        ("EMAIL_HASH_KEY", ""),
        ("EMAIL_HASH_KEY", REQUIRED_VARIABLES["SECRET_KEY"]),
        ("EMAIL_URL", "consolemail://"),
    ],
    ids=["short secret", "empty hash key", "reused secret", "console mail"],
)
def test_unsafe_value_stops_the_start(name, value):
    result = import_settings(REQUIRED_VARIABLES | {name: value})

    assert result.returncode != 0
    assert f"ImproperlyConfigured: {name} must" in result.stderr


def test_deployment_checks_pass():
    result = run_python(["manage.py", "check", "--deploy", "--fail-level", "WARNING"], REQUIRED_VARIABLES)

    assert result.returncode == 0, result.stderr
