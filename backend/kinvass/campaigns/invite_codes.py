import secrets

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from kinvass.campaigns.models import Campaign

# Omits 0, O, 1 and I, which are easily confused.
INVITE_CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
INVITE_CODE_LENGTH = 6


def generate_invite_code(session: Session) -> str:
    while True:
        code = "".join(secrets.choice(INVITE_CODE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))
        if not session.scalar(select(exists().where(Campaign.invite_code == code))):
            return code


def normalize_invite_code(text: str) -> str:
    return "".join(text.split()).upper()
