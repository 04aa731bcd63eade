from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, BackgroundTasks, Form, UploadFile
from pydantic import Json

from kinvass.accounts.dependencies import CurrentUserId
from kinvass.database import DatabaseDependency, SessionDependency
from kinvass.imports import service, voted
from kinvass.imports.schemas import (
    ImportOptions,
    ImportResponse,
    VotedImportOptions,
    VotedImportResponse,
)
from kinvass.imports.statistics import LARGE_IMPORT_ROW_COUNT, analyze_voters
from kinvass.middleware import MEGABYTE

MAX_FILE_SIZE = 100 * MEGABYTE
MULTIPART_OVERHEAD_SIZE = 16 * 1024
MAX_UPLOAD_SIZE = MAX_FILE_SIZE + MULTIPART_OVERHEAD_SIZE

ElectionIdField = Annotated[UUID, Form(alias="electionId")]

router = APIRouter(tags=["imports"])


@router.post("/voters/import", max_body_size=MAX_UPLOAD_SIZE)
def import_voters(
    session: SessionDependency,
    database: DatabaseDependency,
    background_tasks: BackgroundTasks,
    user_id: CurrentUserId,
    file: UploadFile,
    election_id: ElectionIdField,
    options: Annotated[Json[ImportOptions], Form(alias="importOptions")],
) -> ImportResponse:
    response = service.import_voters(
        session, user_id=user_id, election_id=election_id, file=file.file, options=options
    )
    if response.created_count >= LARGE_IMPORT_ROW_COUNT:
        background_tasks.add_task(analyze_voters, database)
    return response


@router.post("/voters/import-voted", max_body_size=MAX_UPLOAD_SIZE)
def import_voted_file(
    session: SessionDependency,
    database: DatabaseDependency,
    background_tasks: BackgroundTasks,
    user_id: CurrentUserId,
    file: UploadFile,
    election_id: ElectionIdField,
    options: Annotated[Json[VotedImportOptions], Form(alias="importOptions")],
) -> VotedImportResponse:
    response = voted.import_voted_file(
        session, user_id=user_id, election_id=election_id, file=file.file, options=options
    )
    if response.marked_count >= LARGE_IMPORT_ROW_COUNT:
        background_tasks.add_task(analyze_voters, database)
    return response
