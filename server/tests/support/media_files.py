"""Media files that tests encode themselves."""

import io
import wave

import av
import numpy as np

TONE_RATE = 48_000
FRAMES_PER_SECOND = 5

# Muxer, audio codec, video codec and expected media type, by extension.
FORMATS = {
    "mp3": ("mp3", "libmp3lame", None, "audio/mpeg"),
    "m4a": ("ipod", "aac", None, "audio/mp4"),
    "wav": ("wav", "pcm_s16le", None, "audio/wav"),
    "aac": ("adts", "aac", None, "audio/aac"),
    "ogg": ("ogg", "libopus", None, "audio/ogg"),
    "flac": ("flac", "flac", None, "audio/flac"),
    "mp4": ("mp4", "aac", "mpeg4", "video/mp4"),
    "mov": ("mov", "aac", "mpeg4", "video/quicktime"),
    "webm": ("webm", "libopus", "libvpx", "video/webm"),
}


def make_tone(frequency_hz, seconds=2, rate=TONE_RATE, amplitude=0.3):
    return amplitude * np.sin(2 * np.pi * frequency_hz * np.arange(seconds * rate) / rate)


def encode_samples(stream, samples, start_seconds=0):
    frame = av.AudioFrame.from_ndarray(samples[np.newaxis].astype("f4"), "flt", "mono")
    frame.sample_rate = stream.codec_context.sample_rate
    frame.pts = start_seconds * frame.sample_rate
    return stream.encode(frame) + stream.encode(None)


def encode_media(
    extension,
    seconds=2,
    *,
    rate=TONE_RATE,
    layout="stereo",
    amplitude=0.3,
    audio_start_seconds=0,
    has_audio=True,
    muxer_options=None,
):
    """Return a file that holds a 440 Hz tone, with black video in the video formats."""
    muxer, audio_codec, video_codec, _ = FORMATS[extension]
    file = io.BytesIO()
    with av.open(file, "w", format=muxer, options=muxer_options) as container:
        if video_codec:
            video = container.add_stream(video_codec, FRAMES_PER_SECOND, width=64, height=48)
        if has_audio:
            audio = container.add_stream(audio_codec, rate, layout=layout)
            tone = make_tone(440, seconds, rate, amplitude)
            container.mux(encode_samples(audio, tone, audio_start_seconds))
        if video_codec:
            for index in range(seconds * FRAMES_PER_SECOND):
                picture = av.VideoFrame.from_ndarray(np.zeros((48, 64, 3), np.uint8))
                picture.pts = index
                container.mux(video.encode(picture))
            container.mux(video.encode(None))
    return file.getvalue()


def encode_channels(*channels):
    """Return a WAV file without a channel layout, as multitrack recorders write it."""
    file = io.BytesIO()
    with wave.open(file, "wb") as writer:
        writer.setparams((len(channels), 2, TONE_RATE, 0, "NONE", ""))
        writer.writeframes((np.column_stack(channels) * 32767).astype("<i2").tobytes())
    return file.getvalue()


def encode_tracks(*tracks):
    """Return an MP4 file with an audio track for each `(samples, language)` pair."""
    file = io.BytesIO()
    with av.open(file, "w", format="mp4") as container:
        streams = [container.add_stream("aac", TONE_RATE, layout="mono") for _ in tracks]
        for stream, (_, language) in zip(streams, tracks, strict=True):
            stream.metadata["language"] = language
        for stream, (samples, _) in zip(streams, tracks, strict=True):
            container.mux(encode_samples(stream, samples))
    return file.getvalue()


def drop_packets(data, start_seconds, end_seconds):
    """Return the audio of a WebM file without the packets between two times."""
    file = io.BytesIO()
    with av.open(io.BytesIO(data)) as source, av.open(file, "w", format="webm") as output:
        stream = output.add_stream_from_template(source.streams.audio[0])
        for packet in source.demux(audio=0):
            if packet.size and not start_seconds <= packet.pts * packet.time_base < end_seconds:
                packet.stream = stream
                output.mux(packet)
    return file.getvalue()


def decode_samples(data, seek_seconds=0):
    """Return the first channel of a media file from `seek_seconds` on."""
    with av.open(io.BytesIO(data)) as container:
        if seek_seconds:
            container.seek(seek_seconds * av.time_base)
        return np.concatenate([frame.to_ndarray()[0] for frame in container.decode(audio=0)])
