"""Transcripts with their segments and speakers: storage, search, editing and export."""
