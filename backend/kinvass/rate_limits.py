"""Rate limiting. Each domain declares its own rules."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from limits import RateLimitItem
from limits.storage import storage_from_string
from limits.strategies import FixedWindowRateLimiter

from kinvass.errors import RateLimitError


@dataclass(frozen=True)
class RateLimitRule:
    name: str
    limit: RateLimitItem
    message: str


class RateLimiter:
    def __init__(self, storage_url: str) -> None:
        storage = storage_from_string(storage_url, wrap_exceptions=True)
        self._strategy = FixedWindowRateLimiter(storage)

    def require_quota(self, rule: RateLimitRule, key: object, *, cost: int = 1) -> None:
        """Raise RateLimitError if `cost` exceeds the remaining quota of `key`. Consume nothing."""
        if not self._strategy.test(rule.limit, rule.name, str(key), cost=cost):
            raise RateLimitError(rule.message)

    def consume_quota(self, rule: RateLimitRule, key: object, *, cost: int = 1) -> None:
        """Consume `cost` from the quota of `key`, or raise RateLimitError."""
        self.require_quota(rule, key, cost=cost)
        if not self._strategy.hit(rule.limit, rule.name, str(key), cost=cost):
            raise RateLimitError(rule.message)


async def get_rate_limiter(request: Request) -> RateLimiter:
    rate_limiter: RateLimiter = request.app.state.rate_limiter
    return rate_limiter


RateLimiterDependency = Annotated[RateLimiter, Depends(get_rate_limiter)]
