"""Speech recognition, diarization and synthesis. Imports no HTTP or database code."""
