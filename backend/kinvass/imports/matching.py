"""The rules that decide which stored voter, if any, a row describes."""

from collections import defaultdict
from collections.abc import Iterator

from kinvass.imports.issues import IssueLog
from kinvass.imports.schemas import IssueReason
from kinvass.imports.stored_voters import StoredVoter
from kinvass.imports.voter_rows import VoterFields, VoterRow, skip_duplicate_row
from kinvass.voters.identity import normalize_text

RowMatch = tuple[VoterRow, StoredVoter | None]


def match_rows(
    rows: list[VoterRow], stored_voters: list[StoredVoter], issue_log: IssueLog
) -> dict[str, RowMatch]:
    """Return, by person key, each row to import and its stored voter. Report the other rows."""
    if not stored_voters:
        return {row.person_key: (row, None) for row in rows}
    matches: dict[str, RowMatch] = {}
    for row, voter in _generate_matches(rows, stored_voters, issue_log):
        person_key = voter.person_key if voter else row.person_key
        if person_key in matches:
            duplicate, row = sorted([matches[person_key][0], row], key=lambda item: item.number)
            skip_duplicate_row(duplicate, kept_row=row, issue_log=issue_log)
        matches[person_key] = (row, voter)
    return matches


def _generate_matches(
    rows: list[VoterRow], stored_voters: list[StoredVoter], issue_log: IssueLog
) -> Iterator[RowMatch]:
    # This election's voters come last, so they replace those of other elections in each index.
    sorted_voters = sorted(stored_voters, key=lambda voter: voter.is_in_election)
    voters_by_key = {voter.person_key: voter for voter in sorted_voters}
    keys_by_external_id = {voter.fields.external_id: voter.person_key for voter in sorted_voters}
    keys_by_external_id.pop(None, None)

    unmatched_rows = []
    for row in rows:
        external_id = row.fields.external_id
        voter = voters_by_key.get(keys_by_external_id.get(external_id, row.person_key))
        if voter is None:
            unmatched_rows.append(row)
        elif external_id and _is_other_person(row.fields, voter.fields):
            issue_log.add_issue(IssueReason.ID_CONFLICT, row.number, external_id)
        else:
            yield row, voter
    if unmatched_rows:
        voters_by_alias = _index_by_alias(stored_voters, voters_by_key)
        yield from _generate_alias_matches(unmatched_rows, voters_by_alias, issue_log)


def _list_aliases(fields: VoterFields) -> list[str]:
    """Return the keys, other than the exact ID, that identify a person. The strongest is first."""
    name_key = fields.build_key(external_id=None)
    if not fields.external_id:
        return [name_key]
    unpadded_id = fields.external_id.lstrip("0")
    return [f"unpadded:{unpadded_id}|{normalize_text(fields.full_name)}", name_key]


def _index_by_alias(
    stored_voters: list[StoredVoter], voters_by_key: dict[str, StoredVoter]
) -> dict[str, set[StoredVoter]]:
    voters_by_alias = defaultdict(set)
    for voter in stored_voters:
        for alias in _list_aliases(voter.fields):
            voters_by_alias[alias].add(voters_by_key[voter.person_key])
    # The person key of a voter who was imported without an ID has the values before any edit.
    for person_key, voter in voters_by_key.items():
        voters_by_alias.setdefault(person_key, {voter})
    return voters_by_alias


def _generate_alias_matches(
    rows: list[VoterRow], voters_by_alias: dict[str, set[StoredVoter]], issue_log: IssueLog
) -> Iterator[RowMatch]:
    identified_voters: set[StoredVoter] = set()
    for row in rows:
        voter_sets = (voters_by_alias.get(alias) for alias in _list_aliases(row.fields))
        voters = next(filter(None, voter_sets), set()) - identified_voters
        candidates = [
            voter
            for voter in voters
            if are_ids_compatible(row.fields.external_id, voter.fields.external_id)
        ]
        candidates = [voter for voter in candidates if voter.is_in_election] or candidates
        if len(candidates) == 1:
            if row.fields.external_id:
                # The voter gains this ID, so a relative with the same name is another person.
                identified_voters.add(candidates[0])
            yield row, candidates[0]
        elif candidates and candidates[0].is_in_election and not row.fields.external_id:
            issue_log.add_issue(IssueReason.AMBIGUOUS_MATCH, row.number, row.fields.full_name)
        else:
            yield row, None


def are_ids_compatible(row_id: str | None, stored_id: str | None) -> bool:
    """Spreadsheets drop leading zeros, so those do not distinguish two IDs."""
    return not row_id or not stored_id or row_id.lstrip("0") == stored_id.lstrip("0")


def _is_other_person(fields: VoterFields, stored_fields: VoterFields) -> bool:
    if fields.full_name == stored_fields.full_name:
        return False

    address = normalize_text(fields.address_line or "")
    stored_address = normalize_text(stored_fields.address_line or "")
    name_words = set(normalize_text(fields.full_name).split())
    stored_name_words = set(normalize_text(stored_fields.full_name).split())
    if address and stored_address:
        return address != stored_address and name_words != stored_name_words
    if not address and not stored_address and not (fields.first_name and stored_fields.first_name):
        # A last name can change, and nothing else is known.
        return False
    # Without two addresses to compare, only a completely different name shows another person.
    return name_words.isdisjoint(stored_name_words)
