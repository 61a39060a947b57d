import pytest
from hypothesis import assume, given, settings, strategies

from sayline.transcripts.folding import find_folded_span, fold_text
from sayline.transcripts.models import TranscriptStatus
from sayline.transcripts.segments import add_segments
from tests.support.transcripts import build_save, build_segments
from tests.support.uploads import upload_file


def list_items(client, **params):
    return client.get("/transcripts", params=params).json()["items"]


def list_titles(client, **params):
    return [item["title"] for item in list_items(client, **params)]


def test_list_is_newest_first(client, insert_transcript):
    for title in ["first", "second", "third"]:
        insert_transcript(title=title)

    assert list_titles(client) == ["third", "second", "first"]


def test_title_order_ignores_case_and_accents(client, insert_transcript):
    for title in ["Zoo", "Émile", "apple", "fig"]:
        insert_transcript(title=title)

    assert list_titles(client, sort="title") == ["apple", "Émile", "fig", "Zoo"]


def test_pages_hold_each_transcript_once(client, insert_transcript):
    expected_ids = [str(insert_transcript(title="Same title")) for _ in range(6)]

    listed_ids, offset = [], 0
    while offset is not None:
        page = client.get("/transcripts", params={"sort": "title", "limit": 2, "offset": offset})
        listed_ids += [item["id"] for item in page.json()["items"]]
        offset = page.json()["nextOffset"]

    assert sorted(listed_ids) == sorted(expected_ids)


def test_pending_lists_only_unfinished_files(client, insert_transcript):
    for status in TranscriptStatus:
        insert_transcript(title=status.value, status=status)

    assert set(list_titles(client, pending=True)) == {"uploading", "queued", "processing"}


def test_list_shows_upload_progress(client):
    upload_file(client, b"12345")

    [item] = list_items(client)

    assert (item["upload"]["bytesSent"], item["upload"]["bytesTotal"]) == (5, 5)


@pytest.mark.parametrize(
    ("caption", "query", "matched_text"),
    [
        ("Meet at the Café today", "CAFE", "Café"),
        ("Meet at the cafe today", "café", "cafe"),
        ("The cafe\N{COMBINING ACUTE ACCENT} is open", "cafe", "cafe\N{COMBINING ACUTE ACCENT}"),
        ("On Hauptstraße now", "strasse", "straße"),
        ("A train to Łódź", "lodz", "Łódź"),
        ("Yes,  please.", "yes please", "Yes,  please"),
        ("I don't know", "don\N{RIGHT SINGLE QUOTATION MARK}t", "don't"),
        ("ПРИВЕТ мир", "привет", "ПРИВЕТ"),
        ("明天开会", "开会", "开会"),
        ("Up 50% today", "50%", "50%"),
    ],
)
def test_search_finds_the_matching_words(client, insert_transcript, caption, query, matched_text):
    insert_transcript(build_segments("Unrelated"))
    insert_transcript(build_segments(caption))

    [item] = list_items(client, q=query)

    assert item["match"]["text"] == matched_text


def test_match_is_the_earliest_caption_with_its_context(client, insert_transcript):
    insert_transcript(build_segments("Hello", "The budget is late.", "Budget again"))

    [item] = list_items(client, q="budget")

    assert item["match"] == {
        "before": "The ",
        "text": "budget",
        "after": " is late.",
        "startMs": 2000,
    }


def test_long_context_is_cut_between_words(client, insert_transcript):
    insert_transcript(build_segments("earlier " * 50 + "budget" + " later" * 50))

    [item] = list_items(client, q="budget")

    assert item["match"]["before"] == "…" + "earlier " * 3
    assert item["match"]["after"] == " later" * 13 + "…"


def test_title_match_has_no_time(client, insert_transcript):
    insert_transcript(build_segments("Hello"), title="Zoë's visit")

    [item] = list_items(client, q="zoe")

    assert item["match"] == {"before": "", "text": "Zoë", "after": "'s visit", "startMs": None}


@pytest.mark.parametrize("query", ["%", "_", "\\", "/", "h%o", "' OR 1=1 --"])
def test_sql_syntax_in_a_query_is_plain_text(client, insert_transcript, query):
    insert_transcript(build_segments("Hello"))

    assert list_items(client, q=query) == []


def test_search_follows_a_saved_edit(client, insert_transcript):
    url = f"/transcripts/{insert_transcript(build_segments('misheard'))}"
    transcript = client.get(url).json()
    transcript["segments"][0]["text"] = "corrected"

    client.put(url, json=build_save(transcript))

    assert list_titles(client, q="corrected") == [transcript["title"]]
    assert list_titles(client, q="misheard") == []


def test_search_covers_every_caption_of_a_recording(client, insert_transcript, session_factory):
    first, second = build_segments("earlier", "later")
    transcript_id = insert_transcript([first], status=TranscriptStatus.RECORDING)

    with session_factory.begin() as session:
        add_segments(session, transcript_id, [second])

    assert len(list_items(client, q="earlier")) == len(list_items(client, q="later")) == 1


def test_list_and_search_exclude_other_users(client, insert_transcript, create_account):
    insert_transcript(build_segments("Private"))
    client.headers.update(create_account().headers)

    assert list_items(client) == []
    assert list_items(client, q="private") == []


@settings(derandomize=True, deadline=None, max_examples=300)
@given(before=strategies.text(), query=strategies.text(), after=strategies.text())
def test_any_substring_is_found_in_its_text(before, query, after):
    text, folded_query = before + query + after, fold_text(query)
    assume(folded_query)

    start, end = find_folded_span(text, folded_query)

    assert folded_query in fold_text(text)
    assert folded_query in fold_text(text[start:end])
