"""Access to the model files inside installed packages, and to ONNX Runtime."""

from importlib import metadata
from pathlib import Path

import onnxruntime


def locate_package_file(distribution_name: str, relative_path: str) -> Path:
    """Return the path of a file of an installed distribution, without importing it."""
    return Path(str(metadata.distribution(distribution_name).locate_file(relative_path)))


def create_inference_session(model: Path | bytes) -> onnxruntime.InferenceSession:
    """Load `model` to run on the calling thread. Callers get parallelism from concurrent calls."""
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    options.inter_op_num_threads = 1
    # A memory pattern is cached per input shape, and almost every clip has a new length.
    options.enable_mem_pattern = False
    return onnxruntime.InferenceSession(model, options, providers=["CPUExecutionProvider"])
