"""Cuts the elements into lines: the partition with the lowest total cost, found by dynamic programming."""

from collections.abc import Iterator, Sequence
from itertools import pairwise
from math import inf

from aussitot.dictation.structuring.boundaries import score_boundary
from aussitot.dictation.structuring.chunks import AMOUNT_TAGS, Tag
from aussitot.dictation.structuring.elements import Element
from aussitot.dictation.structuring.interpretation import DEFAULT_LABOUR_LABEL, TIME_UNITS, Segment, interpret_elements
from aussitot.dictation.structuring.library import LibraryIndex, LibraryMatch
from aussitot.dictation.structuring.roles import Amount, build_amount

# These bound the search, which makes it linear in the length of the transcript.
MAX_ELEMENT_COUNT = 10
MAX_AMOUNT_COUNT = 5
MAX_BOUNDARY_COST = 12


def segment_elements(elements: Sequence[Element], library: LibraryIndex, is_punctuated: bool) -> list[Segment]:
    amounts = {
        element: build_amount(elements, index)
        for index, element in enumerate(elements)
        if element.head.tag in AMOUNT_TAGS
    }
    boundary_costs = [0.0, *(score_boundary(*pair, is_punctuated) for pair in pairwise(elements))]
    best_costs = [0.0] + [inf] * len(elements)
    last_segments: dict[int, Segment] = {}
    for start_index in range(len(elements)):
        for end_index, boundary_cost in _iterate_segment_ends(elements, boundary_costs, start_index):
            members = elements[start_index:end_index]
            member_amounts = [amounts[element] for element in members if element in amounts]
            segment = interpret_elements(members, member_amounts, _match_library(members, member_amounts, library))
            cost = best_costs[start_index] + boundary_cost + segment.cost
            if cost < best_costs[end_index]:
                best_costs[end_index], last_segments[end_index] = cost, segment
    segments: list[Segment] = []
    end_index = len(elements)
    while end_index:
        segments.append(last_segments[end_index])
        end_index -= len(segments[-1].elements)
    return segments[::-1]


def _iterate_segment_ends(
    elements: Sequence[Element], boundary_costs: Sequence[float], start_index: int
) -> Iterator[tuple[int, float]]:
    """Yield each possible end of a line that starts at `start_index`, with the cost of the gaps that it spans."""
    boundary_cost = 0.0
    amount_count = 0
    has_price = has_item_after_price = False
    for index in range(start_index, min(start_index + MAX_ELEMENT_COUNT, len(elements))):
        element = elements[index]
        boundary_cost += boundary_costs[index] if index > start_index else 0
        amount_count += element.head.tag in AMOUNT_TAGS
        is_price = element.head.tag is Tag.PRICE
        if amount_count > MAX_AMOUNT_COUNT or boundary_cost > MAX_BOUNDARY_COST or (is_price and has_item_after_price):
            return
        has_item_after_price = has_item_after_price or (has_price and element.is_description)
        has_price = has_price or is_price
        yield index + 1, boundary_cost


def _match_library(
    elements: Sequence[Element], amounts: Sequence[Amount], library: LibraryIndex
) -> LibraryMatch | None:
    if any(amount.chunk.tag is Tag.PRICE for amount in amounts):
        return None
    sizes = [amount.element for amount in amounts if amount.costs.specification <= amount.costs.quantity + 0.1]
    units = [amount.element.head.unit for amount in amounts if amount.element not in sizes]
    unit = next((unit for unit in units if unit), None)
    named = [
        element for element in elements if element.is_description and (element.names_work or not element.is_incidental)
    ]
    text = " ".join(chunk.key for element in (*named, *sizes) for chunk in element.chunks)
    if not named and unit in TIME_UNITS:
        text = DEFAULT_LABOUR_LABEL
    return library.find_match(text, unit)
