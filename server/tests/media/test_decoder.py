import io

import numpy as np
import pytest

from sayline.jobs.failures import FailureCause, JobFailedError
from sayline.media import decoder, decoder_process
from sayline.speech.audio import SAMPLE_RATE, decode_pcm
from tests.support.media_files import (
    FORMATS,
    drop_packets,
    encode_channels,
    encode_media,
    encode_tracks,
    make_tone,
)


@pytest.fixture
def decode(tmp_path):
    def decode_bytes(data):
        source, output = tmp_path / "original", io.BytesIO()
        source.write_bytes(data)
        media_type = decoder.decode_file(source, output, lambda _: None)
        return media_type, decode_pcm(output.getvalue())

    return decode_bytes


def approximate_seconds(seconds):
    return pytest.approx(seconds * SAMPLE_RATE, abs=0.15 * SAMPLE_RATE)


def find_frequencies(samples):
    """Return the frequencies, in Hz, of the audible tones in the middle of two seconds."""
    amplitudes = np.abs(np.fft.rfft(samples[8000 : 8000 + SAMPLE_RATE])) * 2 / SAMPLE_RATE
    return np.flatnonzero(amplitudes > 0.01).tolist()


def get_failure_cause(function, *arguments):
    with pytest.raises(JobFailedError) as raised:
        function(*arguments)
    return raised.value.cause


@pytest.mark.parametrize("extension", FORMATS)
def test_each_format_decodes_to_the_encoded_tone(decode, extension):
    media_type, samples = decode(encode_media(extension))

    assert media_type == FORMATS[extension][-1]
    assert len(samples) == approximate_seconds(2)
    assert find_frequencies(samples) == [440]


@pytest.mark.parametrize(("rate", "layout"), [(8000, "mono"), (16000, "mono"), (96000, "5.1")])
def test_any_rate_and_layout_is_converted(decode, rate, layout):
    _, samples = decode(encode_media("wav", rate=rate, layout=layout))

    assert len(samples) == approximate_seconds(2)


@pytest.mark.parametrize("right_gain", [0, -1, -0.95])
def test_a_silent_or_inverted_channel_does_not_cancel_the_other(decode, right_gain):
    _, samples = decode(encode_channels(make_tone(440), right_gain * make_tone(440)))

    assert find_frequencies(samples) == [440]


@pytest.mark.parametrize("channel_count", [2, 3, 6, 9, 18])
def test_every_channel_of_a_multitrack_recorder_is_kept(decode, channel_count):
    frequencies = [300 + 100 * index for index in range(channel_count)]

    _, samples = decode(encode_channels(*map(make_tone, frequencies)))

    assert find_frequencies(samples) == frequencies


def test_a_call_with_a_track_for_each_side_keeps_both_sides(decode):
    _, samples = decode(encode_tracks((make_tone(440), "und"), (make_tone(660, seconds=3), "und")))

    assert find_frequencies(samples) == [440, 660]
    assert len(samples) == approximate_seconds(3)


def test_a_track_in_another_language_is_left_out(decode):
    _, samples = decode(encode_tracks((make_tone(440), "eng"), (make_tone(660), "fra")))

    assert find_frequencies(samples) == [440]


def test_a_file_that_ffmpeg_can_only_partly_read_is_unsupported(decode):
    chained_streams = encode_media("ogg") + encode_media("ogg", layout="mono")

    assert get_failure_cause(decode, chained_streams) is FailureCause.UNSUPPORTED_FORMAT


def test_a_change_of_format_in_mid_file_keeps_both_parts(decode):
    data = encode_media("aac") + encode_media("aac", rate=22050, layout="mono")

    assert len(decode(data)[1]) == approximate_seconds(4)


def test_joined_mp3_files_keep_both_parts(decode):
    assert len(decode(encode_media("mp3") * 2)[1]) == approximate_seconds(4)


@pytest.mark.parametrize("extension", ["mp3", "aac", "wav", "flac", "webm"])
def test_a_truncated_file_decodes_up_to_the_cut(decode, extension):
    data = encode_media(extension, seconds=10)

    _, samples = decode(data[: len(data) * 3 // 4 + 1])

    assert 5 * SAMPLE_RATE < len(samples) < 10 * SAMPLE_RATE


def test_audio_after_a_corrupt_section_is_kept(decode):
    data = bytearray(encode_media("mp3", seconds=10))
    data[20_000:20_400] = b"\xff" * 400

    assert len(decode(bytes(data))[1]) > 9.5 * SAMPLE_RATE


@pytest.mark.parametrize("extension", ["mp4", "webm"])
def test_audio_that_starts_after_the_video_is_padded(decode, extension):
    _, samples = decode(encode_media(extension, audio_start_seconds=3))

    assert np.flatnonzero(np.abs(samples) > 0.1)[0] == approximate_seconds(3)


def test_a_dropout_in_mid_file_becomes_silence_at_its_time(decode):
    data = drop_packets(encode_media("webm", seconds=5), start_seconds=1.5, end_seconds=3.5)

    _, samples = decode(data)

    silent_indexes = np.flatnonzero(np.convolve(np.abs(samples), np.ones(100), "same") == 0)
    assert silent_indexes[-1] == approximate_seconds(3.5)
    assert len(samples) == approximate_seconds(5)


def test_tags_that_are_not_utf8_are_ignored(decode):
    data = encode_media("wav").replace(b"Lavf", b"\xe9\xff\xfe\xe9")

    assert decode(data)[0] == "audio/wav"


def test_a_concat_script_cannot_read_another_file(decode, tmp_path, monkeypatch):
    (tmp_path / "other.wav").write_bytes(encode_media("wav"))
    monkeypatch.chdir(tmp_path)

    cause = get_failure_cause(decode, b"ffconcat version 1.0\nfile other.wav\n")

    assert cause is FailureCause.UNSUPPORTED_FORMAT


def test_the_duration_limit_applies_to_decoded_samples(decode, monkeypatch):
    monkeypatch.setattr(decoder, "MAX_DURATION_SAMPLES", SAMPLE_RATE)
    without_duration = encode_media("webm", muxer_options={"live": "1"})

    assert get_failure_cause(decode, without_duration) is FailureCause.TOO_LONG


def test_the_decoder_process_stops_at_its_timeout(tmp_path, monkeypatch):
    monkeypatch.setattr(decoder_process, "TIMEOUT_SECONDS", 1e-6)
    source = tmp_path / "original"
    source.write_bytes(encode_media("mp3"))

    cause = get_failure_cause(decoder_process.run_decoder, source, tmp_path / "pcm", print)

    assert cause is FailureCause.DECODE_LIMIT_EXCEEDED
