"""Probes for process supervisors and load balancers."""

from typing import Literal

from fastapi import APIRouter
from redis import RedisError
from sqlalchemy import select

from sayline.dependencies import DatabaseSession, RedisDep
from sayline.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok", "degraded"]


@router.get("/health")
async def get_health() -> Health:
    """Succeeds while the process handles requests."""
    return Health(status="ok")


@router.get("/ready")
def get_readiness(session: DatabaseSession, redis: RedisDep) -> Health:
    """Gives 503 without PostgreSQL, and "degraded" without Redis, which only file jobs need."""
    session.execute(select(1))
    try:
        redis.ping()
    except RedisError:
        return Health(status="degraded")
    return Health(status="ok")
