"""The JSON messages of the `/live` WebSocket."""

import uuid
from typing import Annotated, Literal

from pydantic import Field, RootModel

from sayline.schemas import Schema
from sayline.transcripts.schemas import SampleRange


class StartMessage(Schema):
    type: Literal["start"]
    token: str
    transcript_id: uuid.UUID


class StopMessage(Schema):
    type: Literal["stop"]


class ReadyMessage(Schema):
    type: Literal["ready"] = "ready"
    uncovered_ranges: list[SampleRange]
    end_sample: int


class PartialMessage(Schema):
    type: Literal["partial"] = "partial"
    text: str
    start_ms: int
    end_ms: int


class FinalMessage(Schema):
    type: Literal["final"] = "final"
    id: uuid.UUID
    speaker_key: str
    text: str
    start_ms: int
    end_ms: int


class UnclearMessage(Schema):
    type: Literal["unclear"] = "unclear"


class ProgressMessage(Schema):
    type: Literal["progress"] = "progress"
    received_ms: int
    processed_ms: int
    is_saving_audio: bool


ServerMessage = ReadyMessage | PartialMessage | FinalMessage | UnclearMessage | ProgressMessage


class LiveClientMessage(RootModel[StartMessage | StopMessage]):
    root: Annotated[StartMessage | StopMessage, Field(discriminator="type")]


class LiveServerMessage(RootModel[ServerMessage]):
    root: Annotated[ServerMessage, Field(discriminator="type")]
