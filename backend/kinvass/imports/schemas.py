from enum import StrEnum, auto
from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from kinvass.schema_base import RequestModel, ResponseModel

MAX_COLUMN_COUNT = 1000
MAX_MAPPED_COLUMN_COUNT = 40
MAX_HEADER_ROW_INDEX = 1000

ColumnIndex = Annotated[int, Field(ge=0, lt=MAX_COLUMN_COUNT)]
ColumnIndexes = Annotated[list[ColumnIndex], Field(max_length=MAX_MAPPED_COLUMN_COUNT)]


class ColumnMapping(RequestModel):
    """Zero-based column indexes per field.

    `phone`, `supportLevel` and `doNotContact` take the first usable value. The other fields join
    their values in order.
    """

    external_id: ColumnIndexes = Field(default=[])
    first_name: ColumnIndexes = Field(default=[])
    last_name: ColumnIndexes = Field(default=[])
    full_name: ColumnIndexes = Field(default=[])
    phone_area_code: ColumnIndexes = Field(default=[])
    phone: ColumnIndexes = Field(default=[])
    address_line: ColumnIndexes = Field(default=[])
    city: ColumnIndexes = Field(default=[])
    postal_code: ColumnIndexes = Field(default=[])
    precinct: ColumnIndexes = Field(default=[])
    support_level: ColumnIndexes = Field(default=[])
    do_not_contact: ColumnIndexes = Field(default=[])

    def list_column_indexes(self) -> list[int]:
        return [index for _, column_indexes in self for index in column_indexes]

    @model_validator(mode="after")
    def validate_columns(self) -> Self:
        if not self.last_name and not self.full_name:
            raise ValueError("Choose the column that has the last name or the full name.")
        if len(self.list_column_indexes()) > MAX_MAPPED_COLUMN_COUNT:
            raise ValueError(f"Choose at most {MAX_MAPPED_COLUMN_COUNT} columns.")
        return self


class VotedColumnMapping(RequestModel):
    external_id: ColumnIndexes = Field(min_length=1)


class CsvLayout(RequestModel):
    delimiter: Literal[",", ";", "\t", "|"]
    header_row_index: int | None = Field(
        ge=0,
        le=MAX_HEADER_ROW_INDEX,
        description="Zero-based, counting empty rows. Null for a file without a header.",
    )


class ImportOptions(CsvLayout):
    column_mapping: ColumnMapping
    is_support_scale_reversed: bool = Field(
        default=False, description="Whether 1 means strong support in the file."
    )


class VotedImportOptions(CsvLayout):
    column_mapping: VotedColumnMapping


class IssueReason(StrEnum):
    MISSING_NAME = auto()
    DUPLICATE = auto()
    ID_CONFLICT = auto()
    AMBIGUOUS_MATCH = auto()
    EXTRA_CELLS = auto()
    VALUE_TOO_LONG = auto()
    MISSING_ID = auto()
    UNKNOWN_ID = auto()
    UNUSABLE_PHONE = auto()
    UNUSABLE_SUPPORT_LEVEL = auto()
    UNUSABLE_DO_NOT_CONTACT = auto()


class IssueRow(ResponseModel):
    row_number: int = Field(description="One-based, as a spreadsheet shows it.")
    value: str


class ImportIssue(ResponseModel):
    reason: IssueReason
    is_skipped: bool = Field(description="False if the rows were imported without the value.")
    row_count: int
    rows: list[IssueRow] = Field(description="The first 200 rows.")


class ImportResponse(ResponseModel):
    imported_count: int
    created_count: int
    updated_count: int = Field(description="Rows that matched a stored voter, changed or not.")
    skipped_count: int
    issues: list[ImportIssue]


class VotedImportResponse(ResponseModel):
    marked_count: int
    already_marked_count: int
    skipped_count: int
    issues: list[ImportIssue]
