"""Per-user caption style, voice, quick phrases, attention words and vocabulary."""
