import io
import unicodedata
import zipfile
from dataclasses import dataclass
from urllib.parse import unquote

import av
import pytest
from sqlalchemy.dialects.postgresql import Range

from sayline.transcripts.models import Segment
from tests.support.transcripts import build_save, build_segments, build_typed_line

each_subtitle_format = pytest.mark.parametrize("export_format", ["srt", "vtt"])
SENTENCE = "The committee will review the quarterly figures before the end of next week."


@dataclass
class DecodedCue:
    duration_seconds: float
    lines: list[str]


def export_transcript(client, transcript_id, export_format):
    return client.get(f"/transcripts/{transcript_id}/export", params={"fmt": export_format})


def decode_cues(content):
    """Return the text that FFmpeg displays, without word joiners and fullwidth forms."""
    with av.open(io.BytesIO(content)) as container:
        return [
            DecodedCue(
                float(packet.duration * packet.time_base),
                unicodedata.normalize("NFKC", subtitle.dialogue.decode())
                .replace("\N{WORD JOINER}", "")
                .splitlines(),
            )
            for packet in container.demux(subtitles=0)
            for subtitle in packet.decode()
        ]


def decode_words(content):
    return [word for cue in decode_cues(content) for line in cue.lines for word in line.split()]


@pytest.fixture
def merged_transcript_id(insert_transcript):
    text = " ".join([SENTENCE] * 10)
    return insert_transcript([Segment(speaker_key="A", start_ms=0, end_ms=95_000, text=text)])


@each_subtitle_format
def test_ffmpeg_reads_every_word_of_ten_merged_segments(
    client, merged_transcript_id, export_format
):
    content = export_transcript(client, merged_transcript_id, export_format).content

    assert decode_words(content) == ["Speaker", "1:", *SENTENCE.split() * 10]


@each_subtitle_format
def test_ten_merged_segments_follow_broadcast_rules(client, merged_transcript_id, export_format):
    cues = decode_cues(export_transcript(client, merged_transcript_id, export_format).content)

    assert max(cue.duration_seconds for cue in cues) <= 7
    assert max(len(cue.lines) for cue in cues) == 2
    assert max(len(line) for cue in cues for line in cue.lines) <= 42


@each_subtitle_format
@pytest.mark.parametrize(
    "text",
    [
        "first\n\n\nsecond\r\n\r\nthird",
        "00:00:01,000 --> 00:00:02,000",
        "<b>bold</b> and <font color=red> and < 5 mg",
        "{braces} and {y:i} and {unclosed",
        r"C:\new\home and \N",
        "Tom &amp; Jerry & co",
        "👍🏽 café 明天开会",
        "42",
    ],
)
def test_text_stays_text(client, insert_transcript, export_format, text):
    transcript_id = insert_transcript(build_segments("Start", text, "End"))

    content = export_transcript(client, transcript_id, export_format).content

    assert decode_words(content) == ["Speaker", "1:", "Start", *text.split(), "End"]


@each_subtitle_format
def test_typed_line_gets_a_display_time(client, insert_transcript, export_format):
    transcript_id = insert_transcript([build_typed_line("Thank you", 5000)])

    cues = decode_cues(export_transcript(client, transcript_id, export_format).content)

    assert cues == [DecodedCue(1.0, ["Me: Thank you"])]


@pytest.mark.parametrize("export_format", ["txt", "srt", "vtt"])
def test_renamed_speaker_is_exported_with_the_new_label(client, insert_transcript, export_format):
    transcript_id = insert_transcript(build_segments("Welcome"))
    url = f"/transcripts/{transcript_id}"
    client.put(
        url, json=build_save(client.get(url).json(), speakers=[{"key": "A", "label": "Host"}])
    )

    assert "Host: Welcome" in export_transcript(client, transcript_id, export_format).text


@pytest.mark.parametrize("export_format", ["txt", "srt", "vtt"])
def test_gap_is_marked_with_its_times(client, insert_transcript, export_format):
    transcript_id = insert_transcript(
        build_segments("Hello"), covered_ranges=[Range(0, 16_000 * 70)], end_sample=16_000 * 3700
    )

    text = export_transcript(client, transcript_id, export_format).text

    assert "[No captions from 01:10 to 1:01:40]" in text


def test_gap_shorter_than_a_word_is_not_marked(client, insert_transcript):
    transcript_id = insert_transcript(covered_ranges=[Range(0, 16_000)], end_sample=16_160)

    assert export_transcript(client, transcript_id, "txt").text == "Team meeting\n"


def test_text_export_has_the_title_times_and_labels(client, insert_transcript):
    transcript_id = insert_transcript(build_segments("Hello.", " ", "Hi <b>", speaker_keys="AAB"))

    assert export_transcript(client, transcript_id, "txt").text == (
        "Team meeting\n\n[00:00] Speaker 1: Hello.\n\n[00:04] Speaker 2: Hi <b>\n"
    )


@pytest.mark.parametrize(
    ("title", "filename"),
    [
        ('The "Q3" plan: a/b\\c', "The Q3 plan a b c.srt"),
        ("../../etc/passwd", "etc passwd.srt"),
        ("line\r\nX-Header: 1", "line X-Header 1.srt"),
        ("会议记录", "会议记录.srt"),
        ("会" * 120, "会" * 66 + ".srt"),
        ("???", "Transcript.srt"),
        ("NUL", "_NUL.srt"),
    ],
)
def test_filename_is_safe(client, insert_transcript, title, filename):
    response = export_transcript(client, insert_transcript(title=title), "srt")

    _, ascii_name, utf8_name = response.headers["content-disposition"].split("; ")
    assert ascii_name.isascii()
    assert ascii_name.count('"') == 2
    assert unquote(utf8_name) == f"filename*=UTF-8''{filename}"


def test_archive_holds_each_export_under_a_unique_name(client, insert_transcript):
    ids = [insert_transcript(build_segments(text), title=text) for text in ["Call", "call", "Talk"]]

    response = client.get("/exports", params={"id": ids, "fmt": "vtt"})

    with zipfile.ZipFile(io.BytesIO(response.content)) as archive:
        assert {name: archive.read(name) for name in archive.namelist()} == {
            "Call.vtt": export_transcript(client, ids[0], "vtt").content,
            "call (2).vtt": export_transcript(client, ids[1], "vtt").content,
            "Talk.vtt": export_transcript(client, ids[2], "vtt").content,
        }
