"""Download filenames made from transcript titles."""

import re
import unicodedata
from urllib.parse import quote

from anyascii import anyascii

# File systems allow 255 bytes; the rest is for a duplicate counter and the extension.
MAX_STEM_BYTES = 200
RESERVED_CHARACTERS = frozenset('<>:"/\\|?*')
WINDOWS_DEVICE_NAME = re.compile(r"(con|prn|aux|nul|com\d|lpt\d)(\.|$)", re.IGNORECASE)


def create_filename(title: str, extension: str) -> str:
    """Return a name that is valid on Windows, macOS, Linux, Android and iOS."""
    stem = "".join(
        " " if character in RESERVED_CHARACTERS or is_control(character) else character
        for character in title
    )
    stem = " ".join(stem.split()).encode()[:MAX_STEM_BYTES].decode(errors="ignore").strip(". ")
    if WINDOWS_DEVICE_NAME.match(stem):
        stem = f"_{stem}"
    return f"{stem or 'Transcript'}.{extension}"


def is_control(character: str) -> bool:
    return unicodedata.category(character) in {"Cc", "Cf"}


def format_content_disposition(filename: str) -> str:
    """Return an attachment header with the UTF-8 name and an ASCII fallback (RFC 6266)."""
    ascii_name = re.sub(r"[^\w .()-]", "_", anyascii(filename))
    return f"attachment; filename=\"{ascii_name}\"; filename*=UTF-8''{quote(filename, safe='')}"
