from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlmodel import SQLModel


def list_schema_differences(connection):
    return compare_metadata(MigrationContext.configure(connection), SQLModel.metadata)


async def test_migrated_schema_matches_the_table_models(engine):
    async with engine.connect() as connection:
        differences = await connection.run_sync(list_schema_differences)

    assert differences == []
