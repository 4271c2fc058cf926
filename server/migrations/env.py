"""Runs Alembic against DATABASE_URL, or the `database_url` attribute of its configuration."""

import asyncio

from alembic import context
from sqlalchemy import Connection
from sqlmodel import SQLModel

import stumpup.routes  # noqa: F401 (importing the routes registers every table model)
from stumpup.database import create_engine
from stumpup.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=SQLModel.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database(database_url: str) -> None:
    engine = create_engine(database_url)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


configured_url = context.config.attributes.get("database_url")
asyncio.run(migrate_database(configured_url or DatabaseSettings().database_url))
