"""The playback copy (AAC in m4a, which every client plays and seeks) and the waveform."""

import json
import math
from collections.abc import Callable, Iterator
from pathlib import Path

import av
import numpy as np
from numpy.typing import NDArray

from sayline.media.storage import PLAYBACK_NAME, WAVEFORM_NAME
from sayline.speech.audio import PCM_SAMPLE_BYTES, SAMPLE_RATE

BIT_RATE = 48_000
MAX_PEAK_COUNT = 1000
MIN_SAMPLES_PER_PEAK = SAMPLE_RATE // 50


def write_playback_files(
    pcm_path: Path,
    output_directory: Path,
    on_progress: Callable[[float], None],
    header_bytes: int = 0,
) -> None:
    """Write both files in one pass over the PCM that follows `header_bytes` in `pcm_path`."""
    sample_count = (pcm_path.stat().st_size - header_bytes) // PCM_SAMPLE_BYTES
    samples_per_peak = max(MIN_SAMPLES_PER_PEAK, math.ceil(sample_count / MAX_PEAK_COUNT))
    peaks: list[int] = []
    playback_path = str(output_directory / PLAYBACK_NAME)
    with av.open(playback_path, "w", format="ipod", options={"movflags": "faststart"}) as container:
        stream = container.add_stream(
            "aac", SAMPLE_RATE, {"aac_coder": "fast"}, layout="mono", bit_rate=BIT_RATE
        )
        for block in read_blocks(pcm_path, header_bytes, samples_per_peak):
            frame = av.AudioFrame.from_ndarray(block[np.newaxis], format="s16", layout="mono")
            frame.sample_rate = SAMPLE_RATE
            frame.pts = len(peaks) * samples_per_peak
            container.mux(stream.encode(frame))
            peaks.append(max(int(block.max()), -int(block.min())))
            on_progress(min(1.0, len(peaks) * samples_per_peak / sample_count))
        container.mux(stream.encode(None))
    waveform = {"peaks": normalize_peaks(peaks)}
    (output_directory / WAVEFORM_NAME).write_text(json.dumps(waveform))


def read_blocks(path: Path, header_bytes: int, block_samples: int) -> Iterator[NDArray[np.int16]]:
    with path.open("rb") as file:
        file.seek(header_bytes)
        while pcm := file.read(block_samples * PCM_SAMPLE_BYTES):
            yield np.frombuffer(pcm, dtype="<i2")


def normalize_peaks(peaks: list[int]) -> list[float]:
    """Scale to the range 0 to 1, so that a quiet recording still has a visible waveform."""
    highest_peak = max([*peaks, 1])
    return [round(peak / highest_peak, 3) for peak in peaks]
