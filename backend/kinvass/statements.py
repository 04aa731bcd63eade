"""Building blocks for statements that read or name hundreds of rows."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ARRAY, ColumnElement, SQLColumnExpression, Uuid, any_, bindparam, literal
from sqlalchemy.orm import InstrumentedAttribute

from kinvass.model_base import Base

ANY_VOTER_ID = any_(bindparam("voter_ids", type_=ARRAY(Uuid)))


def match_any_id(column: SQLColumnExpression[UUID], ids: Collection[UUID]) -> ColumnElement[bool]:
    """Send `ids` as one array. IN takes a parameter for each, of at most 65,535 per statement."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))


def list_response_columns(
    model: type[Base], schema: type[BaseModel]
) -> list[InstrumentedAttribute[Any]]:
    """Return the columns that `schema` reads. Their rows load much faster than ORM objects."""
    return [getattr(model, field_name) for field_name in schema.model_fields]
