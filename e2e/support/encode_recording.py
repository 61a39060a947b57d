"""Joins WAV files into a conversation. Usage: encode_recording.py OUTPUT MIN_SECONDS WAV...

The turns repeat until the recording lasts MIN_SECONDS. An .mp4 OUTPUT also gets a picture.
"""

import sys
import wave
from itertools import cycle
from pathlib import Path

import av
import numpy as np
from scipy.signal import resample_poly

SAMPLE_RATE = 16_000
PAUSE_SAMPLES = 11_000
FRAME_RATE = 4
FRAME_WIDTH, FRAME_HEIGHT = 640, 360


def read_turn(path: str, is_second_speaker: bool) -> np.ndarray:
    with wave.open(path) as reader:
        samples = np.frombuffer(reader.readframes(reader.getnframes()), np.int16) / 32768
        samples = resample_poly(samples, SAMPLE_RATE, reader.getframerate())
    # The synthesizer's voices are alike. Slowing one lowers its pitch and formants.
    if is_second_speaker:
        samples = resample_poly(samples, 5, 4)
    return np.concatenate([samples, np.zeros(PAUSE_SAMPLES)]).astype(np.float32)


def draw_frame(seconds: float) -> av.VideoFrame:
    """Draws two seated figures, which sway as `seconds` advances."""
    y, x = np.mgrid[:FRAME_HEIGHT, :FRAME_WIDTH]
    pixels = np.stack([190 - y // 6, 205 - y // 7, 220 - y // 8], axis=-1).astype(np.uint8)
    for center_x, color in ((200, (70, 85, 138)), (440, (135, 74, 21))):
        head_x = center_x + 6 * np.sin(seconds + center_x)
        pixels[(x - head_x) ** 2 + (y - 115) ** 2 < 48**2] = color
        pixels[((x - center_x) / 100) ** 2 + ((y - 350) / 175) ** 2 < 1] = color
    return av.VideoFrame.from_ndarray(pixels, format="rgb24")


def write_recording(output_path: Path, samples: np.ndarray) -> None:
    with av.open(str(output_path), "w") as container:
        audio = container.add_stream("aac", rate=SAMPLE_RATE, layout="mono")
        if output_path.suffix == ".mp4":
            video = container.add_stream("libvpx-vp9", rate=FRAME_RATE)
            video.width, video.height = FRAME_WIDTH, FRAME_HEIGHT
            video.options = {"deadline": "realtime", "cpu-used": "8", "g": str(FRAME_RATE)}
            for index in range(len(samples) * FRAME_RATE // SAMPLE_RATE):
                container.mux(video.encode(draw_frame(index / FRAME_RATE)))
            container.mux(video.encode(None))
        frame = av.AudioFrame.from_ndarray(samples[np.newaxis], format="fltp", layout="mono")
        frame.sample_rate, frame.pts = SAMPLE_RATE, 0
        container.mux(audio.encode(frame))
        container.mux(audio.encode(None))


def main() -> None:
    output_path, min_seconds, *wav_paths = sys.argv[1:]
    turns = [read_turn(path, index % 2 == 1) for index, path in enumerate(wav_paths)]
    repeated_turns = cycle(turns.copy())
    while sum(map(len, turns)) < float(min_seconds) * SAMPLE_RATE:
        turns.append(next(repeated_turns))
    write_recording(Path(output_path), np.concatenate(turns))


if __name__ == "__main__":
    main()
