"""Streaming decode of an untrusted media file to 16 kHz mono PCM.

`decoder_process` runs this module's function in a process with time and memory limits.
"""

from collections.abc import Callable, Iterator
from itertools import groupby
from pathlib import Path
from typing import BinaryIO

import av
from av.container import InputContainer
from av.stream import Disposition

from sayline.jobs.failures import FailureCause, JobFailedError
from sayline.media.limits import MAX_DURATION_SAMPLES
from sayline.speech.audio import PCM_SAMPLE_BYTES, SAMPLE_RATE

# Audio and video media types by FFmpeg demuxer.
MEDIA_TYPES = {
    "mp3": ("audio/mpeg", "audio/mpeg"),
    "wav": ("audio/wav", "audio/wav"),
    "aac": ("audio/aac", "audio/aac"),
    "flac": ("audio/flac", "audio/flac"),
    "ogg": ("audio/ogg", "video/ogg"),
    "mov": ("audio/mp4", "video/mp4"),
    "matroska": ("audio/webm", "video/webm"),
}

# Without these, a playlist or concat script makes FFmpeg open other files and URLs.
CONTAINER_OPTIONS = {"format_whitelist": ",".join(MEDIA_TYPES), "protocol_whitelist": "none"}

# Timestamp gaps below this are rounding or jitter, and are not padded.
MIN_GAP_SECONDS = 0.1


def decode_file(source: Path, output: BinaryIO, on_progress: Callable[[float], None]) -> str:
    """Write the audio track of `source` to `output` and return the container's media type."""
    size_bytes = source.stat().st_size
    with source.open("rb") as file, open_container(file) as container:
        stream = container.streams.best("audio")
        if not isinstance(stream, av.AudioStream):
            raise JobFailedError(FailureCause.NO_AUDIO_TRACK)
        sample_count = 0
        for pcm in resample_frames(decode_frames(container, stream), get_start_time(container)):
            sample_count += len(pcm) // PCM_SAMPLE_BYTES
            if sample_count > MAX_DURATION_SAMPLES:
                raise JobFailedError(FailureCause.TOO_LONG)
            output.write(pcm)
            on_progress(file.tell() / size_bytes)
        if sample_count == 0:
            raise JobFailedError(FailureCause.DAMAGED_FILE)
        return get_media_type(container)


def open_container(file: BinaryIO) -> InputContainer:
    try:
        return av.open(file, "r", container_options=CONTAINER_OPTIONS)
    except av.FFmpegError as error:
        file.seek(0)
        cause = (
            FailureCause.DAMAGED_FILE
            if has_media_signature(file.read(8))
            else FailureCause.UNSUPPORTED_FORMAT
        )
        raise JobFailedError(cause) from error


def has_media_signature(header: bytes) -> bool:
    signatures = (b"ID3", b"RIFF", b"OggS", b"fLaC", b"\x1a\x45\xdf\xa3")
    return header.startswith(signatures) or header[4:] == b"ftyp"


def get_media_type(container: InputContainer) -> str:
    audio_type, video_type = MEDIA_TYPES[container.format.name.split(",")[0]]
    has_video = any(
        Disposition.attached_pic not in stream.disposition for stream in container.streams.video
    )
    if not has_video:
        return audio_type
    is_quicktime = container.metadata.get("major_brand", "").strip() == "qt"
    return "video/quicktime" if is_quicktime else video_type


def get_start_time(container: InputContainer) -> float:
    """Return the timestamp, in seconds, that players show as 0:00."""
    return (container.start_time or 0) / av.time_base


def decode_frames(container: InputContainer, stream: av.AudioStream) -> Iterator[av.AudioFrame]:
    """Yield every frame that decodes: players also skip corrupt packets and a truncated end."""
    if stream.codec_context is None:
        raise JobFailedError(FailureCause.UNSUPPORTED_FORMAT)
    try:
        for packet in container.demux(stream):
            try:
                yield from stream.decode(packet)
            except av.FFmpegError:
                continue
    except (av.EOFError, av.InvalidDataError):
        return


def resample_frames(frames: Iterator[av.AudioFrame], start_time: float) -> Iterator[bytes]:
    """Yield PCM, with silence where timestamps skip, so that captions align with the video."""
    position_seconds = 0.0
    for _, same_format_frames in groupby(frames, key=get_frame_format):
        resampler = av.AudioResampler("s16", "mono", SAMPLE_RATE)
        for frame in same_format_frames:
            gap_seconds = 0.0 if frame.time is None else frame.time - start_time - position_seconds
            if gap_seconds >= MIN_GAP_SECONDS:
                yield from generate_silence(round(gap_seconds * SAMPLE_RATE))
                position_seconds += gap_seconds
            position_seconds += frame.samples / frame.sample_rate
            yield from map(get_frame_pcm, resampler.resample(frame))
        yield from map(get_frame_pcm, resampler.resample(None))


def get_frame_format(frame: av.AudioFrame) -> tuple[str, str, int]:
    return frame.format.name, frame.layout.name, frame.sample_rate


def get_frame_pcm(frame: av.AudioFrame) -> bytes:
    return bytes(frame.planes[0])[: frame.samples * PCM_SAMPLE_BYTES]


def generate_silence(sample_count: int) -> Iterator[bytes]:
    for start_sample in range(0, sample_count, SAMPLE_RATE):
        yield bytes(min(SAMPLE_RATE, sample_count - start_sample) * PCM_SAMPLE_BYTES)
