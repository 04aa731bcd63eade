"""Server processes on loopback."""

import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from dataclasses import dataclass

from tests.support.concurrency import wait_until

LOOPBACK_ADDRESS = "127.0.0.1"
# The options of docs/deployment.md.
UVICORN_OPTIONS = ["--timeout-keep-alive", "75", "--ws-max-size", "4096"]


@dataclass
class ServerProcess:
    url: str
    process: subprocess.Popen


def find_free_port():
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as listener:
        return listener.getsockname()[1]


def is_port_open(port):
    with socket.socket() as client_socket:
        return client_socket.connect_ex((LOOPBACK_ADDRESS, port)) == 0


@contextmanager
def run_server_process(settings, *, port=None, log_file=subprocess.DEVNULL):
    port = port or find_free_port()
    environment = {
        **os.environ,
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "SMTP_URL": str(settings.smtp_url),
        "MAIL_FROM": settings.mail_from,
        "RATE_LIMIT_STORAGE_URL": settings.rate_limit_storage_url,
    }
    arguments = ["kinvass.main:create_app", "--factory", "--port", str(port), *UVICORN_OPTIONS]
    if log_file == subprocess.DEVNULL:
        arguments.append("--no-access-log")
    with subprocess.Popen(
        [sys.executable, "-m", "uvicorn", *arguments],
        env=environment,
        stdout=log_file,
        stderr=subprocess.STDOUT,
    ) as process:
        try:
            wait_until(lambda: is_port_open(port), timeout_seconds=60)
            yield ServerProcess(f"http://{LOOPBACK_ADDRESS}:{port}", process)
        finally:
            process.kill()
