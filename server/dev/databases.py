"""Creates, migrates and drops databases on the PostgreSQL server at DATABASE_URL."""

import asyncio
import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from pathlib import Path
from uuid import uuid4

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def get_dev_database_url() -> str:
    return os.environ.get("DATABASE_URL", "postgresql:///stumpup_dev")


def _replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


async def _execute_maintenance_statement(database_url: str, statement: str) -> None:
    connection = await asyncpg.connect(_replace_database_name(database_url, "postgres"))
    try:
        await connection.execute(statement)
    finally:
        await connection.close()


async def create_database_if_missing(database_url: str) -> None:
    statement = f'CREATE DATABASE "{make_url(database_url).database}"'
    with suppress(asyncpg.DuplicateDatabaseError):
        await _execute_maintenance_statement(database_url, statement)


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


async def migrate_database(database_url: str) -> None:
    # Alembic's env.py starts an event loop of its own, so it needs another thread.
    await asyncio.to_thread(command.upgrade, build_alembic_config(database_url), "head")


@asynccontextmanager
async def create_temporary_database() -> AsyncIterator[str]:
    """Yield the URL of a new, migrated database, and drop it afterwards."""
    name = f"stumpup_temp_{uuid4().hex}"
    database_url = _replace_database_name(get_dev_database_url(), name)
    await create_database_if_missing(database_url)
    try:
        await migrate_database(database_url)
        yield database_url
    finally:
        await _execute_maintenance_statement(database_url, f'DROP DATABASE "{name}" WITH (FORCE)')
