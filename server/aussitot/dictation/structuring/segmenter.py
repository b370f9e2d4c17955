"""Cuts the elements into lines: the partition with the lowest total cost, found by dynamic programming."""

from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import pairwise
from math import inf
from typing import NamedTuple

from aussitot.dictation.structuring.boundaries import TextStyle, score_boundary
from aussitot.dictation.structuring.chunks import AMOUNT_TAGS, Tag
from aussitot.dictation.structuring.elements import Element
from aussitot.dictation.structuring.interpretation import (
    DEFAULT_LABOUR_LABEL,
    MIN_DECISIVE_MARGIN,
    Segment,
    interpret_elements,
)
from aussitot.dictation.structuring.library import LibraryIndex, LibraryMatch, extract_search_terms
from aussitot.dictation.structuring.roles import LIKELY_SPECIFICATION_COST, TIME_UNITS, Amount, build_amount

# These bound the search, which makes it linear in the length of the transcript.
MAX_ELEMENT_COUNT = 10
MAX_AMOUNT_COUNT = 5
MAX_BOUNDARY_COST = 12


class Candidate(NamedTuple):
    start_index: int
    end_index: int
    segment: Segment
    cost: float


def segment_elements(elements: Sequence[Element], library: LibraryIndex, style: TextStyle) -> list[Segment]:
    candidates = _list_candidates(elements, library, style)
    prefix_costs = [0.0] + [inf] * len(elements)
    for candidate in candidates:
        cost = prefix_costs[candidate.start_index] + candidate.cost
        prefix_costs[candidate.end_index] = min(prefix_costs[candidate.end_index], cost)
    suffix_costs = [inf] * len(elements) + [0.0]
    best_candidates: dict[int, Candidate] = {}
    for candidate in reversed(candidates):
        cost = candidate.cost + suffix_costs[candidate.end_index]
        if cost < suffix_costs[candidate.start_index]:
            suffix_costs[candidate.start_index], best_candidates[candidate.start_index] = cost, candidate
    segments: list[Segment] = []
    index = 0
    while index < len(elements):
        segments.append(best_candidates[index].segment)
        index = best_candidates[index].end_index
    rivals = [
        segment
        for start_index, end_index, segment, cost in candidates
        if prefix_costs[start_index] + cost + suffix_costs[end_index] < suffix_costs[0] + MIN_DECISIVE_MARGIN
    ]
    return _mark_ambiguous_segments(segments, rivals)


def _mark_ambiguous_segments(segments: Sequence[Segment], rivals: Sequence[Segment]) -> list[Segment]:
    """Mark each segment whose amounts are paired differently in a partition that costs almost as little."""
    chosen_pairs = {(segment.quantity, segment.price) for segment in segments}
    rival_pairs = {(rival.quantity, rival.price) for rival in rivals if rival.price} - chosen_pairs
    disputed = {amount.element for pair in rival_pairs for amount in pair if amount}
    return [
        segment if disputed.isdisjoint(segment.elements) else replace(segment, is_ambiguous=True)
        for segment in segments
    ]


def _list_candidates(elements: Sequence[Element], library: LibraryIndex, style: TextStyle) -> list[Candidate]:
    """List every run of elements that could be a line, by start index."""
    amounts = {
        element: build_amount(elements, index)
        for index, element in enumerate(elements)
        if element.head.tag in AMOUNT_TAGS
    }
    boundary_costs = [0.0, *(score_boundary(*pair, style) for pair in pairwise(elements))]
    candidates = []
    for start_index in range(len(elements)):
        for end_index, boundary_cost in _iterate_segment_ends(elements, boundary_costs, start_index):
            members = elements[start_index:end_index]
            member_amounts = [amounts[element] for element in members if element in amounts]
            match = _match_library(members, member_amounts, library)
            segment = interpret_elements(
                members, [amount for amount in member_amounts if not _is_in_label(amount, match)], match
            )
            candidates.append(Candidate(start_index, end_index, segment, boundary_cost + segment.cost))
    return candidates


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


def _is_in_label(amount: Amount, match: LibraryMatch | None) -> bool:
    if match is None or amount.described_item is None:
        return False
    return amount.chunk.key in extract_search_terms(match.entry.label).numbers


def _match_library(
    elements: Sequence[Element], amounts: Sequence[Amount], library: LibraryIndex
) -> LibraryMatch | None:
    if any(amount.chunk.tag is Tag.PRICE for amount in amounts):
        return None
    sizes = [amount for amount in amounts if amount.costs.specification <= LIKELY_SPECIFICATION_COST]
    others = [amount for amount in amounts if amount not in sizes]
    unit = next((amount.element.head.unit for amount in others if amount.element.head.unit), None)
    named = [
        element for element in elements if element.is_description and (element.names_work or not element.is_incidental)
    ]
    if not named:
        return library.find_match(DEFAULT_LABOUR_LABEL, unit) if unit in TIME_UNITS else None
    chunks = [chunk for element in named for chunk in element.chunks]
    text = " ".join(chunk.key for chunk in (*chunks, *(size.chunk for size in sizes if size.chunk.tag is not Tag.AREA)))
    # The 32 of "prise 32" is a specification if an item has it in its label.
    for amount in others:
        match = library.find_match(f"{text} {amount.chunk.key}", unit) if amount.described_item else None
        if _is_in_label(amount, match):
            return match
    return library.find_match(text, unit)
