"""Streaming of a query result as CSV, in constant memory."""

from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from io import StringIO
from typing import Any

from defusedcsv import csv  # type: ignore[import-untyped]
from sqlalchemy import ColumnElement, SQLColumnExpression, select, tuple_

from kinvass.database import Database

BATCH_SIZE = 2000
# Without it, Excel reads UTF-8 as the system's legacy encoding.
BYTE_ORDER_MARK = "\ufeff"


@dataclass(frozen=True)
class CsvExport:
    columns_by_header: Mapping[str, SQLColumnExpression[Any]]
    condition: ColumnElement[bool]
    # Together they must be unique and not null.
    sort_columns: Sequence[SQLColumnExpression[Any]]


def stream_csv(database: Database, export: CsvExport) -> Iterator[str]:
    """Read each batch in a transaction of its own, so that a slow download holds no connection."""
    yield BYTE_ORDER_MARK + _format_rows([list(export.columns_by_header)])

    column_count = len(export.columns_by_header)
    first_statement = (
        select(*export.columns_by_header.values(), *export.sort_columns)
        .where(export.condition)
        .order_by(*export.sort_columns)
        .limit(BATCH_SIZE)
    )
    statement = first_statement
    while True:
        with database.engine.connect() as connection:
            rows = connection.execute(statement).all()
        yield _format_rows(row[:column_count] for row in rows)
        if len(rows) < BATCH_SIZE:
            return
        last_sort_key = tuple(rows[-1][column_count:])
        statement = first_statement.where(tuple_(*export.sort_columns) > last_sort_key)


def _format_rows(rows: Iterable[Sequence[object]]) -> str:
    output = StringIO()
    csv.writer(output).writerows(rows)
    return output.getvalue()
