import asyncio
import ssl
import subprocess
from urllib.parse import quote

import pytest
from aiosmtpd.smtp import AuthResult, LoginPassword
from pydantic import AnyUrl

from kinvass.accounts.mail import send_mail
from tests.support.servers import LOOPBACK_ADDRESS, find_free_port
from tests.support.smtp import run_smtp_listener

SMTP_LOGIN = LoginPassword(b"mailer@example.org", b"p@ss/word:1")
URL_CREDENTIALS = f"{quote(SMTP_LOGIN.login)}:{quote(SMTP_LOGIN.password, safe='')}"


@pytest.fixture
def tls_context(tmp_path, monkeypatch):
    """A server context whose self-signed certificate is trusted through SSL_CERT_FILE."""
    certificate_path, key_path = tmp_path / "certificate.pem", tmp_path / "key.pem"
    command = "openssl req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost -addext"
    arguments = [f"subjectAltName=IP:{LOOPBACK_ADDRESS}", "-out", certificate_path]
    subprocess.run([*command.split(), *arguments, "-keyout", key_path], check=True)
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(certificate_path, key_path)
    return context


def deliver_message(settings, scheme, **smtp_options):
    """Send one message with credentials. Return the messages and logins that the listener saw."""
    logins = []

    def authenticate_client(server, session, envelope, mechanism, login):
        logins.append(login)
        return AuthResult(success=login == SMTP_LOGIN, handled=False)

    port = find_free_port()
    smtp_url = AnyUrl(f"{scheme}://{URL_CREDENTIALS}@{LOOPBACK_ADDRESS}:{port}")
    smtp_settings = settings.model_copy(update={"smtp_url": smtp_url})
    with run_smtp_listener(port, authenticator=authenticate_client, **smtp_options) as messages:
        asyncio.run(
            send_mail(recipient="dana@example.org", subject="Hi", text="Hi", settings=smtp_settings)
        )
    return messages, logins


def test_smtp_url_authenticates_over_starttls(settings, tls_context):
    messages, logins = deliver_message(
        settings, "smtp", tls_context=tls_context, require_starttls=True, auth_required=True
    )

    assert [message["From"] for message in messages] == [settings.mail_from]
    assert logins == [SMTP_LOGIN]


def test_smtps_url_authenticates_over_implicit_tls(settings, tls_context):
    # aiosmtpd's auth_require_tls recognizes STARTTLS only.
    messages, logins = deliver_message(
        settings, "smtps", ssl_context=tls_context, auth_require_tls=False
    )

    assert len(messages) == 1
    assert logins == [SMTP_LOGIN]


def test_credentials_are_not_sent_to_a_server_without_tls(settings):
    assert deliver_message(settings, "smtp", auth_require_tls=False) == ([], [])


def test_credentials_are_not_sent_to_an_untrusted_server(settings, tls_context, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    assert deliver_message(settings, "smtp", tls_context=tls_context) == ([], [])
