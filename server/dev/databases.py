"""Creates development databases, throwaway databases and throwaway Redis key prefixes."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from redis import Redis
from sqlalchemy import make_url

from sayline.database import CONNECTION_TIMEOUT_SECONDS


def replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def connect_to_server(database_url: str) -> psycopg.Connection:
    """Connect to the maintenance database, which exists on every PostgreSQL server."""
    return psycopg.connect(
        replace_database_name(database_url, "postgres"),
        autocommit=True,
        connect_timeout=CONNECTION_TIMEOUT_SECONDS,
    )


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with connect_to_server(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


@contextmanager
def open_temporary_database(server_url: str) -> Iterator[str]:
    """Yield the URL of a new, empty database on the same server, and drop it afterwards."""
    name = f"sayline_test_{secrets.token_hex(6)}"
    database_url = replace_database_name(server_url, name)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        with connect_to_server(server_url) as connection:
            statement = sql.SQL("DROP DATABASE {} WITH (FORCE)")
            connection.execute(statement.format(sql.Identifier(name)))


@contextmanager
def open_temporary_key_prefix(redis_url: str) -> Iterator[str]:
    """Yield an unused Redis key prefix, and delete its keys afterwards."""
    prefix = f"sayline_test_{secrets.token_hex(6)}"
    try:
        yield prefix
    finally:
        with Redis.from_url(redis_url) as redis:
            for key in redis.scan_iter(f"{prefix}*", count=1000):
                redis.delete(key)
