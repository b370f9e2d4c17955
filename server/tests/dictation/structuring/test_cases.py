"""Regression checks on the model-written, model-labelled quotes in `cases/`."""

import json
from decimal import Decimal
from pathlib import Path

import pytest

from aussitot.dictation.structuring.structurer import RuleBasedStructurer
from aussitot.dictation.transcript import Transcript
from dev.structure_transcripts import build_context

BATCH_PATHS = sorted((Path(__file__).parent / "cases").glob("*.jsonl"))
MAX_WRONG_QUOTE_RATE = 0.15
MAX_UNFLAGGED_WRONG_QUOTE_RATE = 0.02


@pytest.fixture(scope="module", params=BATCH_PATHS, ids=lambda path: path.stem)
def cases(request):
    return [json.loads(line) for line in request.param.read_text(encoding="utf-8").splitlines()]


@pytest.fixture(scope="module")
def wrong_quotes(cases):
    quotes = []
    for case in cases:
        quote = RuleBasedStructurer().structure_transcript(Transcript(case["transcript"]), build_context(case))
        actual = [(line.qty, line.unit_price_ht, line.vat_rate) for line in quote.lines]
        expected = [
            (Decimal(line["quantity"]), line["unit_price_cents"], Decimal(line["vat_rate"]))
            for line in case["expected"]["lines"]
        ]
        if actual != expected:
            quotes.append(quote)
    return quotes


def test_most_quotes_have_every_amount_right(cases, wrong_quotes):
    assert len(wrong_quotes) <= MAX_WRONG_QUOTE_RATE * len(cases)


def test_quotes_with_a_wrong_amount_are_flagged(cases, wrong_quotes):
    unflagged = [quote.display_text for quote in wrong_quotes if not any(line.review_reason for line in quote.lines)]
    assert len(unflagged) <= MAX_UNFLAGGED_WRONG_QUOTE_RATE * len(cases)
