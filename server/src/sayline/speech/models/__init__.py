"""Optional recognition models: larger English ones and other languages."""
