"""Converts decoded audio frames of any format to 16 kHz mono."""

from collections.abc import Iterable, Iterator
from itertools import groupby

import av
import numpy as np

from sayline.speech.audio import PCM_SAMPLE_BYTES, SAMPLE_RATE, Samples, decode_pcm

BLOCK_SAMPLES = SAMPLE_RATE
# Timestamp gaps below this are rounding or jitter, and are not padded.
MIN_GAP_SECONDS = 0.1
# One stereo channel is inverted if their difference has this many times the energy of their sum.
INVERSION_ENERGY_RATIO = 10


def resample_frames(frames: Iterable[av.AudioFrame], start_time: float) -> Iterator[Samples]:
    """Yield blocks, with silence where timestamps skip, so that captions align with the video."""
    position_seconds = 0.0
    for _, same_format_frames in groupby(frames, key=get_frame_format):
        resampler = None
        for frame in same_format_frames:
            gap_seconds = 0.0 if frame.time is None else frame.time - start_time - position_seconds
            if gap_seconds >= MIN_GAP_SECONDS:
                yield from flush_resampler(resampler)
                resampler = None
                yield from generate_silence(round(gap_seconds * SAMPLE_RATE))
                position_seconds += gap_seconds
            position_seconds += frame.samples / frame.sample_rate
            resampler = resampler or create_resampler(frame.layout)
            yield from map(mix_channels, resampler.resample(frame))
        yield from flush_resampler(resampler)


def get_frame_format(frame: av.AudioFrame) -> tuple[str, str, int]:
    return frame.format.name, frame.layout.name, frame.sample_rate


def create_resampler(layout: av.AudioLayout) -> av.AudioResampler:
    """FFmpeg mixes only surround sound, in which it favours the dialogue channel.

    For channels without names it would guess a layout, and drop the one it takes for the subwoofer.
    """
    is_surround = layout.nb_channels > 2 and not layout.name.endswith(" channels")
    return av.AudioResampler("s16", "mono" if is_surround else layout, SAMPLE_RATE, BLOCK_SAMPLES)


def flush_resampler(resampler: av.AudioResampler | None) -> Iterator[Samples]:
    if resampler is not None:
        yield from map(mix_channels, resampler.resample(None))


def mix_channels(frame: av.AudioFrame) -> Samples:
    channel_count = frame.layout.nb_channels
    pcm = bytes(frame.planes[0])[: frame.samples * channel_count * PCM_SAMPLE_BYTES]
    channels = np.ascontiguousarray(decode_pcm(pcm).reshape(-1, channel_count).T)
    if channel_count == 2 and is_inverted(*channels):
        channels[1] *= -1
    mixed: Samples = channels.mean(axis=0)
    return mixed


def is_inverted(left: Samples, right: Samples) -> bool:
    """Return whether the channels cancel, as with a balanced microphone on a stereo jack."""
    difference_energy, sum_energy = np.square(left - right).sum(), np.square(left + right).sum()
    return bool(difference_energy > INVERSION_ENERGY_RATIO * sum_energy)


def generate_silence(sample_count: int) -> Iterator[Samples]:
    for start_sample in range(0, sample_count, BLOCK_SAMPLES):
        yield np.zeros(min(BLOCK_SAMPLES, sample_count - start_sample), np.float32)
