"""Uploads of CSV files."""

import json
from pathlib import Path

from kinvass.voters.models import Voter

FIXTURE_DIRECTORY = Path(__file__).parents[3] / "dev" / "fixtures"


def upload_file(actor, election, content, *, url="/voters/import", **options):
    import_options = {"delimiter": ",", "headerRowIndex": 0} | options
    return actor.post(
        url,
        files={"file": ("voters.csv", content)},
        data={"electionId": str(election.id), "importOptions": json.dumps(import_options)},
    )


def import_lines(team, header, *lines, actor=None, election=None, **options):
    """Upload a comma-separated file whose `header` consists of the fields of ColumnMapping."""
    column_mapping = {field: [index] for index, field in enumerate(header.split(","))}
    return upload_file(
        actor or team.manager,
        election or team.election,
        "\n".join([header, *lines]).encode(),
        **{"columnMapping": column_mapping} | options,
    )


def list_stored_voters(team, election=None):
    voters = team.builder.find_rows(Voter, election_id=(election or team.election).id)
    return sorted(voters, key=lambda voter: (voter.sort_name, voter.person_key))


def get_issue_rows(response):
    """Return the reported row numbers by reason."""
    return {
        issue["reason"]: [row["rowNumber"] for row in issue["rows"]]
        for issue in response.json()["issues"]
    }
