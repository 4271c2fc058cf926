"""Writes many rows in one statement, by passing each column as an array parameter.

The SQL text does not depend on the row count, so it is compiled and prepared only once.
"""

from collections.abc import Mapping, Sequence

from sqlalchemy import ARRAY, Insert, TableValuedAlias, Update, func, insert, literal, update
from sqlalchemy.orm import class_mapper
from sqlmodel import SQLModel

# At least one row, each with the same column names.
Rows = Sequence[Mapping[str, object]]


def _unnest_rows(model: type[SQLModel], rows: Rows) -> TableValuedAlias:
    columns = class_mapper(model).columns
    arrays = [literal([row[name] for row in rows], ARRAY(columns[name].type)) for name in rows[0]]
    return func.unnest(*arrays).table_valued(*rows[0]).render_derived()


def build_bulk_insert(model: type[SQLModel], rows: Rows, **shared_values: object) -> Insert:
    """Return an INSERT of `rows`, each of which also gets `shared_values`."""
    columns = class_mapper(model).columns
    constants = [literal(value, columns[name].type) for name, value in shared_values.items()]
    source = _unnest_rows(model, rows).select().add_columns(*constants)
    return insert(model).from_select([*rows[0], *shared_values], source)


def build_bulk_update(model: type[SQLModel], rows: Rows) -> Update:
    """Return an UPDATE that finds each of `rows` by its "id" and sets its other columns."""
    source = _unnest_rows(model, rows)
    return (
        update(model)
        .where(class_mapper(model).columns.id == source.c.id)
        .values({name: source.c[name] for name in rows[0] if name != "id"})
        .execution_options(synchronize_session=False)
    )
