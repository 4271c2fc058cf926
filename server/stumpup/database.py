"""The PostgreSQL engine, and what all table models share."""

from enum import StrEnum
from typing import Any

from sqlalchemy import BigInteger, Column, Enum, Identity, event
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine
from sqlalchemy.orm.util import identity_key
from sqlalchemy.pool import ConnectionPoolEntry
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

SessionFactory = async_sessionmaker[AsyncSession]

SQLModel.metadata.naming_convention = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "pk": "pk_%(table_name)s",
}


def _reject_closed_connection(connection_record: ConnectionPoolEntry, **_: object) -> None:
    """Make the pool replace a connection closed while idle, without `pool_pre_ping`'s query."""
    driver_connection = connection_record.driver_connection
    if driver_connection is not None and driver_connection.is_closed():
        raise DisconnectionError


def create_engine(database_url: str) -> AsyncEngine:
    engine = create_async_engine(
        "postgresql+asyncpg://",
        # asyncpg parses libpq options such as `sslmode`, which SQLAlchemy's URL would not pass on.
        connect_args={"dsn": database_url},
        pool_size=10,
        max_overflow=10,
        # Keeps tokens and bank details out of logged SQL errors.
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "checkout", _reject_closed_connection, named=True)
    return engine


def create_session_factory(engine: AsyncEngine) -> SessionFactory:
    return async_sessionmaker(engine, class_=AsyncSession, expire_on_commit=False)


async def reload_row(db_session: AsyncSession, row: SQLModel, *, lock: bool = False) -> None:
    """Reload `row`, or raise `NoResultFound` if it has been deleted.

    `lock` adds FOR NO KEY UPDATE, which does not block foreign key checks.
    """
    model, primary_key, _ = identity_key(instance=row)
    await db_session.get_one(
        model,
        primary_key,
        populate_existing=True,
        with_for_update={"key_share": True} if lock else None,
    )


def build_enum_column(enum_class: type[StrEnum], *, nullable: bool = False) -> Column[Any]:
    """Return a VARCHAR column that stores the values of `enum_class`, not its member names."""
    column_type = Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )
    return Column(column_type, nullable=nullable)


def build_identity_column() -> Column[int]:
    """Return an increasing primary key, which orders rows that share a timestamp."""
    return Column(BigInteger, Identity(), primary_key=True)
