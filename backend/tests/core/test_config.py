import pytest
from pydantic import ValidationError

from kinvass.config import Settings

OTHER_SETTINGS = {
    "database_url": "postgresql:///kinvass",
    "smtp_url": "smtp://127.0.0.1:1025",
    "mail_from": "kinvass@example.org",
}


def test_secret_key_has_no_default(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(ValidationError, match="secret_key"):
        Settings(**OTHER_SETTINGS)


def test_short_secret_key_is_refused():
    with pytest.raises(ValidationError, match="secret_key"):
        Settings(secret_key="changeme", **OTHER_SETTINGS)
