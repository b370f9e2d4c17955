"""Groups chunks into the elements that lines are made of: descriptions and values."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import cached_property

from aussitot.dictation.structuring.chunks import (
    AMOUNT_TAGS,
    BOUNDARY_TAGS,
    CONTENT_TAGS,
    LINK_TAGS,
    SENTENCE_BOUNDARY_TAGS,
    TEXT_EDGE,
    Chunk,
    Cursor,
    RuleTable,
    Tag,
    apply_rules,
    join_keys,
)
from aussitot.dictation.structuring.library import LibraryIndex, extract_search_terms
from aussitot.dictation.structuring.segmentation.juxtaposition import count_first_item_chunks
from aussitot.dictation.structuring.segmentation.text_style import TextStyle
from aussitot.dictation.structuring.vocabulary.tables import (
    ACTION_NOUNS_BY_VERB,
    COMPLEMENT_STEMS,
    HEADING_STEMS,
    PLACE_STEMS,
    stem_word,
)
from aussitot.dictation.structuring.vocabulary.words import (
    DEFINITE_ARTICLES,
    INDEFINITE_ARTICLES,
    OF_PREPOSITIONS,
    is_action,
    is_action_infinitive,
    is_plural,
    is_trade_term,
    may_be_infinitive,
)

VALUE_TAGS = AMOUNT_TAGS | {Tag.UNKNOWN_PRICE, Tag.VAT_RATE, Tag.UNUSED_NUMBER}
CLAUSE_TAGS = frozenset({Tag.SUBJECT, Tag.STOPWORD, Tag.CLIENT_CUE, Tag.COST_CUE})
CONCLUSION_PHRASES = frozenset(
    {"donc", "soit", "fait", "disons", "mettons", "allez", "je dirais", "on va dire", "du coup"}
)
CIRCUMSTANTIAL_PREPOSITIONS = frozenset({"dans", "pour", "sur", "sous", "a", "au", "cote"})
ATTACHED_TAGS = LINK_TAGS | {Tag.FILLER, Tag.WHOLE_QUOTE, Tag.FLAT_RATE}


@dataclass(frozen=True, eq=False)
class Element:
    """One description, such as "pose de carrelage", or one value."""

    lead: tuple[Chunk, ...]
    """The function words and cues since the previous element."""
    chunks: tuple[Chunk, ...]
    following: Chunk
    """The next chunk that is not a filler or a comma."""
    style: TextStyle

    @cached_property
    def head(self) -> Chunk:
        return self.chunks[0]

    @cached_property
    def is_description(self) -> bool:
        return self.head.tag in CONTENT_TAGS

    @cached_property
    def stems(self) -> tuple[str, ...]:
        return tuple(stem_word(chunk.key) for chunk in self.chunks if chunk.tag is Tag.WORD)

    @cached_property
    def search_stems(self) -> frozenset[str]:
        """The stems by which two mentions of one item are compared."""
        return frozenset(extract_search_terms(join_keys(self.chunks)).stems)

    @cached_property
    def names_work(self) -> bool:
        return any(chunk.tag is Tag.WORD and is_trade_term(chunk.key) for chunk in self.chunks)

    @cached_property
    def starts_with_action(self) -> bool:
        return is_action(self.head.key) or self.stems[:1] == ("fournitur",)

    @property
    def ends_with_action(self) -> bool:
        return is_action(self.chunks[-1].key)

    @property
    def has_specification(self) -> bool:
        return any(chunk.tag is Tag.SPECIFICATION for chunk in self.chunks)

    @cached_property
    def has_plural_noun(self) -> bool:
        return any(chunk.tag is Tag.WORD and is_plural(chunk.key) for chunk in self.chunks)

    @cached_property
    def is_place(self) -> bool:
        return not self.names_work and not PLACE_STEMS.isdisjoint(self.stems[:1])

    @property
    def is_heading(self) -> bool:
        """Whether it names the whole job, as in "rénovation de la cuisine"."""
        return not HEADING_STEMS.isdisjoint(self.stems[:1]) or Tag.HEADING_CUE in self.cue_tags

    @cached_property
    def sentence_lead(self) -> tuple[Chunk, ...]:
        """The part of `lead` that is in the element's own sentence."""
        boundaries = [index for index, chunk in enumerate(self.lead) if chunk.tag in SENTENCE_BOUNDARY_TAGS]
        return self.lead[boundaries[-1] + 1 :] if boundaries else self.lead

    @cached_property
    def cue_tags(self) -> frozenset[Tag]:
        return frozenset(chunk.tag for chunk in self.sentence_lead)

    @cached_property
    def link_keys(self) -> tuple[str, ...]:
        """The prepositions and articles just before the element."""
        keys: list[str] = []
        for chunk in reversed(self.lead):
            if chunk.tag not in ATTACHED_TAGS:
                break
            if chunk.tag in LINK_TAGS:
                keys.insert(0, chunk.key)
        return tuple(keys)

    @property
    def first_link(self) -> str:
        return self.link_keys[0] if self.link_keys else ""

    @property
    def last_link(self) -> str:
        return self.link_keys[-1] if self.link_keys else ""

    @cached_property
    def governor(self) -> Chunk:
        """The verb, cue or boundary that introduces the element."""
        return next((chunk for chunk in reversed(self.lead) if chunk.tag not in ATTACHED_TAGS), TEXT_EDGE)

    @cached_property
    def is_incidental(self) -> bool:
        """Whether a conversational verb introduces it, as in "il y a de l'eau"."""
        is_countable = self.names_work or self.has_plural_noun
        is_counted_topic = is_countable and bool(self.link_keys) and self.following.tag is Tag.QUANTITY_CUE
        return self.governor.tag in CLAUSE_TAGS and not is_counted_topic

    @property
    def is_stated_item(self) -> bool:
        return self.names_work and not self.is_incidental

    @property
    def is_deliberate(self) -> bool:
        """Whether its vocabulary or its position says that it is more than small talk."""
        return self.names_work or not self.is_incidental

    @property
    def is_circumstantial(self) -> bool:
        """Whether it says where or what for, as in "dans la cuisine"."""
        return self.first_link in CIRCUMSTANTIAL_PREPOSITIONS

    @cached_property
    def action_verbs(self) -> tuple[Chunk, ...]:
        return tuple(chunk for chunk in self.lead if chunk.tag is Tag.ACTION_VERB)

    @cached_property
    def is_conclusion(self) -> bool:
        """Whether it settles what was said before, as in "2 par étage, donc 8" or "je sais pas, disons 300"."""
        return any(chunk.key in CONCLUSION_PHRASES for chunk in self.sentence_lead[-2:])

    @cached_property
    def is_complement(self) -> bool:
        """Whether it adds to the line before it, as in "pose comprise" or "avec la colle"."""
        is_participle = len(self.chunks) == 1 and not self.link_keys and self.head.text.rstrip("es").endswith("é")
        is_participle = is_participle and self.starts_with_action
        return (
            is_participle
            or self.first_link in ("avec", "sans", "en")
            or any(stem_word(word) in COMPLEMENT_STEMS for chunk in self.chunks for word in chunk.key.split())
        )

    @property
    def is_lone_infinitive(self) -> bool:
        return len(self.chunks) == 1 and is_action_infinitive(self.head.key)

    @cached_property
    def has_pronoun_object(self) -> bool:
        """Whether it is an action on an item named earlier, as in "pour les nettoyer"."""
        return is_action_infinitive(self.head.key) and self.last_link in DEFINITE_ARTICLES

    @cached_property
    def is_single_item(self) -> bool:
        """Whether it reads "un ballon" or "pose d'un ballon"."""
        if self.last_link in INDEFINITE_ARTICLES:
            return True
        keys = [chunk.key for chunk in self.chunks]
        return any(key in INDEFINITE_ARTICLES and keys[index - 1] in OF_PREPOSITIONS for index, key in enumerate(keys))


def build_elements(source_chunks: Sequence[Chunk], style: TextStyle, library: LibraryIndex) -> list[Element]:
    chunks = apply_rules(source_chunks, LEFTOVER_RULES)
    elements: list[Element] = []
    lead_index = index = 0
    while index < len(chunks):
        cursor = Cursor(chunks, index)
        if cursor.first.tag in CONTENT_TAGS:
            _accept_description(cursor)
            if not style.is_punctuated:
                cursor.index = index + count_first_item_chunks(cursor.list_consumed(), library)
        if cursor.first.tag in CONTENT_TAGS or cursor.first.tag in VALUE_TAGS:
            following = cursor.find_next({Tag.FILLER, Tag.COMMA})
            elements.append(
                Element(tuple(chunks[lead_index:index]), tuple(chunks[index : cursor.index]), following, style)
            )
            lead_index = cursor.index
        index = cursor.index
    return _drop_small_talk(elements)


def _accept_description(cursor: Cursor) -> None:
    """Consume one noun phrase. An article or an action noun with no preposition before it may start another."""
    while True:
        previous, following = cursor.peek(-1), cursor.peek()
        if following.tag is Tag.ARTICLE and following.key != "des" and not may_be_infinitive(previous.key):
            return
        if following.tag is Tag.WORD and is_action(following.key):
            return
        if not cursor.accept_tag(*CONTENT_TAGS, skipping=LINK_TAGS):
            return


def _drop_small_talk(elements: Sequence[Element]) -> list[Element]:
    """Move into the next element's lead each incidental description that neither names work nor has an amount."""
    kept: list[Element] = []
    for element in reversed(elements):
        following = kept[-1] if kept else None
        has_amount = (
            following is not None
            and not following.is_description
            and (bool(element.link_keys) or _is_closing_amount(following))
            and len(following.sentence_lead) == len(following.lead)
        )
        if not element.is_description or element.names_work or not element.is_incidental or has_amount:
            kept.append(element)
        elif following:
            small_talk = tuple(replace(chunk, tag=Tag.STOPWORD) for chunk in element.chunks)
            clause_end = replace(element.chunks[-1], tag=Tag.COMMA)
            kept[-1] = replace(following, lead=(*element.lead, *small_talk, clause_end, *following.lead))
    return kept[::-1]


def _is_closing_amount(value: Element) -> bool:
    """Match the 60 of "majoration 60." by its position, just after a word and at the end of a sentence."""
    is_unitless = value.head.tag in (Tag.NUMBER, Tag.PRICE)
    return is_unitless and not value.lead and value.following.tag in SENTENCE_BOUNDARY_TAGS


def _read_as_label_word(cursor: Cursor) -> Chunk | None:
    """A qualifier that no number claimed is an ordinary word inside a noun phrase, as in "peinture de la pièce"."""
    is_in_phrase = Tag.WORD in (cursor.find_previous(LINK_TAGS).tag, cursor.find_next(LINK_TAGS).tag)
    is_price_basis = cursor.first.tag is Tag.UNIT and cursor.peek_behind().key in ("le", "la", "l'", "au", "du", "par")
    is_field_name = cursor.first.tag is Tag.UNIT and cursor.peek_behind().tag in BOUNDARY_TAGS | {Tag.UNIT}
    is_noun = cursor.first.tag is not Tag.EACH or cursor.first.key.endswith("piece")
    return cursor.merge_as(Tag.WORD) if is_in_phrase and is_noun and not is_price_basis and not is_field_name else None


def _read_removal_as_work(cursor: Cursor) -> Chunk | None:
    return cursor.merge_as(Tag.ACTION_VERB) if cursor.first.key in ACTION_NOUNS_BY_VERB else None


LEFTOVER_RULES: RuleTable = {
    **dict.fromkeys((Tag.UNIT, Tag.EACH, Tag.SPECIFICATION_UNIT, Tag.EXTENT), (_read_as_label_word,)),
    Tag.REMOVAL: (_read_removal_as_work,),
}
