"""Detects lines whose amounts the speaker may have meant differently."""

from itertools import pairwise

from aussitot.dictation.structuring.chunks import Tag
from aussitot.dictation.structuring.segmentation import costs
from aussitot.dictation.structuring.segmentation.interpretation import Segment
from aussitot.dictation.structuring.segmentation.plausibility import (
    MIN_LIKELY_SIZED_ITEM_PRICE,
    are_units_compatible,
    is_too_small_for_flat_price,
    is_unit_price_unlikely,
)
from aussitot.dictation.structuring.segmentation.roles import TIME_UNITS, Amount
from aussitot.dictation.structuring.vocabulary.tables import PACKAGE_STEMS, stem_word
from aussitot.dictation.structuring.vocabulary.words import is_plural
from aussitot.pricing.types import Unit

MIN_CHECKED_UNKNOWN_ITEM_PRICE = 500
MAX_VERB_DISTANCE = 6
THIRD_PARTY_PRONOUNS = frozenset({"il", "elle", "ils", "elles", "lui", "leur"})
PAST_AUXILIARIES = frozenset({"a", "ont", "avait", "avaient"})
SUM_VERBS = frozenset({"fait", "fera", "ferait"})


def has_second_reading(segment: Segment) -> bool:
    quantity, price = segment.quantity, segment.price
    if price and _is_reported(price):
        return True
    if quantity:
        return _is_quantity_doubtful(segment, quantity) or (
            price is not None and _is_price_basis_doubtful(quantity, price)
        )
    if not any(description.is_deliberate for description in segment.descriptions):
        return True
    checks = (_may_be_small_talk, _may_have_count_in_format, _may_have_length_in_label)
    return price is not None and (_may_be_count(price) or any(check(segment, price) for check in checks))


def _is_reported(price: Amount) -> bool:
    """Match a third party's past amount, as in "il a pris 300 euros" and "l'autre lui a fait un devis à 3 000"."""
    lead = price.element.sentence_lead[-MAX_VERB_DISTANCE:]
    return Tag.COMMA not in {chunk.tag for chunk in lead[-2:]} and any(
        pronoun.key in THIRD_PARTY_PRONOUNS and verb.text.partition(" ")[0] in PAST_AUXILIARIES
        for pronoun, verb in pairwise(lead)
    )


def _may_be_count(price: Amount) -> bool:
    """Whether a lone number taken as the price could be the quantity, as in "les volets, 12"."""
    is_round = price.chunk.value % 5 == 0
    return is_too_small_for_flat_price(price) or (price.costs.quantity < price.costs.price and not is_round)


def _may_be_small_talk(segment: Segment, price: Amount) -> bool:
    """Whether a clause that names no known work has a large or bare number, or continues another line's sentence."""
    if any(description.names_work for description in segment.descriptions):
        return False
    opening = segment.elements[0]
    is_mid_sentence = bool(opening.lead) and opening.lead == opening.sentence_lead and not opening.link_keys
    is_large = price.element.is_incidental and price.chunk.value >= MIN_CHECKED_UNKNOWN_ITEM_PRICE
    is_bare_number_in_talk = opening.style.is_conversational and price.costs.price > 0
    return is_large or is_bare_number_in_talk or (is_mid_sentence and opening.style.is_punctuated)


def _may_have_count_in_format(segment: Segment, price: Amount) -> bool:
    """Match "rail 48 x 14, 3,90 euros", where 14 may be the quantity."""
    has_format = any(" x " in chunk.text for description in segment.descriptions for chunk in description.chunks)
    return has_format and price.chunk.value < MIN_LIKELY_SIZED_ITEM_PRICE


def _may_have_length_in_label(segment: Segment, price: Amount) -> bool:
    """Match "linteau, 3 mètres à 140", where the size may be the quantity."""
    return price.element.last_link == "a" and any(
        size.chunk.unit is Unit.LINEAR_METRE and not size.element.link_keys and not is_unit_price_unlikely(size, price)
        for size in segment.other_amounts
    )


def _is_quantity_doubtful(segment: Segment, quantity: Amount) -> bool:
    if quantity.costs.quantity >= costs.DOUBTFUL or not (segment.descriptions or quantity.chunk.unit in TIME_UNITS):
        return True
    return _may_count_other_noun(segment, quantity) or _may_join_two_items(segment, quantity)


def _may_count_other_noun(segment: Segment, quantity: Amount) -> bool:
    """Match "2 gars" and "y a 2 chiens, tonte 50 euros", where the number does not count the item."""
    noun, price = quantity.element.following, segment.price
    if quantity.chunk.tag is not Tag.NUMBER or noun.start != quantity.chunk.end + 1 or not is_plural(noun.key):
        return False
    if noun.tag is Tag.STOPWORD:
        return noun.key != "fois"
    is_unit_price = price is not None and (price.chunk.unit is not None or price.element.last_link in ("a", "x"))
    precedes_other_item = any(item.is_stated_item and item.head.start > noun.start for item in segment.descriptions)
    return quantity.element.is_incidental and precedes_other_item and not is_unit_price


def _may_join_two_items(segment: Segment, quantity: Amount) -> bool:
    """Match "plinthes 12 mètres seuil 20 euros", where the plinths may be an unpriced line of their own."""
    items = [item for item in segment.descriptions if item.is_stated_item and not item.is_complement]
    follows_item = any(item.head.start < quantity.chunk.start for item in items)
    precedes_item = any(item.head.start == quantity.chunk.end + 1 for item in items)
    return quantity.chunk.tag is Tag.MEASURE and follows_item and precedes_item


def _is_price_basis_doubtful(quantity: Amount, price: Amount) -> bool:
    """Whether the price may be for the whole line, or for another unit than the quantity's."""
    if price.chunk.unit:
        may_price_one_side = quantity.chunk.tag is Tag.AREA and price.chunk.unit is not Unit.SQUARE_METRE
        return may_price_one_side or not are_units_compatible(quantity, price)
    if price.chunk.is_total or price.element.last_link == "x":
        return False
    if any("unitaire" in chunk.key or chunk.tag is Tag.EACH for chunk in price.element.sentence_lead):
        return False
    if quantity.chunk.value == 1:
        return _may_belong_to_next_line(quantity, price)
    is_part_of_unit = quantity.chunk.unit in TIME_UNITS and quantity.chunk.value < 1
    is_implicit_area = quantity.chunk.tag is Tag.AREA
    checks = (_may_describe_one_item, _may_be_sum, _may_belong_to_next_line, is_unit_price_unlikely)
    return is_part_of_unit or is_implicit_area or any(check(quantity, price) for check in checks)


def _may_describe_one_item(quantity: Amount, price: Amount) -> bool:
    """Match "joint 5 kg 18 €", "un muret de 8 mètres, 180 euros" and "nourrice 6 départs 75"."""
    item, noun = quantity.described_item, quantity.element.following
    if item is None or price.element.link_keys:
        return False
    if quantity.chunk.unit:
        return item.is_single_item or (quantity.chunk.is_bulk and not price.element.lead)
    counts_parts = not quantity.element.lead and noun.tag is Tag.WORD and stem_word(noun.key) not in PACKAGE_STEMS
    return counts_parts and not (item.starts_with_action or item.is_place)


def _may_be_sum(quantity: Amount, price: Amount) -> bool:
    """Match "5 volets, ça fait 450 euros", "3 branches, je prends 550 euros" and "les 3 fenêtres, 1 500 euros"."""
    lead_keys = {chunk.key for chunk in price.element.sentence_lead}
    if "=" in lead_keys or ("ca" in lead_keys and not SUM_VERBS.isdisjoint(lead_keys)):
        return True
    is_about_group = Tag.SUBJECT in price.element.cue_tags or quantity.element.last_link == "les"
    return quantity.chunk.unit is None and is_about_group and lead_keys.isdisjoint({"a", "les"})


def _may_belong_to_next_line(quantity: Amount, price: Amount) -> bool:
    """Match "silicone 15 euros, 3 heures", where no word ties the late quantity to the price."""
    is_tied = Tag.QUANTITY_CUE in quantity.element.cue_tags or quantity.element.last_link == "x"
    return quantity.chunk.start > price.chunk.start and not (is_tied or price.element.link_keys)
