"""Development and test tooling. The server does not import it."""
