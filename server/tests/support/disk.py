import errno
import os
from contextlib import contextmanager
from unittest.mock import patch


@contextmanager
def simulate_full_disk():
    """Fail media writes the way a file system with delayed allocation does."""
    with patch("os.fsync", side_effect=OSError(errno.ENOSPC, os.strerror(errno.ENOSPC))):
        yield
