"""ASGI middleware that applies to every HTTP response."""

from http import HTTPStatus

from starlette.datastructures import MutableHeaders
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY, RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from kinvass.error_responses import create_error_response

MEGABYTE = 1024 * 1024
DEFAULT_MAX_BODY_SIZE = MEGABYTE


class NoStoreMiddleware:
    """Keep voter data out of the phone's HTTP cache and out of proxies."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_header(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)["Cache-Control"] = "no-store"
            await send(message)

        await self.app(scope, receive, send_with_header)


class BodyLimitMiddleware:
    """Apply Starlette's body limit and replace its plain-text 413 with the API's error format.

    A route overrides the default limit with its `max_body_size` argument.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = RequestBodyLimitMiddleware(app, DEFAULT_MAX_BODY_SIZE)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
                is_replaced = True
                limit_megabytes = scope[MAX_BODY_SIZE_SCOPE_KEY] // MEGABYTE
                response = create_error_response(
                    HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
                    "body_too_large",
                    f"That's too large to send. The limit is {limit_megabytes} MB.",
                )
                await response(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)
