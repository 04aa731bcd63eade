from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from kinvass.campaigns.models import Campaign
from kinvass.random_codes import CODE_ALPHABET, generate_code, normalize_code

INVITE_CODE_LENGTH = 6


def generate_invite_code(session: Session) -> str:
    while True:
        code = generate_code(INVITE_CODE_LENGTH)
        if not session.scalar(select(exists().where(Campaign.invite_code == code))):
            return code


def parse_invite_code(text: str) -> str:
    """Return `text` in upper case without whitespace, or raise ValueError with text for users."""
    code = normalize_code(text)
    if len(code) != INVITE_CODE_LENGTH:
        raise ValueError(f"An invite code has {INVITE_CODE_LENGTH} characters.")
    if not set(code) <= set(CODE_ALPHABET):
        raise ValueError("An invite code has only letters and digits, and never 0, O, 1 or I.")
    return code
