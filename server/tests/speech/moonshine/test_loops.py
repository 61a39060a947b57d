import pytest

from sayline.speech.moonshine.loops import collapse_loop


@pytest.mark.parametrize(
    ("tokens", "expected"),
    [
        ([5, 6, 7, 7, 7, 7], [5, 6, 7]),
        ([5, 6, 7, 6, 7, 6, 7, 6], [5, 6, 7]),
        ([5, 5, 5, 6, 7, 8, 7, 8], [5, 5, 5, 6, 7, 8]),
        ([5, 6, 7, 5], [5, 6, 7, 5]),
    ],
    ids=["one token", "cut mid-run", "earlier repeat is kept", "no loop"],
)
def test_only_the_run_at_the_end_is_collapsed(tokens, expected):
    assert collapse_loop(tokens) == expected
