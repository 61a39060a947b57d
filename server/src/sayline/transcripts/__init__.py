"""Transcripts with their segments and speakers: storage, search and editing."""
