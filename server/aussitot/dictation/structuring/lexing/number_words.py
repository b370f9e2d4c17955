"""Grammar of French number words. Parsing stops at the first word that cannot continue the number."""

from collections.abc import Sequence
from decimal import Decimal
from typing import NamedTuple

SMALL_NUMBERS = {
    "un": 1, "une": 1, "deux": 2, "trois": 3, "quatre": 4, "cinq": 5, "six": 6, "sept": 7, "huit": 8, "neuf": 9,
    "dix": 10, "onze": 11, "douze": 12, "treize": 13, "quatorze": 14, "quinze": 15, "seize": 16,
}  # fmt: skip
TENS = {
    "vingt": 20, "vingts": 20, "trente": 30, "quarante": 40, "cinquante": 50, "soixante": 60,
    "septante": 70, "huitante": 80, "octante": 80, "nonante": 90,
}  # fmt: skip
HUNDRED_WORDS = frozenset({"cent", "cents"})
SCALES = {"mille": 1_000, "milles": 1_000, "million": 1_000_000, "millions": 1_000_000}
NUMBER_WORDS = frozenset({"zero", *SMALL_NUMBERS, *TENS, *HUNDRED_WORDS, *SCALES})
MAX_HUNDREDS_MULTIPLIER = 19


class Cardinal(NamedTuple):
    value: int
    end_index: int


class ParsedNumber(NamedTuple):
    value: Decimal
    word_count: int


def parse_number(keys: Sequence[str]) -> ParsedNumber | None:
    """Parse the longest integer or decimal number at the start of `keys`."""
    integer = _parse_cardinal(keys, 0)
    if integer is None:
        return None
    if _get_key(keys, integer.end_index) != "virgule":
        return ParsedNumber(Decimal(integer.value), integer.end_index)
    digits, index = _parse_fraction_digits(keys, integer.end_index + 1)
    if not digits:
        return ParsedNumber(Decimal(integer.value), integer.end_index)
    value = Decimal(f"{integer.value}.{digits}")
    if _get_key(keys, index).startswith("million"):
        return ParsedNumber(Decimal(int(value * SCALES["million"])), index + 1)
    return ParsedNumber(value, index)


def _get_key(keys: Sequence[str], index: int) -> str:
    return keys[index] if index < len(keys) else ""


def _parse_fraction_digits(keys: Sequence[str], index: int) -> tuple[str, int]:
    """Read three or more digits spelled one by one, or else leading zeros and one cardinal.

    Two single digits are two numbers: "cinq virgule cinq deux fenêtres" is 5.5, then 2.
    """
    digits = ""
    while (group := _parse_cardinal(keys, index + len(digits))) and group.value < 10:
        digits += str(group.value)
    if len(digits) >= 3:
        return digits, index + len(digits)
    zeros = "0" * (len(digits) - len(digits.lstrip("0")))
    group = _parse_hundreds(keys, index + len(zeros))
    return (f"{zeros}{group.value}", group.end_index) if group else (zeros, index + len(zeros))


def _parse_cardinal(keys: Sequence[str], start_index: int) -> Cardinal | None:
    if _get_key(keys, start_index) == "zero":
        return Cardinal(0, start_index + 1)
    total, index, previous_scale = 0, start_index, 10**9
    while True:
        group = _parse_hundreds(keys, index)
        scale_index = group.end_index if group else index
        scale = SCALES.get(_get_key(keys, scale_index))
        if scale is None and group and group.value < previous_scale:
            return Cardinal(total + group.value, group.end_index)
        if scale is None or scale >= previous_scale:
            return Cardinal(total, index) if total else None
        total += (group.value if group else 1) * scale
        index, previous_scale = scale_index + 1, scale


def _parse_hundreds(keys: Sequence[str], index: int) -> Cardinal | None:
    multiplier = _parse_tens(keys, index)
    hundred_index = multiplier.end_index if multiplier else index
    if _get_key(keys, hundred_index) not in HUNDRED_WORDS:
        return multiplier
    if multiplier and not 2 <= multiplier.value <= MAX_HUNDREDS_MULTIPLIER:
        return multiplier
    remainder = _parse_tens(keys, hundred_index + 1) or Cardinal(0, hundred_index + 1)
    return Cardinal((multiplier.value if multiplier else 1) * 100 + remainder.value, remainder.end_index)


def _parse_tens(keys: Sequence[str], index: int) -> Cardinal | None:
    if is_eighty(keys, index):
        tens = Cardinal(80, index + 2)
    elif _get_key(keys, index) in TENS:
        tens = Cardinal(TENS[keys[index]], index + 1)
    else:
        return _parse_small_number(keys, index)
    has_conjunction = _get_key(keys, tens.end_index) == "et"
    remainder = _parse_small_number(keys, tens.end_index + has_conjunction)
    if remainder is None or is_eighty(keys, tens.end_index):
        return tens
    if has_conjunction:
        is_valid = (remainder.value == 1 and tens.value != 80) or (remainder.value == 11 and tens.value == 60)
    else:
        is_valid = (1 if tens.value == 80 else 2) <= remainder.value < (20 if tens.value in (60, 80) else 10)
    return Cardinal(tens.value + remainder.value, remainder.end_index) if is_valid else tens


def is_eighty(keys: Sequence[str], index: int) -> bool:
    return _get_key(keys, index) == "quatre" and TENS.get(_get_key(keys, index + 1)) == 20


def _parse_small_number(keys: Sequence[str], index: int) -> Cardinal | None:
    value = SMALL_NUMBERS.get(_get_key(keys, index))
    if value is None:
        return None
    next_value = SMALL_NUMBERS.get(_get_key(keys, index + 1), 0)
    if value == 10 and 7 <= next_value <= 9:
        return Cardinal(10 + next_value, index + 2)
    return Cardinal(value, index + 1)
