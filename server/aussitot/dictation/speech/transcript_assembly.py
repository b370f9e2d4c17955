"""The stages that turn the output of the decoding passes into a transcript."""

from aussitot.dictation.speech.decoding_pass import TimedWord
from aussitot.dictation.speech.homophones import repair_homophones
from aussitot.dictation.speech.uncertainty import propagate_uncertainty
from aussitot.dictation.speech.word_classes import is_number_word
from aussitot.dictation.transcript import Transcript, TranscriptWord


def assemble_transcript(timed_words: list[TimedWord]) -> Transcript:
    return Transcript.from_words(propagate_uncertainty(repair_homophones(_convert_words(timed_words))))


def _convert_words(timed_words: list[TimedWord]) -> list[TranscriptWord]:
    """Turn times into pauses, and split numbers at their hyphens, which the recogniser places arbitrarily."""
    words: list[TranscriptWord] = []
    previous_end_seconds = 0.0
    for word in timed_words:
        first_text, *other_texts = word.text.split("-") if is_number_word(word.text) else [word.text]
        words.append(TranscriptWord(first_text, word.confidence, max(word.start_seconds - previous_end_seconds, 0.0)))
        words += [TranscriptWord(text, word.confidence) for text in other_texts]
        previous_end_seconds = word.end_seconds
    return words
