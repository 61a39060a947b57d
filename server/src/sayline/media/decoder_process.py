"""Runs the decoder in a child process, so that no file can crash, hang or exhaust a worker.

The child prints one `key value` line per event: `progress`, then `media_type` or `failure`.
"""

import os
import resource
import signal
import subprocess
import sys
from collections.abc import Callable
from pathlib import Path

from sayline.jobs.failures import FailureCause, JobFailedError, get_failure_cause
from sayline.media.decoder import decode_file

TIMEOUT_SECONDS = 30 * 60
MEMORY_LIMIT_BYTES = 1024**3


def run_decoder(source: Path, pcm_path: Path, on_progress: Callable[[float], None]) -> str:
    """Decode `source` to `pcm_path` and return its media type. `on_progress` may raise."""
    command = [sys.executable, "-m", __name__, str(source), str(pcm_path), str(TIMEOUT_SECONDS)]
    # OpenBLAS reserves memory for one thread per core, which would count against the limit.
    environment = os.environ | {"OPENBLAS_NUM_THREADS": "1"}
    with subprocess.Popen(command, stdout=subprocess.PIPE, text=True, env=environment) as process:
        assert process.stdout is not None
        try:
            for line in process.stdout:
                match line.split():
                    case ["progress", percent]:
                        on_progress(int(percent) / 100)
                    case ["media_type", media_type]:
                        return media_type
                    case ["failure", cause]:
                        raise JobFailedError(FailureCause(cause))
            return_code = process.wait()
        finally:
            process.kill()
    if return_code == -signal.SIGALRM:
        raise JobFailedError(FailureCause.DECODE_LIMIT_EXCEEDED)
    raise RuntimeError(f"The decoder process exited with code {return_code} and no result")


def decode_with_limits(source: Path, pcm_path: Path, timeout_seconds: float) -> None:
    signal.setitimer(signal.ITIMER_REAL, timeout_seconds)
    if sys.platform == "linux":  # macOS does not enforce this limit.
        resource.setrlimit(resource.RLIMIT_DATA, (MEMORY_LIMIT_BYTES, MEMORY_LIMIT_BYTES))
    printed_percent = 0

    def print_progress(fraction: float) -> None:
        nonlocal printed_percent
        if int(fraction * 100) > printed_percent:
            printed_percent = int(fraction * 100)
            print("progress", printed_percent, flush=True)

    try:
        with pcm_path.open("w+b") as output:
            media_type = decode_file(source, output, print_progress)
    except MemoryError:
        print("failure", FailureCause.DECODE_LIMIT_EXCEEDED, flush=True)
    except (JobFailedError, OSError) as error:
        print("failure", get_failure_cause(error), flush=True)
    else:
        print("media_type", media_type, flush=True)


if __name__ == "__main__":
    decode_with_limits(Path(sys.argv[1]), Path(sys.argv[2]), float(sys.argv[3]))
