import uuid

import pytest

from tests.support.fake_transcriber import make_sentence


def test_a_typed_line_is_saved_as_me_with_zero_duration(live):
    line = live.type_line("Thank you", 1200)

    assert (line["origin"], line["startMs"], line["endMs"]) == ("typed", 1200, 1200)
    assert live.get_transcript()["speakers"] == [{"key": "ME", "label": "Me"}]


def test_repeating_a_typed_line_stores_it_once(live):
    line_id = uuid.uuid4()

    assert live.type_line("Yes", 0, line_id) == live.type_line("Yes", 0, line_id)
    assert live.get_texts() == ["Yes"]


def test_a_line_inside_speech_moves_to_its_end(live):
    [final] = live.stream_audio(make_sentence(1, 2))

    assert live.type_line("Yes", 300)["startMs"] == final["endMs"]


def test_speech_committed_later_moves_the_lines_inside_it_in_order(live):
    live.type_line("Second", 400)
    live.type_line("First", 200)
    live.type_line("Third", 700)

    live.stream_audio(make_sentence(1, 2))

    segments = live.get_transcript()["segments"]
    assert [(segment["text"], segment["startMs"]) for segment in segments] == [
        ("w1 w2", 0),
        ("First", 700),
        ("Second", 700),
        ("Third", 700),
    ]


@pytest.mark.parametrize("text", ["", "   ", "a" * 501, "a\0b"])
def test_invalid_text_is_refused(client, live, text):
    url = f"{live.path}/typed-lines/{uuid.uuid4()}"

    assert client.put(url, json={"text": text, "startMs": 0}).status_code == 422
