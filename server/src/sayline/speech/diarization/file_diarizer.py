"""Finds who speaks when in a recording."""

from collections.abc import Callable, Sequence
from concurrent.futures import Executor
from dataclasses import dataclass

from sayline.speech.audio import Samples
from sayline.speech.diarization.encoder import SpeakerEncoder


@dataclass(frozen=True)
class SpeakerTurn:
    start_sample: int
    end_sample: int
    speaker_key: str


def find_speaker_turns(
    encoder: SpeakerEncoder,
    regions: Sequence[tuple[int, int]],
    read_samples: Callable[[int, int], Samples],
    speaker_count: int | None,
    *,
    executor: Executor,
    on_progress: Callable[[float], None],
) -> list[SpeakerTurn]:
    return [SpeakerTurn(start, end, "A") for start, end in regions]
