import tomllib
from functools import cache
from pathlib import Path
from typing import Any

from aussitot.companies.trades import TradeCode

DATA_DIRECTORY = Path(__file__).parent / "data"


@cache
def load_data_file(name: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / f"{name}.toml").read_text(encoding="utf-8"))


def load_term_lists(name: str) -> dict[str, list[str]]:
    """Load a file whose values are comma-separated terms."""
    return {key: [term.strip() for term in terms.split(",")] for key, terms in load_data_file(name).items()}


def load_corpus(trade: TradeCode) -> list[str]:
    """Load the model-written dictations of `trade`, spelled as they are spoken."""
    return (DATA_DIRECTORY / "corpus" / f"{trade}.txt").read_text(encoding="utf-8").splitlines()
