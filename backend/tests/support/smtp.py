"""A real SMTP listener on loopback."""

import email
import email.policy
from contextlib import contextmanager

from aiosmtpd.controller import Controller

from tests.support.servers import LOOPBACK_ADDRESS

READY_TIMEOUT_SECONDS = 30


class MessageCollector:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"


@contextmanager
def run_smtp_listener(port, **smtp_options):
    """Yield the list to which the listener appends each message."""
    collector = MessageCollector()
    controller = Controller(
        collector, LOOPBACK_ADDRESS, port, ready_timeout=READY_TIMEOUT_SECONDS, **smtp_options
    )
    controller.start()
    try:
        yield collector.messages
    finally:
        controller.stop()
