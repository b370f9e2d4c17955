"""The pipeline that turns a transcript into a quote."""

from weakref import WeakKeyDictionary

from aussitot.dictation.structuring.lexing.disambiguation import disambiguate_chunks
from aussitot.dictation.structuring.lexing.normalization import normalize_transcript
from aussitot.dictation.structuring.lexing.tagger import tag_tokens
from aussitot.dictation.structuring.library import LibraryIndex
from aussitot.dictation.structuring.output.lines import build_lines
from aussitot.dictation.structuring.parsing.client import extract_client_name
from aussitot.dictation.structuring.parsing.corrections import apply_corrections
from aussitot.dictation.structuring.parsing.dimensions import merge_dimensions
from aussitot.dictation.structuring.parsing.measures import merge_measures
from aussitot.dictation.structuring.parsing.prices import merge_prices
from aussitot.dictation.structuring.parsing.quote_fields import extract_quote_fields
from aussitot.dictation.structuring.segmentation.amendments import apply_amendments
from aussitot.dictation.structuring.segmentation.removals import build_segments
from aussitot.dictation.structuring.tokenizer import tokenize_text
from aussitot.dictation.structuring.types import StructuredQuote, StructuringContext
from aussitot.dictation.transcript import Transcript


class RuleBasedStructurer:
    def __init__(self) -> None:
        self._library_indexes: WeakKeyDictionary[StructuringContext, LibraryIndex] = WeakKeyDictionary()

    def structure_transcript(self, transcript: Transcript, context: StructuringContext) -> StructuredQuote:
        display_text = normalize_transcript(transcript)
        tokens = tokenize_text(display_text.text, display_text.uncertain_offsets)
        chunks = disambiguate_chunks(tag_tokens(tokens))
        chunks, client_name = extract_client_name(chunks)
        chunks = merge_prices(merge_dimensions(merge_measures(chunks)))
        chunks = apply_corrections(chunks)
        chunks, fields = extract_quote_fields(chunks)
        segments = apply_amendments(build_segments(chunks, self._get_library_index(context)))
        return StructuredQuote(
            lines=build_lines(segments, fields, context, display_text.text),
            display_text=display_text.text,
            client_name=client_name,
            discount_percent=fields.discount_percent,
            deposit_percent=fields.deposit_percent,
            validity_days=fields.validity_days,
        )

    def _get_library_index(self, context: StructuringContext) -> LibraryIndex:
        if context not in self._library_indexes:
            self._library_indexes[context] = LibraryIndex(context.library)
        return self._library_indexes[context]
