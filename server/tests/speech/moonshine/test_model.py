import numpy as np
import pytest
from moonshine_voice import get_assets_path
from scipy.special import softmax

from sayline.speech.gain import normalize_gain
from sayline.speech.inference import create_inference_session
from sayline.speech.moonshine.recognizer import load_bundled_model
from sayline.speech.moonshine.tokenizer import START_TOKEN
from tests.support.speech import synthesize_speech

PIECES = [b" The", b" train", b" to", b" the", b" city", b" leaves", b" in", b" the", b" morning"]
# Activations are rounded to 8 bits together, so the tokens of one call affect each other a little.
PROBABILITY_TOLERANCE = 0.1


@pytest.fixture(scope="module")
def model():
    return load_bundled_model()


@pytest.fixture(scope="module")
def clip():
    return np.pad(normalize_gain(synthesize_speech(b"".join(PIECES).decode())), 8000)


@pytest.fixture(scope="module")
def tokens(model):
    return [START_TOKEN, *(model.token_ids[piece] for piece in PIECES)]


def run_package_graphs(clip, tokens):
    """Return the probabilities that the package's own graphs give after each of `tokens`."""
    directory = get_assets_path() / "tiny-en"
    encoder = create_inference_session(directory / "encoder_model.ort")
    decoder = create_inference_session(directory / "decoder_model_merged.ort")
    mask = np.ones((1, len(clip)), np.int64)
    (encoding,) = encoder.run(None, {"input_values": clip[None], "attention_mask": mask})
    cache_names = [node.name for node in decoder.get_inputs() if node.name.startswith("past")]
    inputs = {
        "input_ids": np.array([tokens]),
        "encoder_hidden_states": encoding,
        "encoder_attention_mask": mask,
        "use_cache_branch": np.array([False]),
        **dict.fromkeys(cache_names, np.zeros((1, 8, 0, 36), np.float32)),
    }
    return softmax(decoder.run(["logits"], inputs)[0][0], axis=1)


def assert_same_distribution(log_probabilities, expected_probabilities):
    distances = np.abs(np.exp(log_probabilities) - expected_probabilities).sum(axis=-1) / 2
    assert distances.max() < PROBABILITY_TOLERANCE


def predict_next_token(model, clip, tokens):
    return np.exp(model.encode_clip(clip).feed_prefix(tokens)[-1])


def test_graphs_agree_with_those_of_the_package(model, clip, tokens):
    log_probabilities = model.encode_clip(clip).feed_prefix(tokens)

    assert_same_distribution(log_probabilities, run_package_graphs(clip, tokens))


def test_prefix_gives_outputs_from_its_start_index(model, clip, tokens):
    log_probabilities = model.encode_clip(clip).feed_prefix(tokens[:-1], start_index=4)

    assert log_probabilities.argmax(axis=1).tolist() == tokens[5:]


def test_rows_do_not_see_each_other(model, clip, tokens):
    decoder = model.encode_clip(clip)
    decoder.feed_prefix(tokens[:2])
    decoder.select_rows([0, 0])
    decoder.feed_tokens([tokens[2], tokens[6]])
    decoder.select_rows([1, 0])

    skipping_row, correct_row = decoder.feed_tokens([tokens[7], tokens[3]])

    assert_same_distribution(correct_row, predict_next_token(model, clip, tokens[:4]))
    skipping_tokens = tokens[:2] + tokens[6:8]
    assert_same_distribution(skipping_row, predict_next_token(model, clip, skipping_tokens))


def test_truncated_tokens_are_forgotten(model, clip, tokens):
    decoder = model.encode_clip(clip)
    decoder.feed_prefix(tokens)

    decoder.truncate_rows(2)

    expected = predict_next_token(model, clip, tokens[:3])
    assert_same_distribution(decoder.feed_tokens([tokens[2]])[0], expected)
