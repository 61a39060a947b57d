import pytest


def test_new_account_has_the_default_caption_style(client):
    assert client.get("/preferences").json()["display"] == {
        "fontFamily": "atkinson",
        "fontSizePt": 28,
        "textColor": "#ffffff",
        "backgroundTheme": "dark",
        "backgroundColor": "#14151c",
        "lineSpacing": 1.3,
        "keepAwake": True,
    }


def test_update_replaces_only_the_given_sections(client):
    defaults = client.get("/preferences").json()
    display = defaults["display"] | {"fontSizePt": 40, "backgroundTheme": "contrast"}

    client.patch("/preferences", json={"display": display})
    client.patch("/preferences", json={"vocabulary": ["Siobhán"]})

    expected = defaults | {"display": display, "vocabulary": ["Siobhán"]}
    assert client.get("/preferences").json() == expected


def test_empty_list_replaces_the_default_phrases(client):
    assert client.patch("/preferences", json={"quickPhrases": []}).json()["quickPhrases"] == []


def test_update_does_not_affect_another_user(client, create_account):
    client.patch("/preferences", json={"vocabulary": ["Siobhán"]})

    assert client.get("/preferences", headers=create_account().headers).json()["vocabulary"] == []


@pytest.mark.parametrize(
    ("section", "field", "value"),
    [
        ("display", "fontSizePt", 13),
        ("display", "fontSizePt", 49),
        ("display", "lineSpacing", 2.1),
        ("display", "textColor", "red"),
        ("display", "fontFamily", "comic"),
        ("voice", "speed", 0.7),
        ("voice", "speed", 1.6),
        ("attention", "words", ["word"] * 201),
    ],
)
def test_out_of_range_value_is_refused_by_name(client, section, field, value):
    changed = client.get("/preferences").json()[section] | {field: value}

    error = client.patch("/preferences", json={section: changed}).json()

    assert [field["path"] for field in error["fields"]] == [f"body.{section}.{field}"]


def test_languages_are_those_of_the_transcriber(client, transcriber):
    assert client.get("/languages").json() == [vars(item) for item in transcriber.list_languages()]
