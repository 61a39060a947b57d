"""The interface between segmentation and a speech model: clips in, text out."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Protocol

from sayline.speech.audio import SAMPLE_RATE, Samples

MAX_CLIP_SAMPLES = 15 * SAMPLE_RATE


@dataclass(frozen=True)
class Recognition:
    text: str
    """Empty if the clip has no words."""

    confidence: float | None = None
    """Geometric mean of the token probabilities; None if the model does not report them."""

    has_reached_token_limit: bool = False


class ClipRecognizer(Protocol):
    """Thread-safe model for one language."""

    def recognize_clip(self, clip: Samples, vocabulary: Sequence[str] = ()) -> Recognition:
        """Return the text of `clip`, preferring the spellings in `vocabulary`.

        `clip` is gain-normalized and holds up to `MAX_CLIP_SAMPLES` of speech, plus padding.
        """


@dataclass(frozen=True)
class DraftWord:
    text: str
    """Includes the leading space and the trailing punctuation."""

    tokens: tuple[int, ...] = ()
    probability: float = 0.0


class DraftRecognizer(Protocol):
    """Thread-safe model that decodes a growing clip repeatedly."""

    def revise_draft(
        self, clip: Samples, draft: Sequence[DraftWord], fixed_count: int
    ) -> list[DraftWord]:
        """Return the words of `clip`, keeping `draft[:fixed_count]` if the model can."""
