"""Speaker diarization of files and live audio, on the GE2E speaker encoder."""
