from typing import Annotated

from pydantic import Field, StringConstraints

from sayline.schemas import LanguageCode, Schema
from sayline.speech.synthesizer import MAX_SPEED, MAX_TEXT_LENGTH, MIN_SPEED


class Voice(Schema):
    id: str
    label: str
    language: str


class SpeechRequest(Schema):
    text: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TEXT_LENGTH)
    ]
    voice_id: str | None = Field(
        default=None,
        max_length=200,
        description="A missing or unknown ID selects the first voice of `language`.",
    )
    language: LanguageCode = "en"
    speed: float = Field(default=1, ge=MIN_SPEED, le=MAX_SPEED)
