"""Prepare and remove the PostgreSQL and Redis databases named by DATABASE_URL and REDIS_URL.

Written in Python so that it connects with the same drivers and defaults as the server.
"""

import getpass
import os
import sys

import psycopg
import redis
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

# Development uses database 0 by default, and the server's own tests a higher one.
TEST_REDIS_DATABASES = range(4, 12)
OWNER_KEY = "classmark:test-stack-pid"


def get_database_name() -> str:
    try:
        name = conninfo_to_dict(os.environ["DATABASE_URL"]).get("dbname")
    except psycopg.ProgrammingError:
        name = None
    if not name:
        sys.exit("DATABASE_URL must have the form postgresql://user:password@host:5432/name")
    return str(name)


def connect_to_postgresql() -> psycopg.Connection:
    url = os.environ["DATABASE_URL"]
    return psycopg.connect(url, dbname="postgres", autocommit=True, connect_timeout=5)


def connect_to_redis() -> redis.Redis:
    url = os.environ["REDIS_URL"]
    # SELECT applies to one connection, so the client must not use a pool.
    return redis.Redis.from_url(url, single_connection_client=True, socket_connect_timeout=5)


def create_database() -> None:
    name = get_database_name()
    with connect_to_postgresql() as connection:
        cursor = connection.execute("SELECT FROM pg_database WHERE datname = %s", [name])
        if cursor.rowcount == 0:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database() -> None:
    name = sql.Identifier(get_database_name())
    with connect_to_postgresql() as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


def is_process_running(pid: int) -> bool:
    try:
        os.kill(pid, 0)
    except ProcessLookupError:
        return False
    except PermissionError:
        return True
    return True


def reserve_redis_database() -> None:
    """Print the number of an empty database, marked as the parent process's."""
    client = connect_to_redis()
    for number in TEST_REDIS_DATABASES:
        client.select(number)
        owner_pid = client.get(OWNER_KEY)
        if owner_pid and not is_process_running(int(owner_pid)):
            client.flushdb()
        if client.dbsize() == 0 and client.set(OWNER_KEY, os.getppid(), nx=True):
            sys.stdout.write(str(number))
            return
    first, last = TEST_REDIS_DATABASES[0], TEST_REDIS_DATABASES[-1]
    sys.exit(f"Redis databases {first} to {last} are all in use. Set REDIS_URL to another server.")


def describe_postgresql_remedy(error: psycopg.Error) -> str:
    role = conninfo_to_dict(os.environ["DATABASE_URL"]).get("user") or getpass.getuser()
    if isinstance(error, psycopg.errors.InsufficientPrivilege):
        return f"""Run: sudo -u postgres psql -c 'ALTER ROLE "{role}" CREATEDB'"""
    if f'role "{role}" does not exist' in str(error):
        return f"Run: sudo -u postgres createuser --createdb {role}"
    return "Start PostgreSQL, or set DATABASE_URL to postgresql://user:password@host:5432/name"


COMMANDS = {
    "check-redis": lambda: connect_to_redis().ping(),
    "create-database": create_database,
    "drop-database": drop_database,
    "flush-redis-database": lambda: connect_to_redis().flushdb(),
    "reserve-redis-database": reserve_redis_database,
}


def main() -> None:
    try:
        COMMANDS[sys.argv[1]]()
    except psycopg.Error as error:
        sys.exit(f"PostgreSQL refused: {error}\n{describe_postgresql_remedy(error)}")
    except (redis.RedisError, ValueError) as error:
        sys.exit(f"Redis refused: {error}\nStart Redis, or set REDIS_URL to redis://host:6379/0")


if __name__ == "__main__":
    main()
