"""Retags the words whose meaning depends on their neighbours."""

from collections.abc import Sequence
from dataclasses import replace
from decimal import Decimal

from aussitot.dictation.structuring.chunks import LINK_TAGS, Chunk, Cursor, RuleTable, Tag, apply_rules
from aussitot.dictation.structuring.lexing.separators import tag_separators
from aussitot.dictation.structuring.lexing.verbs import WORKER_SUBJECTS, tag_verbs
from aussitot.dictation.structuring.vocabulary.tables import (
    COLLECTIVE_NUMBERS,
    QUOTE_NOUNS,
)
from aussitot.dictation.structuring.vocabulary.words import (
    INDEFINITE_ARTICLES,
    INFINITIVE_ENDINGS,
    OF_PREPOSITIONS,
    is_plural,
    is_trade_term,
)

COPULAS = frozenset({"est", "sont", "sommes", "etait", "etaient", "sera", "seront", "etre"})
AUXILIARIES = frozenset({"a", "ai", "ont", "avons", "avait", "avais", "tout"})
COMMON_HUNDREDTHS = frozenset({"20", "30", "40", "50", "60", "70", "80", "90"})
ADVERB_ENDINGS = ("ellement", "alement", "iquement", "eusement", "ivement", "airement", "blement", "erement", "mment")
MAX_CREW_SIZE = 4
APPROXIMATION_ADJECTIVES = ("bon", "bons", "bonne", "bonnes", "petit", "petite", "petites", "gros", "grosse", "grosses")


def disambiguate_chunks(chunks: Sequence[Chunk]) -> list[Chunk]:
    return tag_verbs(apply_rules(tag_separators(chunks), RULES))


def _read_adverb(cursor: Cursor) -> Chunk | None:
    word = cursor.first
    is_noun = is_trade_term(word.key) or cursor.peek_behind().tag in LINK_TAGS
    return cursor.merge_as(Tag.FILLER) if word.key.endswith(ADVERB_ENDINGS) and not is_noun else None


def _read_collective_number(cursor: Cursor) -> Chunk | None:
    """Match "une dizaine de" and "une bonne vingtaine"."""
    cursor.accept_key(*APPROXIMATION_ADJECTIVES)
    value = COLLECTIVE_NUMBERS.get(cursor.peek().key)
    if value is None:
        return None
    cursor.advance()
    cursor.accept_key(*OF_PREPOSITIONS)
    return replace(cursor.merge_as(Tag.NUMBER, Decimal(value)), text=str(value))


def _read_qualified_number(cursor: Cursor) -> Chunk | None:
    """Match the number of "3 bonnes heures", "une grosse journée" and "une seule trappe"."""
    is_article = cursor.first.key in INDEFINITE_ARTICLES
    if is_article and cursor.accept_key("seul", "seule"):
        return cursor.merge_as(Tag.NUMBER, Decimal(1))
    if not (is_article or cursor.first.tag is Tag.NUMBER) or not cursor.accept_key(*APPROXIMATION_ADJECTIVES):
        return None
    return (
        cursor.merge_as(Tag.NUMBER, Decimal(1) if is_article else None)
        if cursor.peek().tag in (Tag.UNIT, Tag.SPECIFICATION_UNIT)
        else None
    )


def _read_spoken_decimal(cursor: Cursor) -> Chunk | None:
    """Match a decimal said without "virgule": "à deux cinquante", "4 mètres sur deux cinquante", "en cinq cinq"."""
    previous, hundredths, following = cursor.peek_behind(), cursor.peek(), cursor.peek(1)
    is_introduced = previous.key in ("a", "sur", "par") or (previous.tag is Tag.UNIT and cursor.first.value < 10)
    is_decimal = cursor.first.key.isdigit() and cursor.first.value < 20 and hundredths.key in COMMON_HUNDREDTHS
    is_reduced_vat_rate = previous.key in ("a", "en", "du") and cursor.first.key == hundredths.key == "5"
    if not ((is_introduced and is_decimal) or is_reduced_vat_rate):
        return None
    if following.tag in (Tag.UNIT, Tag.CURRENCY, Tag.SPECIFICATION_UNIT) or (
        following.tag is Tag.WORD and is_plural(following.key)
    ):
        return None
    cursor.advance()
    text = f"{cursor.first.key},{hundredths.key}"
    return replace(cursor.merge_as(Tag.NUMBER, Decimal(text.replace(",", "."))), text=text, key=text)


def _read_approximation(cursor: Cursor) -> Chunk | None:
    """Match "dans les" before an amount, where it means "about"."""
    is_match = cursor.first.key == "dans" and cursor.accept_key("les") and cursor.peek().tag is Tag.NUMBER
    return cursor.merge_as(Tag.FILLER) if is_match and cursor.peek(1).tag is not Tag.WORD else None


def _read_abbreviated_title(cursor: Cursor) -> Chunk | None:
    """Tell "M. Thibault" from the unit."""
    if (
        cursor.first.key != "m"
        or cursor.peek_behind().tag is Tag.NUMBER
        or cursor.peek_behind().key in ("/", "le", "du")
    ):
        return None
    cursor.accept_key(".")
    return cursor.merge_as(Tag.TITLE)


def _read_predicate(cursor: Cursor) -> Chunk | None:
    """Match the state in "est tout bouché" and the crew size in "on sera 2"."""
    if cursor.first.key not in COPULAS or cursor.peek_behind().key in ("c'", "ce", "ca"):
        return None
    is_crew = cursor.peek_behind().key in ("on", "nous", "faut") and cursor.peek().value <= MAX_CREW_SIZE
    predicate = cursor.accept_tag(Tag.NUMBER if is_crew else Tag.WORD, skipping={Tag.FILLER, Tag.WHOLE_QUOTE})
    is_amount = is_crew and cursor.peek().tag in (Tag.UNIT, Tag.CURRENCY, Tag.FRACTION)
    return cursor.merge_as(Tag.STOPWORD) if predicate and not is_amount else None


def _read_participle(cursor: Cursor) -> Chunk | None:
    """Match the verb of "le moteur a grillé" and the state of "tout rouillé"."""
    if cursor.first.text not in AUXILIARIES or cursor.peek().tag is not Tag.WORD:
        return None
    word = cursor.peek()
    cursor.advance()
    is_match = word.text.rstrip("es").endswith("é") or (
        cursor.first.key == "tout" and not is_trade_term(word.key) and not word.key.endswith(INFINITIVE_ENDINGS)
    )
    return cursor.merge_as(Tag.STOPWORD) if is_match else None


def _read_removal_homonym(cursor: Cursor) -> Chunk | None:
    """Tell the instruction "enlève" from "enlève 10 %", "j'ai enlevé" and "elle l'enlève"."""
    if cursor.peek().tag is Tag.NUMBER and cursor.peek(1).tag is Tag.PERCENT_SIGN:
        return cursor.merge_as(Tag.DISCOUNT_CUE)
    subject = cursor.find_previous({Tag.ARTICLE})
    is_reported = cursor.first.text.rstrip("s").endswith("é") or subject.key in ("il", "elle", "qui", "ca", "s'", "se")
    is_relative = cursor.peek_behind(2).key in ("que", "qu'") and subject.key in WORKER_SUBJECTS
    return cursor.merge_as(Tag.STOPWORD) if is_reported or is_relative else None


def _read_quote_scope(cursor: Cursor) -> Chunk | None:
    """Tell "pour l'ensemble du devis" from the "pour l'ensemble" of one line's price."""
    is_match = cursor.accept_key("du", "des") and cursor.accept_key(*QUOTE_NOUNS)
    return cursor.merge_as(Tag.WHOLE_QUOTE) if is_match else None


def _read_stud(cursor: Cursor) -> Chunk | None:
    """Tell the item that opens "montant 48, 30 à 4 euros" from the field name "montant"."""
    is_match = cursor.first.key == "montant" and cursor.peek_behind().tag is Tag.LINE_BREAK
    is_field_name = cursor.peek().tag in (Tag.COMMA, Tag.EXCLUDING_VAT, Tag.INCLUDING_VAT)
    return cursor.merge_as(Tag.WORD) if is_match and not is_field_name else None


def _read_reduction(cursor: Cursor) -> Chunk | None:
    """Tell the work in "réduction du tilleul" from a discount."""
    following = cursor.find_next(LINK_TAGS)
    return cursor.merge_as(Tag.WORD) if following.tag is Tag.WORD and is_trade_term(following.key) else None


RULES: RuleTable = {
    Tag.WORD: (_read_adverb,),
    Tag.NUMBER: (_read_spoken_decimal, _read_qualified_number),
    Tag.ARTICLE: (_read_collective_number, _read_qualified_number),
    Tag.PREPOSITION: (_read_approximation, _read_participle),
    Tag.STOPWORD: (_read_predicate, _read_participle),
    Tag.WHOLE_QUOTE: (_read_participle,),
    Tag.PRICE_CUE: (_read_stud,),
    Tag.REMOVAL: (_read_removal_homonym,),
    Tag.TOTAL: (_read_quote_scope,),
    Tag.UNIT: (_read_abbreviated_title,),
    Tag.DISCOUNT_CUE: (_read_reduction,),
}
