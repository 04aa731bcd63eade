"""The server's dev entry point."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from kinvass.main import create_app


def create_dev_app() -> FastAPI:
    """Return the server with CORS enabled, which only the browser preview needs."""
    app = create_app()
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    return app
