from typing import Annotated

from pydantic import Field

from sayline.schemas import Schema, TrimmedText
from sayline.transcripts.schemas import SampleRange, Segment, TimeMs, Title


class BackfillResult(Schema):
    segments: list[Segment]
    uncovered_ranges: list[SampleRange]
    end_sample: int
    is_saving_audio: bool


class FinishRequest(Schema):
    title: Title
    end_sample: int | None = Field(None, ge=0)


class TypedLine(Schema):
    text: Annotated[TrimmedText, Field(max_length=500)]
    start_ms: TimeMs
