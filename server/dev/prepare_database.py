"""Checks PostgreSQL and Redis, creates the development database if missing, and migrates it."""

import sys

import psycopg
from redis import Redis, RedisError

from dev.databases import create_database_if_missing
from sayline.migration import migrate_database
from sayline.settings import Settings


def prepare_database(settings: Settings) -> None:
    try:
        create_database_if_missing(settings.database_url)
    except psycopg.errors.InsufficientPrivilege:
        sys.exit("The PostgreSQL user cannot create the database: create it, or grant CREATEDB.")
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"Cannot connect to PostgreSQL: start it, or set DATABASE_URL in .env ({cause}).")

    try:
        with Redis.from_url(settings.redis_url, socket_connect_timeout=5) as redis:
            redis.ping()
    except RedisError as error:
        sys.exit(f"Cannot connect to Redis: start it, or set REDIS_URL in .env ({error})")

    migrate_database(settings)


if __name__ == "__main__":
    prepare_database(Settings())
