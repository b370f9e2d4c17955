"""Cuts the elements into lines: the partition with the lowest total cost, found by dynamic programming."""

from collections.abc import Iterator, Sequence
from dataclasses import replace
from itertools import pairwise
from math import inf
from typing import NamedTuple

from aussitot.dictation.structuring.chunks import AMOUNT_TAGS, Tag
from aussitot.dictation.structuring.library import (
    DEFAULT_LABOUR_LABEL,
    LibraryIndex,
    LibraryMatch,
    extract_search_terms,
)
from aussitot.dictation.structuring.segmentation import costs
from aussitot.dictation.structuring.segmentation.boundaries import TIGHT_LINK, score_boundaries
from aussitot.dictation.structuring.segmentation.elements import Element
from aussitot.dictation.structuring.segmentation.interpretation import Segment, interpret_elements
from aussitot.dictation.structuring.segmentation.roles import TIME_UNITS, Amount, build_amount
from aussitot.dictation.structuring.vocabulary.tables import ACTION_NOUNS_BY_VERB
from aussitot.dictation.structuring.vocabulary.words import OF_PREPOSITIONS, is_action

# These bound the search, which makes it linear in the length of the transcript.
MAX_ELEMENT_COUNT = 10
MAX_AMOUNT_COUNT = 5
MAX_PHRASE_ELEMENT_COUNT = 4


class Candidate(NamedTuple):
    start_index: int
    end_index: int
    segment: Segment
    cost: float


def segment_elements(elements: Sequence[Element], library: LibraryIndex) -> list[Segment]:
    candidates, prefix_costs = _search_forward(elements, library)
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
        if prefix_costs[start_index] + cost + suffix_costs[end_index] < suffix_costs[0] + costs.DECISIVE_MARGIN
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


def _search_forward(elements: Sequence[Element], library: LibraryIndex) -> tuple[list[Candidate], list[float]]:
    """Return the runs of elements that could be a line, by end index, and the lowest cost of each prefix."""
    amounts = {
        element: build_amount(elements, index)
        for index, element in enumerate(elements)
        if element.head.tag in AMOUNT_TAGS
    }
    boundary_costs = score_boundaries(elements)
    candidates = []
    prefix_costs = [0.0] + [inf] * len(elements)
    for end_index in _iterate_end_indexes(elements, boundary_costs):
        for start_index in _iterate_start_indexes(elements, end_index):
            if prefix_costs[start_index] == inf:
                continue
            members = elements[start_index:end_index]
            boundary_cost = sum(boundary_costs[start_index : end_index - 1])
            has_price = any(element.head.tag is Tag.PRICE for element in members)
            lower_bound = prefix_costs[start_index] + boundary_cost + (0 if has_price else costs.EXACT_LIBRARY_MATCH)
            if lower_bound >= prefix_costs[end_index] + costs.DECISIVE_MARGIN:
                continue
            member_amounts = [amounts[element] for element in members if element in amounts]
            match = None if has_price else _match_library(members, member_amounts, library)
            segment = interpret_elements(
                members, [amount for amount in member_amounts if not _is_in_label(amount, match)], match
            )
            candidates.append(Candidate(start_index, end_index, segment, boundary_cost + segment.cost))
            prefix_costs[end_index] = min(prefix_costs[end_index], prefix_costs[start_index] + candidates[-1].cost)
    return candidates, prefix_costs


def _iterate_end_indexes(elements: Sequence[Element], boundary_costs: Sequence[float]) -> Iterator[int]:
    """Yield each possible end of a line. No line ends inside a short phrase such as "pose de 12 portes"."""
    previous_end_index = 0
    for index, (previous, element) in enumerate(pairwise(elements), start=1):
        is_in_phrase = boundary_costs[index - 1] <= TIGHT_LINK and element.first_link in ("", *OF_PREPOSITIONS)
        is_beside_price = Tag.PRICE in (previous.head.tag, element.head.tag)
        if not is_in_phrase or is_beside_price or index - previous_end_index >= MAX_PHRASE_ELEMENT_COUNT:
            previous_end_index = index
            yield index
    yield len(elements)


def _iterate_start_indexes(elements: Sequence[Element], end_index: int) -> Iterator[int]:
    """Yield each possible start of a line, nearest first. No line has a description between two prices."""
    amount_count = 0
    has_price = has_item_before_price = False
    for index in reversed(range(max(end_index - MAX_ELEMENT_COUNT, 0), end_index)):
        element = elements[index]
        amount_count += element.head.tag in AMOUNT_TAGS
        is_price = element.head.tag is Tag.PRICE
        if amount_count > MAX_AMOUNT_COUNT or (is_price and has_item_before_price):
            return
        has_item_before_price = has_item_before_price or (has_price and element.is_description)
        has_price = has_price or is_price
        yield index


def _is_in_label(amount: Amount, match: LibraryMatch | None) -> bool:
    if match is None or amount.described_item is None:
        return False
    return amount.chunk.key in extract_search_terms(match.entry.label).numbers


def _match_library(
    elements: Sequence[Element], amounts: Sequence[Amount], library: LibraryIndex
) -> LibraryMatch | None:
    sizes = [amount for amount in amounts if amount.costs.specification <= costs.NEGLIGIBLE]
    others = [amount for amount in amounts if amount not in sizes]
    unit = next((amount.element.head.unit for amount in others if amount.element.head.unit), None)
    named = [element for element in elements if element.is_description and element.is_deliberate]
    if not named:
        return library.find_match(DEFAULT_LABOUR_LABEL, unit) if unit in TIME_UNITS else None
    words = [chunk.key for element in named for chunk in element.chunks]
    if not any(map(is_action, words)):
        words[:0] = [ACTION_NOUNS_BY_VERB[verb.key] for element in elements for verb in element.action_verbs]
    text = " ".join(words + [size.chunk.key for size in sizes if size.chunk.tag is not Tag.AREA])
    # The 32 of "prise 32" is a specification if an item has it in its label.
    for amount in others:
        match = library.find_match(f"{text} {amount.chunk.key}", unit) if amount.described_item else None
        if _is_in_label(amount, match):
            return match
    return library.find_match(text, unit)
