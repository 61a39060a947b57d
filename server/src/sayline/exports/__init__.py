"""Transcript downloads as plain text, SRT and WebVTT."""
