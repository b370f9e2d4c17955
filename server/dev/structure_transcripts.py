"""Reads one JSON dictation case a line on standard input, and prints one JSON result a line.

A case has either a `transcript` or an `audio_path`.
"""

import argparse
import json
import os
import sys
from contextlib import redirect_stdout
from decimal import Decimal
from functools import cache
from pathlib import Path
from typing import Any
from uuid import uuid4

from aussitot.companies.trades import TradeCode
from aussitot.dictation.speech.audio import decode_audio
from aussitot.dictation.speech.types import BYTES_PER_SECOND, RecognitionHints
from aussitot.dictation.speech.vosk_transcriber import VoskTranscriber
from aussitot.dictation.structuring.structurer import RuleBasedStructurer
from aussitot.dictation.structuring.types import LibraryEntry, StructuredQuote, StructuringContext
from aussitot.dictation.transcript import Transcript
from aussitot.pricing.types import LineKind, Unit
from dev.speech_model import prepare_speech_model

JsonObject = dict[str, Any]


STREAM_BUFFER_BYTES = BYTES_PER_SECOND // 10


@cache
def load_transcriber() -> VoskTranscriber:
    configured_path = os.environ.get("SPEECH_MODEL_PATH")
    with redirect_stdout(sys.stderr):
        return VoskTranscriber(prepare_speech_model(Path(configured_path) if configured_path else None))


def transcribe_case(case: JsonObject, is_streamed: bool) -> Transcript:
    hints = RecognitionHints(TradeCode(case["trade"]), tuple(item["label"] for item in case["library"]))
    recognition = load_transcriber().open_recognition(hints)
    pcm = decode_audio(Path(case["audio_path"]).read_bytes())
    if is_streamed:
        for offset in range(0, len(pcm), STREAM_BUFFER_BYTES):
            recognition.feed_audio(pcm[offset : offset + STREAM_BUFFER_BYTES])
            recognition.get_partial_transcript()
    else:
        recognition.feed_audio(pcm)
    return recognition.finish_transcript()


def build_context(case: JsonObject) -> StructuringContext:
    library = tuple(
        LibraryEntry(
            id=uuid4(),
            label=item["label"],
            unit=Unit(item["unit"]),
            unit_price_ht=item["unit_price_cents"],
            vat_rate=Decimal(item["vat_rate"]),
            kind=LineKind.SUPPLY,
        )
        for item in case["library"]
    )
    return StructuringContext(Decimal(case["default_vat_rate"]), library=library)


def serialize_quote(quote: StructuredQuote) -> str:
    lines = [
        {
            "label": line.label,
            "quantity": line.qty,
            "unit": line.unit,
            "unit_price_cents": line.unit_price_ht,
            "vat_rate": line.vat_rate,
            "needs_review": line.review_reason is not None,
        }
        for line in quote.lines
    ]
    result = {
        "lines": lines,
        "client_name": quote.client_name,
        "discount_percent": quote.discount_percent,
        "deposit_percent": quote.deposit_percent,
        "validity_days": quote.validity_days,
    }
    return json.dumps(result, default=str)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--stream", action="store_true", help="feed audio in small buffers, as a live dictation does")
    arguments = parser.parse_args()
    structurer = RuleBasedStructurer()
    for input_line in sys.stdin:
        case = json.loads(input_line)
        transcript = transcribe_case(case, arguments.stream) if "audio_path" in case else Transcript(case["transcript"])
        quote = structurer.structure_transcript(transcript, build_context(case))
        print(serialize_quote(quote))


if __name__ == "__main__":
    main()
