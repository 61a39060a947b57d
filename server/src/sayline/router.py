"""All routes of the API."""

from fastapi import APIRouter

from sayline import health
from sayline.accounts import routes as accounts
from sayline.exports import routes as exports
from sayline.jobs import routes as jobs
from sayline.live import routes as live
from sayline.media import routes as media
from sayline.openapi import get_operation_id
from sayline.preferences import routes as preferences
from sayline.schemas import ErrorResponse
from sayline.synthesis import routes as synthesis
from sayline.transcripts import routes as transcripts
from sayline.uploads import routes as uploads


def create_router() -> APIRouter:
    router = APIRouter(
        generate_unique_id_function=get_operation_id,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    router.include_router(accounts.router)
    router.include_router(preferences.router)
    router.include_router(transcripts.router)
    router.include_router(exports.router)
    router.include_router(live.router)
    router.include_router(uploads.router)
    router.include_router(jobs.router)
    router.include_router(media.router)
    router.include_router(synthesis.router)
    router.include_router(health.router)
    return router
