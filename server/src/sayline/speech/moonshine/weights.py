"""Reads the weights out of the package's graphs, which are in ONNX Runtime's FlatBuffers format."""

from collections.abc import Iterator
from pathlib import Path
from typing import Any

import numpy as np
from numpy.typing import NDArray
from onnx import helper
from onnxruntime.tools.ort_format_model.ort_flatbuffers_py.fbs.InferenceSession import (
    InferenceSession,
)

from sayline.speech.graph_builder import Tensor


class Weights:
    """The constant inputs of each node of a graph, by node name without `name_prefix`."""

    def __init__(self, path: Path, name_prefix: str = "") -> None:
        graphs = list(_list_graphs(InferenceSession.GetRootAs(path.read_bytes()).Model().Graph()))
        tensors = (g.Initializers(i) for g in graphs for i in range(g.InitializersLength()))
        nodes = (g.Nodes(i) for g in graphs for i in range(g.NodesLength()))
        self._tensors = {tensor.Name(): tensor for tensor in tensors}
        self._nodes = {node.Name().decode().removeprefix(name_prefix): node for node in nodes}

    def read_constants(self, node_name: str) -> list[NDArray[Any]]:
        node = self._nodes[node_name]
        names = (node.Inputs(index) for index in range(node.InputsLength()))
        return [_read_tensor(self._tensors[name]) for name in names if name in self._tensors]

    def read_linear(self, layer_name: str) -> tuple[Tensor, Tensor]:
        """Return the float matrix, of shape (input, output), and the bias of a quantized layer."""
        quantized, scale, zero_point, *bias = self.read_constants(f"{layer_name}/MatMul_quant")
        matrix = (quantized.astype(np.float32) - zero_point) * scale
        return matrix, bias[0] if bias else np.zeros(matrix.shape[1], np.float32)


def _list_graphs(graph: Any) -> Iterator[Any]:
    """Yield `graph` and its subgraphs."""
    yield graph
    for node in map(graph.Nodes, range(graph.NodesLength())):
        if node.OpType() == b"If":
            for index in range(node.AttributesLength()):
                yield from _list_graphs(node.Attributes(index).G())


def _read_tensor(tensor: Any) -> NDArray[Any]:
    dtype = helper.tensor_dtype_to_np_dtype(tensor.DataType())
    shape = [tensor.Dims(index) for index in range(tensor.DimsLength())]
    return np.frombuffer(tensor.RawDataAsNumpy(), dtype).reshape(shape)
