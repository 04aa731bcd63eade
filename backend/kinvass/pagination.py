"""Keyset pagination. A cursor encodes the sort key of the previous page's last row."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Any, Generic, TypeVar

from pydantic import Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Select, func, select, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session
from sqlalchemy.sql.elements import KeyedColumnElement

from kinvass.errors import InvalidInputError
from kinvass.schema_base import RequestModel, ResponseModel

Item = TypeVar("Item")
Int32 = Annotated[int, Field(ge=-(2**31), lt=2**31)]
SortColumns = Sequence[InstrumentedAttribute[Any] | KeyedColumnElement[Any]]


class PageQuery(RequestModel):
    cursor: str | None = None
    limit: int = Field(default=50, ge=1, le=200)


class Page(ResponseModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None
    total_count: int | None = Field(description="Set on the first page only.")


@dataclass
class RowPage(Generic[Item]):
    """A page of ORM rows. `Page[Schema].model_validate(row_page)` converts it to a response."""

    items: Sequence[Item]
    next_cursor: str | None
    total_count: int | None


def fetch_page(
    session: Session,
    statement: Select[Item],
    *,
    sort_columns: SortColumns,
    query: PageQuery,
    is_descending: bool = False,
    has_sort_index: bool = True,
) -> RowPage[Item]:
    """Return one page of `statement`. Together, `sort_columns` must be unique and not null."""
    order = [column.desc() if is_descending else column.asc() for column in sort_columns]
    page_statement: Select[*tuple[Any, ...]] = statement.order_by(*order).limit(query.limit + 1)
    if query.cursor:
        sort_key, cursor_key = tuple_(*sort_columns), decode_cursor(query.cursor, sort_columns)
        page_statement = page_statement.where(
            sort_key < cursor_key if is_descending else sort_key > cursor_key
        )
    elif not has_sort_index:
        # The sort reads every row, so the same pass can count them.
        page_statement = page_statement.add_columns(func.count().over().label("total_count"))

    rows = session.execute(page_statement).all()
    items = [row[0] for row in rows[: query.limit]]
    next_cursor = encode_cursor(items[-1], sort_columns) if len(rows) > query.limit else None
    if query.cursor:
        return RowPage(items, next_cursor, total_count=None)
    if next_cursor is None:
        return RowPage(items, next_cursor, total_count=len(items))
    total_count = count_rows(session, statement) if has_sort_index else rows[0].total_count
    return RowPage(items, next_cursor, total_count)


def count_rows(session: Session, statement: Select[Any]) -> int:
    return session.scalars(select(func.count()).select_from(statement.subquery())).one()


def encode_cursor(row: object, sort_columns: SortColumns) -> str:
    values = [getattr(row, column.key) for column in sort_columns]
    return urlsafe_b64encode(to_json(values)).decode()


def decode_cursor(cursor: str, sort_columns: SortColumns) -> tuple[Any, ...]:
    try:
        values = from_json(urlsafe_b64decode(cursor))
        RequestModel.reject_nul_characters(values)
        return tuple(
            _validate_sort_value(column.type.python_type, value)
            for column, value in zip(sort_columns, values, strict=True)
        )
    except (TypeError, ValueError) as error:
        raise InvalidInputError("Refresh the list and try again.", field_name="cursor") from error


def _validate_sort_value(value_type: type, value: object) -> object:
    return TypeAdapter(Int32 if value_type is int else value_type).validate_python(value)
