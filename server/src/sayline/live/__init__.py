"""Live captions: the WebSocket, backfill, coverage and the end of a session."""
