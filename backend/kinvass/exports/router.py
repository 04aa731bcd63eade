from typing import Annotated, Any

from fastapi import APIRouter, Query
from fastapi.responses import StreamingResponse

from kinvass.accounts.dependencies import CurrentUserId
from kinvass.database import Database, DatabaseDependency, SessionDependency
from kinvass.exports import service
from kinvass.exports.csv_stream import CsvExport, stream_csv
from kinvass.exports.schemas import OutreachExportQuery, VoterExportQuery

CSV_MEDIA_TYPE = "text/csv"
CSV_RESPONSE: dict[str, Any] = {"content": {CSV_MEDIA_TYPE: {"schema": {"type": "string"}}}}

router = APIRouter(
    tags=["exports"], default_response_class=StreamingResponse, responses={200: CSV_RESPONSE}
)


@router.get("/voters/export")
def export_voters(
    session: SessionDependency,
    database: DatabaseDependency,
    user_id: CurrentUserId,
    query: Annotated[VoterExportQuery, Query()],
) -> StreamingResponse:
    export = service.build_voter_export(session, user_id=user_id, query=query)
    return _create_csv_response(database, export, "voters.csv")


@router.get("/outreach/export")
def export_outreach(
    session: SessionDependency,
    database: DatabaseDependency,
    user_id: CurrentUserId,
    query: Annotated[OutreachExportQuery, Query()],
) -> StreamingResponse:
    export = service.build_outreach_export(session, user_id=user_id, election_id=query.election_id)
    return _create_csv_response(database, export, "outreach.csv")


def _create_csv_response(
    database: Database, export: CsvExport, file_name: str
) -> StreamingResponse:
    return StreamingResponse(
        stream_csv(database, export),
        media_type=CSV_MEDIA_TYPE,
        headers={"Content-Disposition": f'attachment; filename="{file_name}"'},
    )
