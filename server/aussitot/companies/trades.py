"""The table of trades, read from `trades.toml`."""

import tomllib
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum
from pathlib import Path

from pydantic import TypeAdapter

from aussitot.pricing.types import LineKind, Unit


class TradeCode(StrEnum):
    ELECTRICIAN = "electrician"
    PLUMBER = "plumber"
    MASON = "mason"
    PAINTER = "painter"
    TILER = "tiler"
    JOINER = "joiner"
    ROOFER = "roofer"
    DRYWALL_FITTER = "drywall_fitter"
    LANDSCAPER = "landscaper"
    GARDENER = "gardener"
    TREE_SURGEON = "tree_surgeon"
    POOL_INSTALLER = "pool_installer"
    CLEANING = "cleaning"
    HANDYMAN = "handyman"


@dataclass(frozen=True)
class UsualItem:
    """A library item that is proposed to the user, who sets its price."""

    label: str
    unit: Unit
    kind: LineKind


@dataclass(frozen=True)
class Trade:
    default_vat_rate: Decimal
    units: tuple[Unit, ...]
    """Most used first."""
    vocabulary_hints: tuple[str, ...]
    example_phrase: str
    usual_items: tuple[UsualItem, ...]


TRADES = TypeAdapter(dict[TradeCode, Trade]).validate_python(
    tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
)
