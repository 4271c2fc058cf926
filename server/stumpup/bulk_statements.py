"""Writes many rows in one statement, by passing each column as an array parameter.

A statement does not depend on the row count, so it is built, compiled and prepared only once.
"""

from collections.abc import Mapping, Sequence
from functools import cache

from sqlalchemy import (
    ARRAY,
    Insert,
    MappingResult,
    TableValuedAlias,
    Update,
    bindparam,
    func,
    insert,
    update,
)
from sqlalchemy.orm import class_mapper
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

# At least one row, each with the same column names.
Rows = Sequence[Mapping[str, object]]
ColumnNames = tuple[str, ...]


def _unnest_arrays(model: type[SQLModel], names: ColumnNames) -> TableValuedAlias:
    columns = class_mapper(model).columns
    arrays = [bindparam(f"{name}_array", type_=ARRAY(columns[name].type)) for name in names]
    return func.unnest(*arrays).table_valued(*names).render_derived()


def _build_array_params(rows: Rows) -> dict[str, object]:
    return {f"{name}_array": [row[name] for row in rows] for name in rows[0]}


@cache
def _build_insert(
    model: type[SQLModel],
    names: ColumnNames,
    shared_names: ColumnNames,
    returned_names: ColumnNames,
) -> Insert:
    columns = class_mapper(model).columns
    constants = [bindparam(name, type_=columns[name].type) for name in shared_names]
    source = _unnest_arrays(model, names).select().add_columns(*constants)
    statement = insert(model).from_select([*names, *shared_names], source)
    return statement.returning(*(columns[name] for name in returned_names))


@cache
def _build_update(model: type[SQLModel], names: ColumnNames) -> Update:
    source = _unnest_arrays(model, names)
    return (
        update(model)
        .where(class_mapper(model).columns.id == source.c.id)
        .values({name: source.c[name] for name in names if name != "id"})
        .execution_options(synchronize_session=False)
    )


async def insert_rows(
    db_session: AsyncSession,
    model: type[SQLModel],
    rows: Rows,
    shared_values: Mapping[str, object],
    returned_names: ColumnNames = (),
) -> MappingResult:
    """Insert `rows`, each of which also gets `shared_values`. Their parents must be flushed."""
    statement = _build_insert(model, tuple(rows[0]), tuple(shared_values), returned_names)
    # The session would take the parameters of an INSERT for the attributes of one row.
    connection = await db_session.connection()
    result = await connection.execute(statement, {**_build_array_params(rows), **shared_values})
    return result.mappings()


async def update_rows(db_session: AsyncSession, model: type[SQLModel], rows: Rows) -> None:
    """Find each of `rows` by its "id" and set its other columns."""
    await db_session.exec(_build_update(model, tuple(rows[0])), params=_build_array_params(rows))
