"""Moonshine's token table."""

from collections.abc import Iterable
from io import BytesIO
from pathlib import Path

START_TOKEN = 1
END_TOKEN = 2
TEXT_TOKENS = range(3, 32_000)
WORD_MARKER = "▁".encode()


def read_token_table(path: Path) -> list[bytes]:
    """Return the UTF-8 bytes of each token; control tokens are empty."""
    reader = BytesIO(path.read_bytes())
    pieces: list[bytes] = []
    while prefix := reader.read(1):
        # A length of 128 or more takes two bytes, with the low seven bits first.
        length = prefix[0] if prefix[0] < 128 else prefix[0] - 128 + reader.read(1)[0] * 128
        piece = reader.read(length).replace(WORD_MARKER, b" ")
        pieces.append(piece if len(pieces) in TEXT_TOKENS else b"")
    return pieces


def decode_tokens(token_table: list[bytes], tokens: Iterable[int]) -> str:
    # One character can span several tokens, so the bytes are joined first.
    text = b"".join(token_table[token] for token in tokens).decode(errors="ignore")
    return " ".join(text.split())
