"""The text of a clip that is still being spoken."""

import re
from collections.abc import Sequence

from sayline.speech.audio import SAMPLE_RATE, Samples
from sayline.speech.clip_recognizer import ClipRecognizer, DraftRecognizer, DraftWord
from sayline.speech.recognition import SampleReader, prepare_samples
from sayline.speech.segmenter import PADDING_SAMPLES, Clip

DECODE_INTERVAL_SAMPLES = int(0.33 * SAMPLE_RATE)
FIRST_WORD_INTERVAL_SAMPLES = int(0.25 * SAMPLE_RATE)
PAUSE_SAMPLES = int(0.15 * SAMPLE_RATE)
MIN_FREEZE_SAMPLES = 3 * SAMPLE_RATE
MAX_WINDOW_SAMPLES = 6 * SAMPLE_RATE
CUT_MARGIN_SAMPLES = SAMPLE_RATE
STABLE_WORD_PROBABILITY = 0.8
# Without a limit, a word that changes in every decode would hold back all the words after it.
MAX_HIDDEN_WORD_COUNT = 4
# Chinese and Japanese have no spaces, so each of their characters counts as a word.
WORD_PATTERN = re.compile(r"\s*(?:[\u3040-\u9fff]|[^\s\u3040-\u9fff]+)")


class StatelessDraftRecognizer:
    """Gives partials from a model that cannot continue a draft."""

    def __init__(self, recognizer: ClipRecognizer) -> None:
        self._recognizer = recognizer

    def revise_draft(
        self, clip: Samples, draft: Sequence[DraftWord], fixed_count: int
    ) -> list[DraftWord]:
        recognition = self._recognizer.recognize_clip(clip)
        return [DraftWord(text) for text in WORD_PATTERN.findall(f" {recognition.text}")]


class PartialDecoder:
    """Shows the words that two decodes agree on or that are probable, and every word at a pause.

    Only a window at the end of the clip is decoded. The text before it is frozen, which keeps
    the cost of a decode constant.
    """

    def __init__(self, recognizer: DraftRecognizer, read_samples: SampleReader) -> None:
        self._recognizer = recognizer
        self._read_samples = read_samples
        self._frozen_words: list[DraftWord] = []
        self._window_start = 0
        self._draft: list[DraftWord] = []
        self._agreed_count = 0
        self._decoded_sample = 0
        self._shown_words: list[DraftWord] = []

    @property
    def text(self) -> str:
        return "".join(word.text for word in self._shown_words).strip()

    def update_text(self, clip: Clip, speech_end_sample: int) -> None:
        """Decode the open `clip` if enough new speech has arrived."""
        if self._decoded_sample >= speech_end_sample + PAUSE_SAMPLES:
            return
        is_pause = clip.end_sample >= speech_end_sample + PAUSE_SAMPLES
        previous_sample = max(self._decoded_sample, clip.start_sample + PADDING_SAMPLES)
        interval = DECODE_INTERVAL_SAMPLES if self._shown_words else FIRST_WORD_INTERVAL_SAMPLES
        if not is_pause and clip.end_sample < previous_sample + interval:
            return
        self._decoded_sample = clip.end_sample
        window = clip.crop_range(self._window_start, clip.end_sample)
        if window.sample_count > MAX_WINDOW_SAMPLES and not is_pause:
            window = self._freeze_head(window)
        self._decode_window(window, is_pause)
        words = self._frozen_words + self._draft[: self._agreed_count]
        if len(words) >= len(self._shown_words):
            self._shown_words = words
        if is_pause and window.sample_count >= MIN_FREEZE_SAMPLES:
            self._freeze_words(self._draft, window.end_sample - PAUSE_SAMPLES)

    def _decode_window(self, window: Clip, is_pause: bool) -> None:
        samples = prepare_samples(window, self._read_samples)
        words = self._recognizer.revise_draft(samples, self._draft, self._agreed_count)
        self._agreed_count = len(words) if is_pause else _count_stable_words(self._draft, words)
        self._draft = words

    def _freeze_head(self, window: Clip) -> Clip:
        """Freeze the text before the best pause in `window`, and return the rest of `window`."""
        cut_sample = window.find_pause(
            window.start_sample + MIN_FREEZE_SAMPLES, window.end_sample - CUT_MARGIN_SAMPLES
        )
        samples = prepare_samples(
            window.crop_range(window.start_sample, cut_sample), self._read_samples
        )
        self._freeze_words(self._recognizer.revise_draft(samples, self._draft, 0), cut_sample)
        return window.crop_range(cut_sample, window.end_sample)

    def _freeze_words(self, words: list[DraftWord], end_sample: int) -> None:
        self._frozen_words += words
        self._window_start = end_sample
        self._draft, self._agreed_count = [], 0


def _count_stable_words(previous: Sequence[DraftWord], current: Sequence[DraftWord]) -> int:
    """Count the leading words that both decodes have, or that are complete and probable."""
    for index in range(max(0, len(current) - MAX_HIDDEN_WORD_COUNT), len(current)):
        word, is_last = current[index], index == len(current) - 1
        is_agreed = index < len(previous) and _is_same_word(previous[index], word)
        is_probable = not is_last and word.probability >= STABLE_WORD_PROBABILITY
        if not (is_agreed or is_probable):
            return index
    return len(current)


def _is_same_word(first: DraftWord, second: DraftWord) -> bool:
    """Compare without case and punctuation, which change as the sentence goes on."""
    return re.sub(r"\W", "", first.text).lower() == re.sub(r"\W", "", second.text).lower()
