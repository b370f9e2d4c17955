"""Extracts the client's name, and removes addresses and phone numbers so that their digits make no line."""

from collections.abc import Sequence
from dataclasses import replace

from aussitot.dictation.structuring.chunks import (
    BOUNDARY_TAGS,
    LINK_TAGS,
    MAX_LOOKAROUND,
    Chunk,
    Cursor,
    RuleTable,
    Tag,
    apply_rules,
    join_text,
)
from aussitot.dictation.structuring.vocabulary.tables import (
    AMBIGUOUS_STREETS,
    FIRST_NAMES,
    NAME_PARTICLES,
    ORGANIZATIONS,
    PLACE_STEMS,
    STREETS,
    stem_word,
)
from aussitot.dictation.structuring.vocabulary.words import is_trade_term

PHONE_DIGIT_COUNT = 10
# A recogniser may drop or fuse digits of a spoken phone number.
MIN_PHONE_DIGIT_COUNT = 8
POSTCODE_LENGTH = 5
MAX_BENEFICIARY_INDEX = 10
LOWER_CASE_NAME_WORDS = frozenset({"et", "de", "d'", "du", "des"})
LEGAL_FORMS = frozenset({"sci", "sarl", "sas", "eurl"})


def extract_client_name(chunks: Sequence[Chunk]) -> tuple[list[Chunk], str | None]:
    """Return the chunks without contact details, and the first name dictated or its correction."""
    output: list[Chunk] = []
    client_name: str | None = None
    tagged_chunks = apply_rules(apply_rules(chunks, NAME_RULES), CONTACT_RULES)
    for index, chunk in enumerate(tagged_chunks):
        if chunk.tag is not Tag.CLIENT_NAME:
            output.append(chunk)
            continue
        previous = Cursor(tagged_chunks, index).find_previous({Tag.COMMA, Tag.SUBJECT, Tag.STOPWORD, Tag.PREPOSITION})
        if client_name is None or previous.tag is Tag.CORRECTION:
            client_name = chunk.text
        # In "la véranda de Monsieur Picard" the sentence goes on.
        if output and output[-1].key == "de":
            output[-1] = replace(chunk, tag=Tag.STOPWORD)
        else:
            output.append(replace(chunk, tag=Tag.CONTACT_DETAIL))
    return output, client_name


def _is_capitalized(chunk: Chunk) -> bool:
    return chunk.text[:1].isupper() and not chunk.text.isupper()


def _is_unknown_word(chunk: Chunk) -> bool:
    return chunk.tag is Tag.WORD and not is_trade_term(chunk.key) and stem_word(chunk.key) not in PLACE_STEMS


def _accept_proper_name(cursor: Cursor) -> bool:
    """Consume particles and one word, then the words that capitals or a first name tie to it."""
    offset = 0
    while cursor.peek(offset).key in NAME_PARTICLES:
        offset += 1
    word = cursor.peek(offset)
    if not (_is_capitalized(word) or word.tag is Tag.WORD):
        return False
    cursor.advance(offset + 1)
    ends_phrase = cursor.peek(1).tag in BOUNDARY_TAGS | {Tag.FILLER, Tag.SUBJECT} and not _is_capitalized(word)
    if _is_unknown_word(cursor.peek()) and (word.key.split()[0] in FIRST_NAMES or ends_phrase):
        cursor.advance()
    while _is_capitalized(cursor.peek()) and (
        _is_unknown_word(cursor.peek()) or cursor.peek().key in NAME_PARTICLES or cursor.peek(1).tag in BOUNDARY_TAGS
    ):
        cursor.advance()
    if cursor.peek().key in ("du", "des") and _is_capitalized(cursor.peek(1)):
        cursor.advance(2)
    return True


def _format_name_word(chunk: Chunk) -> Chunk:
    if chunk.key in LEGAL_FORMS:
        return replace(chunk, text=chunk.text.upper())
    is_unchanged = chunk.key in LOWER_CASE_NAME_WORDS or not chunk.text.islower()
    return chunk if is_unchanged else replace(chunk, text=chunk.text.title())


def _merge_name(cursor: Cursor, name_index: int) -> Chunk:
    name = join_text(_format_name_word(chunk) for chunk in cursor.chunks[name_index : cursor.index])
    return replace(cursor.merge_as(Tag.CLIENT_NAME), text=name)


def _read_titled_name(cursor: Cursor) -> Chunk | None:
    """Match "Madame Lefèvre" and "Monsieur et Madame de Villeroy"."""
    if cursor.peek_behind().tag is Tag.ARTICLE and cursor.first.key == "monsieur":
        return None
    cursor.accept_tag(Tag.TITLE, skipping={Tag.CONJUNCTION})
    return _merge_name(cursor, cursor.start_index) if _accept_proper_name(cursor) else None


def _follows_number(cursor: Cursor) -> bool:
    return any(chunk.tag is Tag.NUMBER for chunk in cursor.list_preceding())


def _read_company_name(cursor: Cursor) -> Chunk | None:
    is_letterhead = (
        cursor.start_index == 0 and cursor.first.key in ORGANIZATIONS and _is_capitalized(cursor.find_next(LINK_TAGS))
    )
    is_match = (is_letterhead or cursor.first.key in (*LEGAL_FORMS, "ste", "societe")) and _accept_proper_name(cursor)
    return _merge_name(cursor, cursor.start_index) if is_match else None


def _read_untitled_name(cursor: Cursor) -> Chunk | None:
    """Match "client : Dupont", "chez les Martin" and "devis pour la SCI des Lilas"."""
    if cursor.first.key == "chez" and _follows_number(cursor):
        return None
    while cursor.accept_key("pour", ":", "c'", "est"):
        pass
    has_singular_article = cursor.accept_key("le", "la", "l'")
    cursor.accept_key("les")
    name_index = cursor.index
    if cursor.accept_key(*ORGANIZATIONS):
        return _merge_name(cursor, name_index) if _accept_proper_name(cursor) else None
    word = cursor.peek()
    is_name = _is_unknown_word(word) and (_is_capitalized(word) or not has_singular_article)
    is_subject_of_sentence = cursor.peek_behind().tag is Tag.ARTICLE and name_index == cursor.start_index + 1
    is_adjective = name_index == cursor.start_index + 1 and cursor.peek(1).key == "pour"  # "Devis annuel pour X".
    is_common_word = (is_subject_of_sentence or is_adjective) and not _is_capitalized(word)
    if not (is_name or word.key in FIRST_NAMES) or is_common_word:
        return None
    return _merge_name(cursor, name_index) if _accept_proper_name(cursor) else None


def _read_beneficiary(cursor: Cursor) -> Chunk | None:
    """Match "pour Dupont", "pour la société Verdalis" and "chantier Dupont", before any number."""
    if cursor.first.key not in ("pour", "chantier") or cursor.start_index > MAX_BENEFICIARY_INDEX:
        return None
    if any(chunk.tag in (Tag.NUMBER, Tag.WORD) for chunk in cursor.list_preceding()):
        return None
    word = cursor.find_next({Tag.ARTICLE})
    is_organization = word.key in ORGANIZATIONS and stem_word(word.key) not in PLACE_STEMS
    return _read_untitled_name(cursor) if _is_capitalized(word) or is_organization else None


def _read_phone_number(cursor: Cursor) -> Chunk | None:
    is_international = cursor.peek_behind().key == "+" and cursor.first.key.startswith("33")
    if not cursor.first.key.startswith("0") and not is_international:
        return None
    digit_count = sum(char.isdigit() for char in cursor.first.key) - is_international
    while digit_count < PHONE_DIGIT_COUNT and (group := cursor.accept_tag(Tag.NUMBER, skipping={Tag.COMMA})):
        digit_count += len(group.key) + (group.key == "0" and cursor.accept_key("un"))
    return cursor.merge_as(Tag.CONTACT_DETAIL) if digit_count >= MIN_PHONE_DIGIT_COUNT else None


def _read_access_code(cursor: Cursor) -> Chunk | None:
    """Match "code 4512" and "le code du portail, c'est le 45 12"."""
    if cursor.first.key != "code":
        return None
    if cursor.peek().tag is Tag.PREPOSITION:
        cursor.accept_tag(Tag.WORD, skipping=LINK_TAGS)
    if not cursor.accept_tag(Tag.NUMBER, skipping={Tag.ARTICLE, Tag.COMMA, Tag.SUBJECT, Tag.STOPWORD}):
        return None
    if len(cursor.peek(-1).key) == 2:
        cursor.accept_tag(Tag.NUMBER)
    is_item = cursor.peek().tag is Tag.CURRENCY or len(cursor.peek(-1).key) == 3 or cursor.peek_behind().key == "a"
    return None if is_item else cursor.merge_as(Tag.CONTACT_DETAIL)


def _read_quote_number(cursor: Cursor) -> Chunk | None:
    """Match "devis numéro 42"."""
    is_match = cursor.accept_key("numero", "n") and cursor.accept_tag(Tag.NUMBER, skipping={Tag.SPECIFICATION_UNIT})
    return cursor.merge_as(Tag.CONTACT_DETAIL) if is_match else None


def _read_floor_number(cursor: Cursor) -> Chunk | None:
    """Match "au 3e", which is otherwise a price of 3 euros."""
    is_floor = cursor.peek_behind().key in ("au", "du") and cursor.first.value < 10 and cursor.accept_key("e")
    return cursor.merge_as(Tag.SPECIFICATION) if is_floor else None


def _read_email_address(cursor: Cursor) -> Chunk | None:
    while cursor.peek().prefix == "" and cursor.peek().tag not in (Tag.COMMA, Tag.LINE_BREAK):
        cursor.advance()
    address = cursor.merge_as(Tag.CONTACT_DETAIL)
    return address if address.text.partition("@")[2][:1].isalpha() else None


def _accept_town(cursor: Cursor) -> None:
    start_index = cursor.index
    cursor.accept_tag(Tag.COMMA)
    has_preposition = cursor.accept_key("a")
    has_postcode = cursor.peek().tag is Tag.NUMBER and len(str(cursor.peek().value)) == POSTCODE_LENGTH
    cursor.advance(has_postcode)
    if not ((has_preposition or has_postcode) and _accept_proper_name(cursor)):
        cursor.index = start_index


def _read_street_name(cursor: Cursor) -> Chunk | None:
    if cursor.peek().key in ("du", "des", "les") and cursor.peek(1).tag is Tag.NUMBER:
        cursor.advance(2)
    if not _accept_proper_name(cursor):
        return None
    if _is_unknown_word(cursor.peek()) and cursor.peek(1).tag is not Tag.NUMBER:
        cursor.advance()
    _accept_town(cursor)
    return cursor.merge_as(Tag.CONTACT_DETAIL)


def _read_numbered_address(cursor: Cursor) -> Chunk | None:
    cursor.accept_key("bis", "ter")
    follows_name = cursor.find_previous(LINK_TAGS | {Tag.COMMA, Tag.STOPWORD, Tag.SUBJECT}).tag is Tag.CLIENT_NAME
    is_address_expected = follows_name or cursor.peek_behind().key == "au"
    if cursor.accept_key(*AMBIGUOUS_STREETS):
        is_address = is_address_expected or _is_capitalized(cursor.find_next(LINK_TAGS))
        return _read_street_name(cursor) if is_address else None
    cursor.accept_key(",")
    return _read_street_name(cursor) if cursor.accept_key(*STREETS) else None


def _read_unnumbered_address(cursor: Cursor) -> Chunk | None:
    if cursor.first.key in AMBIGUOUS_STREETS:
        is_address = cursor.find_previous({Tag.COMMA}).tag is Tag.CLIENT_NAME and cursor.peek().key in (
            "des",
            "du",
            "les",
        )
    else:
        is_address = cursor.first.key in STREETS and cursor.peek_behind().tag not in LINK_TAGS | {Tag.WORD}
    return _read_street_name(cursor) if is_address else None


def _read_details_after_name(cursor: Cursor) -> Chunk:
    """Consume a town, and a note in parentheses that holds no price."""
    _accept_town(cursor)
    keys = [chunk.key for chunk in cursor.chunks[cursor.index : cursor.index + MAX_LOOKAROUND]]
    note_length = keys.index(")") + 1 if keys[:1] == ["("] and ")" in keys else 0
    if all(cursor.peek(offset).tag is not Tag.CURRENCY for offset in range(note_length)):
        cursor.advance(note_length)
    return cursor.first


NAME_RULES: RuleTable = {
    Tag.TITLE: (_read_titled_name,),
    Tag.CLIENT_CUE: (_read_untitled_name,),
    Tag.PREPOSITION: (_read_beneficiary,),
    Tag.WORD: (_read_beneficiary, _read_company_name),
}
CONTACT_RULES: RuleTable = {
    Tag.NUMBER: (_read_phone_number, _read_numbered_address, _read_floor_number),
    Tag.SPECIFICATION: (_read_phone_number,),
    Tag.WORD: (_read_unnumbered_address, _read_access_code, _read_email_address),
    Tag.CLIENT_CUE: (_read_quote_number,),
    Tag.CLIENT_NAME: (_read_details_after_name,),
}
