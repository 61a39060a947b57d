from typing import Annotated, Literal

from pydantic import Field

from sayline.schemas import LanguageCode, Schema, TrimmedText

HexColor = Annotated[str, Field(pattern=r"^#[0-9a-fA-F]{6}$")]
QuickPhrases = Annotated[list[Annotated[TrimmedText, Field(max_length=500)]], Field(max_length=50)]
Terms = Annotated[list[Annotated[TrimmedText, Field(max_length=60)]], Field(max_length=200)]


class DisplaySettings(Schema):
    font_family: Literal["atkinson", "lexend", "literata", "jetbrainsMono"]
    font_size_pt: int = Field(ge=14, le=48)
    text_color: HexColor
    background_theme: Literal["dark", "light", "contrast", "custom"]
    background_color: HexColor
    line_spacing: float = Field(ge=1, le=2)
    keep_awake: bool


class VoiceSettings(Schema):
    voice_id: Annotated[TrimmedText, Field(max_length=200)] | None
    speed: float = Field(ge=0.75, le=1.5)
    language: LanguageCode


class AttentionSettings(Schema):
    words: Terms
    alert_on_speech_resume: bool


class Preferences(Schema):
    display: DisplaySettings = DisplaySettings(
        font_family="atkinson",
        font_size_pt=28,
        text_color="#ffffff",
        background_theme="dark",
        background_color="#14151c",
        line_spacing=1.3,
        keep_awake=True,
    )
    voice: VoiceSettings = VoiceSettings(voice_id=None, speed=1, language="en")
    quick_phrases: QuickPhrases = Field(
        default=[
            "Thank you",
            "Yes",
            "No",
            "Please say that again",
            "Please speak more slowly",
            "One moment, I am typing",
        ]
    )
    attention: AttentionSettings = AttentionSettings(words=[], alert_on_speech_resume=False)
    vocabulary: Terms = Field(default=[])


class PreferencesUpdate(Schema):
    """Each section that is present replaces the stored one."""

    display: DisplaySettings | None = None
    voice: VoiceSettings | None = None
    quick_phrases: QuickPhrases | None = None
    attention: AttentionSettings | None = None
    vocabulary: Terms | None = None


class Language(Schema):
    code: str
    label: str
