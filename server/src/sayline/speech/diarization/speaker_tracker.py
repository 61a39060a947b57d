"""Detects speaker changes inside the open clip of a live stream."""

from sayline.speech.audio import Samples
from sayline.speech.diarization.encoder import SpeakerEncoder
from sayline.speech.diarization.features import compute_mel_frames
from sayline.speech.transcriber import SpeakerEmbedding


class SpeakerTracker:
    def __init__(self, encoder: SpeakerEncoder) -> None:
        self._encoder = encoder

    def find_speaker_change(self, clip: Samples, start_sample: int) -> int | None:
        return None

    def embed_clip(self, clip: Samples, start_sample: int) -> SpeakerEmbedding | None:
        embedding: SpeakerEmbedding = self._encoder.embed_windows([compute_mel_frames(clip)[:160]])[
            0
        ]
        return embedding
