"""The transcript list: search, sorting and paging."""

import uuid
from collections.abc import Sequence
from typing import Annotated, Any

from pydantic import Field
from sqlalchemy import ColumnElement, func, select, true
from sqlalchemy.orm import InstrumentedAttribute, Session

from sayline.schemas import Schema, Text
from sayline.transcripts import schemas
from sayline.transcripts.folding import find_folded_span, fold_text
from sayline.transcripts.models import Segment, Transcript, TranscriptStatus
from sayline.transcripts.segments import SEGMENT_ORDER
from sayline.uploads.models import Upload

PENDING_STATUSES = (
    TranscriptStatus.UPLOADING,
    TranscriptStatus.QUEUED,
    TranscriptStatus.PROCESSING,
)
SORT_ORDERS: dict[schemas.TranscriptSort, Sequence[ColumnElement[Any]]] = {
    schemas.TranscriptSort.DATE: (Transcript.created_at.desc(), Transcript.id.desc()),
    schemas.TranscriptSort.TITLE: (Transcript.folded_title.asc(), Transcript.id.asc()),
}
CONTEXT_LENGTH_BEFORE = 30
CONTEXT_LENGTH_AFTER = 80


class TranscriptQuery(Schema):
    q: Annotated[Text, Field(max_length=500)] = ""
    sort: schemas.TranscriptSort = schemas.TranscriptSort.DATE
    pending: bool = False
    offset: int = Field(0, ge=0, le=1_000_000)
    limit: int = Field(30, ge=1, le=100)


def list_transcripts(
    session: Session, user_id: uuid.UUID, query: TranscriptQuery
) -> schemas.TranscriptPage:
    statement = (
        select(Transcript, Upload)
        .outerjoin(Upload)
        .where(Transcript.user_id == user_id, Transcript.deleted_at.is_(None))
    )
    if query.pending:
        statement = statement.where(Transcript.status.in_(PENDING_STATUSES))
    folded_query = fold_text(query.q)
    if folded_query:
        statement = statement.where(
            contains_text(Transcript.folded_title, folded_query)
            | contains_text(Transcript.folded_captions, folded_query)
        )
    rows = session.execute(
        statement.order_by(*SORT_ORDERS[query.sort]).offset(query.offset).limit(query.limit + 1)
    ).all()

    page = rows[: query.limit]
    transcript_ids = [transcript.id for transcript, _ in page]
    matches = find_matches(session, transcript_ids, folded_query) if folded_query else {}
    return schemas.TranscriptPage(
        items=[
            schemas.TranscriptSummary(
                **dict(schemas.TranscriptMetadata.model_validate(transcript)),
                upload=upload,
                match=matches.get(transcript.id),
            )
            for transcript, upload in page
        ],
        next_offset=query.offset + query.limit if len(rows) > query.limit else None,
    )


def contains_text(column: InstrumentedAttribute[str], text: str) -> ColumnElement[bool]:
    # A strpos scan of one user's text is faster than LIKE. For common phrases it also beats a
    # trigram index, whose cost grows with the text of all users.
    return func.strpos(column, text) > 0


def find_matches(
    session: Session, transcript_ids: Sequence[uuid.UUID], folded_query: str
) -> dict[uuid.UUID, schemas.SearchMatch | None]:
    first_segment = (
        select(Segment.text, Segment.start_ms)
        .where(
            Segment.transcript_id == Transcript.id,
            contains_text(Segment.folded_text, folded_query),
        )
        .order_by(*SEGMENT_ORDER)
        .limit(1)
        .lateral()
    )
    rows = session.execute(
        select(Transcript.id, Transcript.title, first_segment.c.text, first_segment.c.start_ms)
        .outerjoin(first_segment, true())
        .where(Transcript.id.in_(transcript_ids))
    )
    return {row.id: create_match(row.text or row.title, folded_query, row.start_ms) for row in rows}


def create_match(text: str, folded_query: str, start_ms: int | None) -> schemas.SearchMatch | None:
    span = find_folded_span(text, folded_query)
    if span is None:
        return None
    before, after = text[: span[0]], text[span[1] :]
    if len(before) > CONTEXT_LENGTH_BEFORE:
        before = "…" + before[-CONTEXT_LENGTH_BEFORE:].split(" ", 1)[-1]
    if len(after) > CONTEXT_LENGTH_AFTER:
        after = after[:CONTEXT_LENGTH_AFTER].rsplit(" ", 1)[0] + "…"
    return schemas.SearchMatch(
        before=before, text=text[span[0] : span[1]], after=after, start_ms=start_ms
    )
