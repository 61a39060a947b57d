"""Media files: storage layout, decoding, playback copies and their routes."""
