"""Limits that apply to both uploaded files and live sessions."""

from sayline.speech.audio import SAMPLE_RATE

MAX_DURATION_SAMPLES = 4 * 60 * 60 * SAMPLE_RATE
