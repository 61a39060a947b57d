"""Reads a checkpoint in PyTorch's legacy format without PyTorch.

The file holds five pickles (magic number, protocol version, system information, the saved object,
storage keys), then each storage as an int64 element count followed by raw float32 values.
"""

import pickle
from collections import OrderedDict
from dataclasses import dataclass
from math import prod
from pathlib import Path
from typing import Any

import numpy as np
from numpy.typing import NDArray

HEADER_PICKLE_COUNT = 3


@dataclass(frozen=True)
class _TensorReference:
    storage_key: str
    offset: int
    shape: tuple[int, ...]


def _create_tensor_reference(
    storage_key: str, offset: int, shape: tuple[int, ...], *_: object
) -> _TensorReference:
    return _TensorReference(storage_key, offset, shape)


_ALLOWED_GLOBALS = {
    ("collections", "OrderedDict"): OrderedDict,
    ("torch", "FloatStorage"): np.float32,
    ("torch._utils", "_rebuild_tensor_v2"): _create_tensor_reference,
}


class _CheckpointUnpickler(pickle.Unpickler):
    def find_class(self, module: str, name: str) -> object:
        if (module, name) not in _ALLOWED_GLOBALS:
            raise pickle.UnpicklingError(f"Checkpoint references disallowed global {module}.{name}")
        return _ALLOWED_GLOBALS[module, name]

    def persistent_load(self, persistent_id: Any) -> object:
        _tag, _storage_type, storage_key, *_ = persistent_id
        return storage_key


def read_model_state(path: Path) -> dict[str, NDArray[np.float32]]:
    """Return the contiguous float32 tensors of the checkpoint's `model_state`, by name."""
    with path.open("rb") as file:
        for _ in range(HEADER_PICKLE_COUNT):
            _CheckpointUnpickler(file).load()
        references = _CheckpointUnpickler(file).load()["model_state"]
        storages = {}
        for storage_key in _CheckpointUnpickler(file).load():
            element_count = int.from_bytes(file.read(8), "little")
            storages[storage_key] = np.frombuffer(file.read(4 * element_count), dtype="<f4")

    tensors = {}
    for name, reference in references.items():
        values = storages[reference.storage_key][reference.offset :]
        tensors[name] = values[: prod(reference.shape)].reshape(reference.shape)
    return tensors
