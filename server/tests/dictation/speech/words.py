from aussitot.dictation.speech.decoding_pass import TimedWord
from aussitot.dictation.structuring.lexing.normalization import MIN_CERTAIN_CONFIDENCE

WORD_SECONDS = 0.3


def build_words(text):
    """Parse "pose de:0.4 carrelage _": a colon gives a confidence, and "_" extends the previous word by one slot."""
    words = []
    for index, token in enumerate(text.split()):
        start_seconds, end_seconds = index * WORD_SECONDS, (index + 1) * WORD_SECONDS
        if token == "_":
            words[-1] = TimedWord(words[-1].text, words[-1].start_seconds, end_seconds, words[-1].confidence)
        else:
            word, _, confidence = token.partition(":")
            words.append(TimedWord(word, start_seconds, end_seconds, float(confidence or 1)))
    return words


def join_words(words):
    return " ".join(word.text for word in words)


def list_uncertain_words(words):
    return [word.text for word in words if word.confidence < MIN_CERTAIN_CONFIDENCE]
