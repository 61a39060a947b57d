import pickle
from pathlib import Path

import numpy as np
import pytest
from scipy.special import expit

from sayline.speech.diarization.checkpoint import read_model_state
from sayline.speech.diarization.embeddings import normalize_rows
from sayline.speech.diarization.encoder import TARGET_FRAME_POWER, WINDOW_SAMPLES
from sayline.speech.diarization.features import compute_mel_frames
from sayline.speech.inference import locate_package_file
from tests.support.voices import synthesize_dialogue


@pytest.fixture(scope="module")
def windows():
    return [turn[:WINDOW_SAMPLES] for turn in synthesize_dialogue()[:3]]


def compute_reference_embedding(samples):
    """The LSTM equations with PyTorch's gate order, in floating point."""
    state = read_model_state(locate_package_file("resemblyzer", "resemblyzer/pretrained.pt"))
    frames = compute_mel_frames(samples)
    frames = frames * TARGET_FRAME_POWER / frames.sum(axis=1).mean()
    for layer in range(3):
        weights, recurrent_weights, bias, recurrent_bias = (
            state[f"lstm.{name}_l{layer}"]
            for name in ("weight_ih", "weight_hh", "bias_ih", "bias_hh")
        )
        hidden = cell = np.zeros(256, np.float32)
        outputs = []
        for frame in frames:
            gates = weights @ frame + bias + recurrent_weights @ hidden + recurrent_bias
            input_gate, forget_gate, cell_gate, output_gate = np.split(gates, 4)
            cell = expit(forget_gate) * cell + expit(input_gate) * np.tanh(cell_gate)
            hidden = expit(output_gate) * np.tanh(cell)
            outputs.append(hidden)
        frames = outputs
    return normalize_rows(np.maximum(state["linear.weight"] @ hidden + state["linear.bias"], 0))


def test_quantized_graph_matches_the_lstm_equations(encoder, windows):
    (embedding,) = encoder.embed_windows(windows[:1])

    assert embedding @ compute_reference_embedding(windows[0]) > 0.99


def test_same_voice_is_nearer_than_another_voice(encoder, windows):
    first, other_voice, same_voice = encoder.embed_windows(windows)

    assert first @ same_voice > first @ other_voice + 0.1


def test_level_does_not_change_the_embedding(encoder, windows):
    loud, quiet = encoder.embed_windows([windows[0], windows[0] / 100])

    assert loud @ quiet > 0.999


def test_longer_window_in_the_batch_does_not_change_the_embedding(encoder, windows):
    (alone,) = encoder.embed_windows(windows[:1])
    batched, _ = encoder.embed_windows([windows[0], np.concatenate(windows)])

    assert alone @ batched > 0.999


@pytest.mark.parametrize("sample_count", [0, 1, WINDOW_SAMPLES])
def test_silence_gives_a_finite_embedding(encoder, sample_count):
    assert np.isfinite(encoder.embed_windows([np.zeros(sample_count, np.float32)])).all()


def test_checkpoint_with_another_global_is_rejected(tmp_path):
    path = tmp_path / "checkpoint.pt"
    path.write_bytes(pickle.dumps(Path("unexpected")))

    with pytest.raises(pickle.UnpicklingError, match="disallowed global pathlib"):
        read_model_state(path)
