import hashlib

from kinvass.matches.models import ContactMatch


def compute_hex_hash(phone_e164):
    return hashlib.sha256(phone_e164.encode()).hexdigest()


def look_up_hashes(actor, election, phone_hashes, **fields):
    body = {"electionId": election.id, "phoneHashes": phone_hashes, **fields}
    return actor.post("/matches/lookup", json=body)


def look_up_phones(actor, election, phones, **fields):
    return look_up_hashes(actor, election, [compute_hex_hash(phone) for phone in phones], **fields)


def add_match(team, voter, **values):
    defaults = {"campaign_id": voter.campaign_id, "user_id": team.volunteer.id}
    return team.builder.insert_row(ContactMatch(voter_id=voter.id, **defaults | values))
