"""The audio format of the speech engines: 16 kHz mono, float32 in the range [-1, 1]."""

import io
import wave

import numpy as np
from numpy.typing import NDArray

SAMPLE_RATE = 16_000
SAMPLES_PER_MS = SAMPLE_RATE // 1000
PCM_SAMPLE_BYTES = 2

Samples = NDArray[np.float32]


def decode_pcm(pcm: bytes) -> Samples:
    """Convert little-endian int16 PCM to samples."""
    return np.frombuffer(pcm, dtype="<i2").astype(np.float32) / np.float32(32768)


def encode_pcm(samples: Samples) -> bytes:
    """Convert samples to little-endian int16 PCM, clipping values outside [-1, 1]."""
    return np.clip(samples * 32768, -32768, 32767).astype("<i2").tobytes()


def encode_wav(samples: Samples) -> bytes:
    buffer = io.BytesIO()
    with wave.open(buffer, "wb") as file:
        file.setnchannels(1)
        file.setsampwidth(PCM_SAMPLE_BYTES)
        file.setframerate(SAMPLE_RATE)
        file.writeframes(encode_pcm(samples))
    return buffer.getvalue()
