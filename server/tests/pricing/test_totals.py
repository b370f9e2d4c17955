import json
from dataclasses import asdict
from decimal import Decimal
from pathlib import Path
from types import SimpleNamespace

import pytest

from aussitot.pricing.totals import compute_deposit, compute_line_total, compute_totals
from aussitot.pricing.types import VatRegime

VECTORS = json.loads(Path(__file__).with_name("totals_vectors.json").read_text(), parse_float=Decimal)


def build_line(line):
    return SimpleNamespace(
        qty=Decimal(line["qty"]), unit_price_ht=line["unitPriceHT"], vat_rate=Decimal(line["vatRate"])
    )


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_totals_match_the_shared_vector(vector):
    lines = [build_line(line) for line in vector["lines"]]
    vat_regime = VatRegime(vector["vatRegime"])

    totals = compute_totals(lines, vat_regime, Decimal(vector["discountPercent"]))

    assert {
        "lineTotals": [compute_line_total(line) for line in lines],
        "discountHT": totals.discount_ht,
        "totalHT": totals.total_ht,
        "totalVAT": totals.total_vat,
        "totalTTC": totals.total_ttc,
        "depositTTC": compute_deposit(totals, vat_regime, Decimal(vector["depositPercent"])).total_ttc,
        "vatBreakdown": [asdict(subtotal) for subtotal in totals.vat_breakdown],
    } == vector["expected"]
