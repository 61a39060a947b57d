"""Builds ONNX graphs from the weights in the model packages."""

from collections.abc import Sequence
from typing import Any

import numpy as np
from numpy.typing import DTypeLike, NDArray
from onnx import NodeProto, TensorProto, ValueInfoProto, helper, numpy_helper

IR_VERSION = 11
OPSET_VERSIONS = {"": 23, "com.microsoft": 1}
# Products of 8-bit weights saturate on x86 processors without VNNI.
MAX_QUANTIZED_WEIGHT = 63
OMITTED_INPUT = ""

Tensor = NDArray[np.float32]
Operand = str | NDArray[Any]
"""The name of a value in the graph, or a constant."""


class GraphBuilder:
    """Each method that adds to the graph returns the names of the values that it adds."""

    def __init__(self) -> None:
        self._inputs: list[ValueInfoProto] = []
        self._constants: list[TensorProto] = []
        self._nodes: list[NodeProto] = []

    def add_input(self, name: str, dtype: DTypeLike = np.float32) -> str:
        element_type = helper.np_dtype_to_tensor_dtype(np.dtype(dtype))
        self._inputs.append(helper.make_tensor_value_info(name, element_type, None))
        return name

    def add_node(self, operator: str, *operands: Operand, **attributes: Any) -> str:
        """`operator` includes its domain unless it is standard, as in "com.microsoft.Gelu"."""
        (output,) = self.add_multi_output_node(1, operator, *operands, **attributes)
        return output

    def add_multi_output_node(
        self, output_count: int, operator: str, *operands: Operand, **attributes: Any
    ) -> list[str]:
        domain, _, operator_type = operator.rpartition(".")
        inputs = [self._get_value_name(operand) for operand in operands]
        outputs = [f"{operator_type}_{len(self._nodes)}_{index}" for index in range(output_count)]
        self._nodes.append(
            helper.make_node(operator_type, inputs, outputs, domain=domain, **attributes)
        )
        return outputs

    def serialize_model(self, output_names: Sequence[str]) -> bytes:
        outputs = [helper.make_tensor_value_info(n, TensorProto.FLOAT, None) for n in output_names]
        graph = helper.make_graph(self._nodes, "main", self._inputs, outputs, self._constants)
        opsets = [helper.make_opsetid(*opset) for opset in OPSET_VERSIONS.items()]
        model = helper.make_model(graph, opset_imports=opsets, ir_version=IR_VERSION)
        return bytes(model.SerializeToString())

    def _get_value_name(self, operand: Operand) -> str:
        if isinstance(operand, str):
            return operand
        self._constants.append(numpy_helper.from_array(operand, f"constant_{len(self._constants)}"))
        return self._constants[-1].name


def quantize_weights(weights: Tensor) -> tuple[NDArray[np.int8], Tensor, NDArray[np.int8]]:
    """Return `weights` (..., input, output) in 8 bits, with each output's scale and zero point."""
    scales = np.abs(weights).max(axis=-2) / np.float32(MAX_QUANTIZED_WEIGHT)
    quantized = np.round(weights / scales[..., None, :]).astype(np.int8)
    return quantized, scales, np.zeros_like(scales, np.int8)
