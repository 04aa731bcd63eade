"""Delivery of mail through the server that SMTP_URL names."""

import logging
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid
from urllib.parse import unquote

import aiosmtplib

from kinvass.clock import get_now
from kinvass.config import Settings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 20


async def send_mail(*, recipient: str, subject: str, text: str, settings: Settings) -> None:
    """Send a plain-text message. A failure is logged, because the caller has already responded.

    `smtps://` uses implicit TLS. `smtp://` uses STARTTLS if the server offers it, and requires it
    if the URL has credentials.
    """
    message = EmailMessage()
    message["From"] = settings.mail_from
    message["To"] = recipient
    message["Subject"] = subject
    message["Date"] = format_datetime(get_now())
    message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
    message.set_content(text)

    url = settings.smtp_url
    uses_implicit_tls = url.scheme == "smtps"
    requires_starttls = url.username is not None and not uses_implicit_tls
    try:
        await aiosmtplib.send(
            message,
            hostname=url.host,
            port=url.port,
            username=url.username and unquote(url.username),
            password=url.password and unquote(url.password),
            use_tls=uses_implicit_tls,
            start_tls=True if requires_starttls else None,
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except (aiosmtplib.SMTPException, OSError):
        logger.exception("Mail delivery failed: host=%s port=%s", url.host, url.port)
