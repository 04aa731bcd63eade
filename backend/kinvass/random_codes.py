"""Random codes that a person reads and types: invite codes and reset codes."""

import secrets

# Omits 0, O, 1 and I, which are easily confused.
CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"


def generate_code(length: int) -> str:
    return "".join(secrets.choice(CODE_ALPHABET) for _ in range(length))


def normalize_code(text: str) -> str:
    return "".join(text.split()).upper()
