"""The bundled Moonshine Tiny English model, run on ONNX Runtime."""
