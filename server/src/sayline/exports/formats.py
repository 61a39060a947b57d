"""Renders a transcript as TXT, SRT or WebVTT, and several as a zip archive."""

import html
import io
import re
import zipfile
from collections.abc import Iterable
from enum import StrEnum
from pathlib import PurePosixPath

import pysubs2

from sayline.exports.cues import create_cues
from sayline.exports.passages import format_time, list_passages, normalize_text
from sayline.transcripts.filenames import create_filename
from sayline.transcripts.schemas import Transcript


class ExportFormat(StrEnum):
    TXT = "txt"
    SRT = "srt"
    VTT = "vtt"


MEDIA_TYPES = {
    ExportFormat.TXT: "text/plain",
    ExportFormat.SRT: "application/x-subrip",
    ExportFormat.VTT: "text/vtt",
}

# SRT has no escape syntax, and players read <b>, \N and --> in a cue as markup.
# An invisible word joiner at these positions makes them plain text.
SRT_MARKUP_POSITION = re.compile(r"(?<=[<\\])|(?<=--)(?=>)")
BACKSLASH_POSITION = re.compile(r"(?<=\\)")
WORD_JOINER = "\N{WORD JOINER}"
# Players built on FFmpeg hide all SRT text between ASCII braces.
FULLWIDTH_BRACES = str.maketrans(
    "{}", "\N{FULLWIDTH LEFT CURLY BRACKET}\N{FULLWIDTH RIGHT CURLY BRACKET}"
)


def render_transcript(transcript: Transcript, export_format: ExportFormat) -> str:
    if export_format is ExportFormat.TXT:
        return render_text(transcript)
    escape_line = escape_srt_line if export_format is ExportFormat.SRT else escape_vtt_line
    subtitles = pysubs2.SSAFile()
    subtitles.events = [
        pysubs2.SSAEvent(cue.start_ms, cue.end_ms, r"\N".join(map(escape_line, cue.lines)))
        for cue in create_cues(list_passages(transcript))
    ]
    return subtitles.to_string(export_format, keep_ssa_tags=True)


def escape_srt_line(line: str) -> str:
    return SRT_MARKUP_POSITION.sub(WORD_JOINER, line).translate(FULLWIDTH_BRACES)


def escape_vtt_line(line: str) -> str:
    # pysubs2 converts \N, \n and \h to whitespace in every format.
    return BACKSLASH_POSITION.sub(WORD_JOINER, html.escape(line, quote=False))


def render_text(transcript: Transcript) -> str:
    paragraphs = [normalize_text(transcript.title)]
    paragraphs += (
        f"[{format_time(passage.start_ms)}] {passage.label}: {passage.text}"
        if passage.label
        else passage.text
        for passage in list_passages(transcript)
    )
    return "\n\n".join(paragraphs) + "\n"


def create_archive(transcripts: Iterable[Transcript], export_format: ExportFormat) -> bytes:
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w", zipfile.ZIP_DEFLATED) as archive:
        for transcript in transcripts:
            filename = create_filename(transcript.title, export_format)
            archive.writestr(
                create_unique_filename(filename, archive.namelist()),
                render_transcript(transcript, export_format),
            )
    return buffer.getvalue()


def create_unique_filename(filename: str, existing_names: Iterable[str]) -> str:
    """Append " (2)", " (3)" and so on. Case is ignored, as it is on Windows and macOS."""
    folded_names = {name.casefold() for name in existing_names}
    path = PurePosixPath(filename)
    number = 1
    while filename.casefold() in folded_names:
        number += 1
        filename = f"{path.stem} ({number}){path.suffix}"
    return filename
