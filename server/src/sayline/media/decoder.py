"""Streaming decode of an untrusted media file to 16 kHz mono PCM.

`decoder_process` runs this module's function in a process with time and memory limits.
"""

import os
from collections.abc import Callable, Iterator
from pathlib import Path
from typing import BinaryIO

import av
import numpy as np
from av.container import InputContainer
from av.stream import Disposition

from sayline.jobs.failures import FailureCause, JobFailedError
from sayline.media.limits import MAX_DURATION_SAMPLES
from sayline.media.resampling import resample_frames
from sayline.speech.audio import PCM_SAMPLE_BYTES, Samples, decode_pcm, encode_pcm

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


def decode_file(source: Path, output: BinaryIO, on_progress: Callable[[float], None]) -> str:
    """Write the audio of `source` to `output`, which is also read, and return the media type."""
    with source.open("rb") as file, open_container(file) as container:
        media_type = get_media_type(container)
        stream_indexes = [stream.index for stream in select_audio_streams(container)]

    for done_count, stream_index in enumerate(stream_indexes):
        output.seek(0)
        for samples, read_fraction in decode_stream(source, stream_index):
            add_samples(output, samples / np.float32(len(stream_indexes)))
            if output.tell() > MAX_DURATION_SAMPLES * PCM_SAMPLE_BYTES:
                raise JobFailedError(FailureCause.TOO_LONG)
            on_progress((done_count + read_fraction) / len(stream_indexes))
    if output.seek(0, os.SEEK_END) == 0:
        raise JobFailedError(FailureCause.DAMAGED_FILE)
    return media_type


def select_audio_streams(container: InputContainer) -> list[av.AudioStream]:
    """Return the main track and those recorded with it, such as the other side of a call.

    A track with another codec or language is an alternative to the main one.
    """
    main_stream = container.streams.best("audio")
    if not isinstance(main_stream, av.AudioStream):
        raise JobFailedError(FailureCause.NO_AUDIO_TRACK)
    if main_stream.codec_context is None:
        raise JobFailedError(FailureCause.UNSUPPORTED_FORMAT)
    return [
        stream
        for stream in container.streams.audio
        if stream.codec_context is not None
        and stream.codec_context.name == main_stream.codec_context.name
        and stream.language == main_stream.language
    ]


def decode_stream(source: Path, stream_index: int) -> Iterator[tuple[Samples, float]]:
    """Yield blocks of one track, each with the fraction of `source` that has been read."""
    size_bytes = source.stat().st_size
    with source.open("rb") as file, open_container(file) as container:
        frames = decode_frames(container, stream_index)
        for samples in resample_frames(frames, get_start_time(container)):
            yield samples, file.tell() / size_bytes


def add_samples(output: BinaryIO, samples: Samples) -> None:
    """Add `samples` to the PCM at the position of `output`, extending it as needed."""
    position = output.tell()
    stored = decode_pcm(output.read(len(samples) * PCM_SAMPLE_BYTES))
    output.seek(position)
    output.write(encode_pcm(samples + np.pad(stored, (0, len(samples) - len(stored)))))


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


def decode_frames(container: InputContainer, stream_index: int) -> Iterator[av.AudioFrame]:
    """Yield every frame that decodes: players also skip corrupt packets and a truncated end."""
    stream = container.streams[stream_index]
    assert isinstance(stream, av.AudioStream)
    try:
        for packet in container.demux(stream):
            try:
                yield from stream.decode(packet)
            except av.FFmpegError:
                continue
    except (av.EOFError, av.InvalidDataError):
        return
    except av.PatchWelcomeError as error:
        raise JobFailedError(FailureCause.UNSUPPORTED_FORMAT) from error
