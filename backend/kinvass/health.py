from fastapi import APIRouter
from sqlalchemy import select

from kinvass.database import SessionDependency
from kinvass.schema_base import ResponseModel

router = APIRouter(tags=["health"])


class HealthResponse(ResponseModel):
    status: str


@router.get("/health")
def get_health(session: SessionDependency) -> HealthResponse:
    """Return 200 if the database answers."""
    session.execute(select(1))
    return HealthResponse(status="ok")
