"""Resumable uploads by byte range."""
