import tomllib
from functools import cache
from pathlib import Path
from typing import Any

DATA_DIRECTORY = Path(__file__).parent / "data"


@cache
def load_data_file(name: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / f"{name}.toml").read_text(encoding="utf-8"))


def load_term_lists(name: str) -> dict[str, list[str]]:
    """Load a file whose values are comma-separated terms."""
    return {key: [term.strip() for term in terms.split(",")] for key, terms in load_data_file(name).items()}
