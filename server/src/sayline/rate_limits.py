"""Request rate limits, counted in Redis so that all API processes share them."""

import hashlib
import math
import time

import limits
import structlog
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import Redis, RedisError

from sayline.errors import RateLimitedError

logger = structlog.get_logger()


class RateLimiter:
    """While Redis is down each process counts in memory, so sign-in and captions keep working."""

    def __init__(self, redis: Redis, key_prefix: str) -> None:
        self._shared_limiter = FixedWindowRateLimiter(
            RedisStorage(
                "redis://", connection_pool=redis.connection_pool, key_prefix=f"{key_prefix}:limits"
            )
        )
        self._local_limiter = FixedWindowRateLimiter(MemoryStorage())

    def enforce_limit(self, limit: str, action: str, subject: object) -> None:
        """Count one `action` by `subject`; raise `RateLimitedError` past `limit` ("5/hour")."""
        # Hashing keeps email and IP addresses out of Redis.
        key = f"{action}:{hashlib.sha256(str(subject).encode()).hexdigest()}"
        try:
            count_request(self._shared_limiter, limit, key)
        except RedisError:
            logger.warning("rate_limit_counted_locally", action=action)
            count_request(self._local_limiter, limit, key)


def count_request(limiter: FixedWindowRateLimiter, limit: str, key: str) -> None:
    item = limits.parse(limit)
    if not limiter.hit(item, key):
        reset_time = limiter.get_window_stats(item, key).reset_time
        raise RateLimitedError(max(1, math.ceil(reset_time - time.time())))
