from fastapi import APIRouter

from sayline.accounts.authentication import CurrentUserId
from sayline.dependencies import DatabaseSession
from sayline.jobs.dependencies import JobQueueDep
from sayline.jobs.service import retry_failed_file
from sayline.transcripts import schemas
from sayline.transcripts.queries import get_owned_transcript
from sayline.transcripts.routes import TranscriptId
from sayline.transcripts.service import load_transcript

router = APIRouter(tags=["uploads"])


@router.post("/transcripts/{id}/retry")
def retry_transcript(
    transcript_id: TranscriptId,
    user_id: CurrentUserId,
    session: DatabaseSession,
    job_queue: JobQueueDep,
) -> schemas.Transcript:
    transcript = get_owned_transcript(session, user_id, transcript_id, for_update=True)
    retry_failed_file(session, transcript)
    job_queue.wake_worker()
    return load_transcript(session, transcript)
