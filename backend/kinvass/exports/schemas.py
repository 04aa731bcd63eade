from uuid import UUID

from kinvass.schema_base import RequestModel
from kinvass.voters.schemas import VoterFilter


class VoterExportQuery(VoterFilter):
    election_id: UUID


class OutreachExportQuery(RequestModel):
    election_id: UUID
