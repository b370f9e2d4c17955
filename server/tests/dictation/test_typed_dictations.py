from uuid import uuid4

import pytest

from aussitot.companies.trades import TRADES
from aussitot.dictation import service
from tests.factories.clients import create_client
from tests.factories.dictations import get_dictation, list_amounts, post_transcript
from tests.factories.library import create_library_item


def test_typed_text_is_structured_in_the_response(api_client):
    dictation = post_transcript(api_client, "pose de 12 m² de carrelage à 45 euros, fourniture 300 euros").json()

    assert dictation["state"] == "done"
    assert list_amounts(dictation) == [("12", "m²", 4500), ("1", "forfait", 30000)]


@pytest.mark.parametrize("trade_code", TRADES)
def test_example_phrase_of_each_trade_gives_three_lines_without_a_flag(api_client, trade_code):
    dictation = post_transcript(api_client, TRADES[trade_code].example_phrase).json()

    assert [line["reviewReason"] for line in dictation["lines"]] == [None, None, None]


def test_line_without_a_price_takes_the_library_price(api_client):
    item = create_library_item(api_client, label="Main d'œuvre", unitPriceHT=5500)

    [line] = post_transcript(api_client, "3 heures de main d'œuvre").json()["lines"]

    assert (line["unitPriceHT"], line["libraryItemId"]) == (5500, item["id"])


def test_result_carries_the_dictated_terms(api_client):
    transcript = "déplacement 40 euros, remise de 10 %, acompte de 30 %, valable deux mois"

    dictation = post_transcript(api_client, transcript).json()

    assert (dictation["discountPercent"], dictation["depositPercent"], dictation["validityDays"]) == ("10", "30", 60)


def test_dictated_name_selects_the_matching_client(api_client):
    client = create_client(api_client, name="Claire Lefèvre")

    dictation = post_transcript(api_client, "devis pour Madame Lefèvre, déplacement 40 euros").json()

    assert (dictation["clientName"], dictation["clientId"]) == ("Madame Lefèvre", client["id"])


def test_talk_without_work_fails_and_keeps_the_transcript(api_client):
    dictation = post_transcript(api_client, "bonjour, il fait beau aujourd'hui").json()

    assert (dictation["state"], dictation["error"], dictation["lines"]) == ("failed", "no_work_found", [])
    assert dictation["transcript"] == "bonjour, il fait beau aujourd'hui"


def test_corrected_transcript_replaces_the_result(api_client):
    dictation_id = post_transcript(api_client, "bonjour").json()["id"]

    dictation = api_client.patch(f"/dictations/{dictation_id}", json={"transcript": "benne 300 euros"}).json()

    assert (dictation["state"], dictation["error"], list_amounts(dictation)) == (
        "done",
        None,
        [("1", "forfait", 30000)],
    )
    assert get_dictation(api_client, dictation_id) == dictation


def test_repeated_id_returns_the_first_dictation(api_client):
    first_dictation = post_transcript(api_client, "benne 300 euros").json()

    response = post_transcript(api_client, "déplacement 40 euros", first_dictation["id"])

    assert response.json() == first_dictation


def test_dictation_of_another_company_is_not_found(api_client, other_api_client):
    dictation_id = post_transcript(other_api_client).json()["id"]

    assert api_client.get(f"/dictations/{dictation_id}").status_code == 404


def test_id_of_another_company_returns_409(api_client, other_api_client):
    dictation_id = post_transcript(other_api_client).json()["id"]

    assert post_transcript(api_client, dictation_id=dictation_id).status_code == 409


@pytest.mark.parametrize("transcript", ["", "  ", "a\0b", "a" * 10_001], ids=["empty", "blank", "nul", "too_long"])
def test_invalid_transcript_returns_422(api_client, transcript):
    assert post_transcript(api_client, transcript).status_code == 422


def test_audio_together_with_a_transcript_returns_422(api_client):
    data = {"id": str(uuid4()), "transcript": "benne 300 euros"}

    response = api_client.post("/dictations", data=data, files={"audio": ("recording", b"audio")})

    assert response.status_code == 422


def test_dictating_after_the_trial_returns_402(api_client, clock):
    clock.advance_days(7)

    assert post_transcript(api_client).status_code == 402


def test_correcting_after_the_trial_returns_402(api_client, clock):
    dictation_id = post_transcript(api_client).json()["id"]
    clock.advance_days(7)

    response = api_client.patch(f"/dictations/{dictation_id}", json={"transcript": "benne 300 euros"})

    assert response.status_code == 402


@pytest.mark.parametrize(("day_count", "expected_status_code"), [(0, 429), (1, 201)])
def test_daily_limit_applies_until_the_next_day(api_client, clock, monkeypatch, day_count, expected_status_code):
    monkeypatch.setattr(service, "MAX_DAILY_DICTATION_COUNT", 1)
    post_transcript(api_client)
    clock.advance_days(day_count)

    assert post_transcript(api_client).status_code == expected_status_code
