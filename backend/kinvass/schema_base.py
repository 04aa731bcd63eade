"""Base classes of the API's request and response bodies."""

from datetime import date
from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, StringConstraints, field_validator
from pydantic.alias_generators import to_camel

Name = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=80)]
ClientId = Annotated[str, Field(min_length=1, max_length=64, description="The idempotency key.")]
CalendarDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2100, 1, 1))]


class ResponseModel(BaseModel):
    # With `validate_by_alias`, each field would first be looked up under its camelCase name.
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_alias=False,
        validate_by_name=True,
        from_attributes=True,
    )


class RequestModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True)

    @field_validator("*")
    @classmethod
    def reject_nul_characters(cls, value: object) -> object:
        """PostgreSQL cannot store or compare text that contains U+0000."""
        items = value if isinstance(value, list) else [value]
        if any(isinstance(item, str) and "\0" in item for item in items):
            raise ValueError("This contains a character that can't be saved.")
        return value
