"""PCM that carries its sample offset."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field

from sayline.live.errors import InvalidAudioError
from sayline.speech.audio import PCM_SAMPLE_BYTES, SAMPLE_RATE

OFFSET_BYTES = 4
MAX_PCM_BYTES = 30 * SAMPLE_RATE * PCM_SAMPLE_BYTES


@dataclass(frozen=True)
class AudioFrame:
    start_sample: int
    pcm: bytes = field(repr=False)

    @property
    def sample_count(self) -> int:
        return len(self.pcm) // PCM_SAMPLE_BYTES

    @property
    def end_sample(self) -> int:
        return self.start_sample + self.sample_count

    @property
    def span(self) -> range:
        return range(self.start_sample, self.end_sample)

    def crop(self, span: range) -> "AudioFrame":
        """Return the part inside `span`, which may be empty."""
        start_index = max(0, span.start - self.start_sample)
        end_index = max(0, span.stop - self.start_sample)
        pcm = self.pcm[start_index * PCM_SAMPLE_BYTES : end_index * PCM_SAMPLE_BYTES]
        return AudioFrame(self.start_sample + start_index, pcm)

    def split(self, max_sample_count: int) -> Iterator["AudioFrame"]:
        for start_sample in self.span[::max_sample_count]:
            yield self.crop(range(start_sample, start_sample + max_sample_count))


def create_frame(start_sample: int, pcm: bytes) -> AudioFrame:
    if not 0 < len(pcm) <= MAX_PCM_BYTES or len(pcm) % PCM_SAMPLE_BYTES:
        raise InvalidAudioError(
            f"PCM must be an even number of bytes from 2 to {MAX_PCM_BYTES}, not {len(pcm)}."
        )
    return AudioFrame(start_sample, pcm)


def parse_frame(data: bytes) -> AudioFrame:
    """Parse a binary WebSocket message: a uint32 little-endian sample offset, then PCM."""
    return create_frame(int.from_bytes(data[:OFFSET_BYTES], "little"), data[OFFSET_BYTES:])


def join_contiguous_frames(frames: Iterable[AudioFrame]) -> list[AudioFrame]:
    joined: list[AudioFrame] = []
    for frame in frames:
        if joined and joined[-1].end_sample == frame.start_sample:
            joined[-1] = AudioFrame(joined[-1].start_sample, joined[-1].pcm + frame.pcm)
        else:
            joined.append(frame)
    return joined
