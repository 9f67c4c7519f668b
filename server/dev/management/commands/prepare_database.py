import psycopg
from django.conf import settings
from django.core.management import BaseCommand, CommandError, call_command
from django.db import connection
from psycopg import sql
from redis import Redis, RedisError

from dev.demo.seed import seed_demo_data
from rallybook.accounts.models import User


class Command(BaseCommand):
    help = "Create the development database if it is missing, migrate it, and seed it if it has no players."

    def handle(self, *args: str, **options: object) -> None:
        _check_redis()
        _create_missing_database()
        call_command("migrate", verbosity=0)
        if not User.objects.filter(email_hash__isnull=False).exists():
            self.stdout.write("Creating the demo data...")
            seed_demo_data()
        self.stdout.write(f"Database {connection.settings_dict['NAME']} is ready.")


def _check_redis() -> None:
    try:
        with Redis.from_url(settings.REDIS_URL, socket_connect_timeout=2) as redis:
            redis.ping()
    except RedisError as error:
        raise CommandError(f"Cannot connect to Redis. Start it, or set REDIS_URL. ({error})") from error


def _create_missing_database() -> None:
    parameters = connection.get_connection_params()
    name = parameters["dbname"]
    parameters["dbname"] = "postgres"
    try:
        with psycopg.connect(**parameters, autocommit=True) as maintenance:
            if not maintenance.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
                maintenance.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    except psycopg.errors.InsufficientPrivilege as error:
        raise CommandError(f"The role in DATABASE_URL needs CREATEDB to create the database {name}.") from error
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise CommandError(f"Cannot connect to PostgreSQL. Start it, or set DATABASE_URL. ({reason})") from error
