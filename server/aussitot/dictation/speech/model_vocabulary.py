"""Makes words that the speech model lacks recognisable, by spelling them with words that it has."""

from collections.abc import Callable, Iterable
from functools import cache

from aussitot.dictation.speech.data_files import load_data_file
from aussitot.dictation.speech.decoding_pass import TimedWord

SOUND_ALIKES: dict[str, str] = load_data_file("sound_alikes")
TERMS_BY_SOUND_ALIKE = {tuple(sound_alike.split()): term for term, sound_alike in SOUND_ALIKES.items()}
MAX_SOUND_ALIKE_LENGTH = max(map(len, TERMS_BY_SOUND_ALIKE))
ELIDED_ARTICLES = {"d'": "de", "l'": "le"}


def respell_phrases(phrases: Iterable[str], is_model_word: Callable[[str], bool]) -> list[str]:
    """Rewrite `phrases` with the model's words only. A word that has no equivalent is dropped."""

    @cache
    def respell_word(word: str) -> list[str]:
        singular = word.removesuffix("s").removesuffix("x")
        for spelling in (word, singular, f"{word}s", f"{word}x"):
            if is_model_word(spelling):
                return [spelling]
            if spelling in SOUND_ALIKES:
                return SOUND_ALIKES[spelling].split()
        if word[:2] in ELIDED_ARTICLES:
            return [ELIDED_ARTICLES[word[:2]], *respell_word(word[2:])]
        if "-" in word:
            return [spelling for part in word.split("-") for spelling in respell_word(part)]
        return []

    return [" ".join(spelling for word in phrase.split() for spelling in respell_word(word)) for phrase in phrases]


def restore_trade_terms(words: list[TimedWord]) -> list[TimedWord]:
    """Replace each sound-alike sequence with its trade term."""
    restored_words: list[TimedWord] = []
    index = 0
    while index < len(words):
        word, word_count = _match_trade_term(words[index : index + MAX_SOUND_ALIKE_LENGTH])
        restored_words.append(word)
        index += word_count
    return restored_words


def _match_trade_term(words: list[TimedWord]) -> tuple[TimedWord, int]:
    """Return the longest term at the start of `words`, or else the first word, with the count of words consumed."""
    for word_count in range(len(words), 0, -1):
        parts = words[:word_count]
        if term := TERMS_BY_SOUND_ALIKE.get(tuple(part.text for part in parts)):
            confidence = min(part.confidence for part in parts)
            return TimedWord(term, parts[0].start_seconds, parts[-1].end_seconds, confidence), word_count
    return words[0], 1
