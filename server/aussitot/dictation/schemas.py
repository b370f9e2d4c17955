from typing import Annotated, Literal, Self
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field, model_validator
from pydantic_core import PydanticCustomError

from aussitot.api.schemas import ApiModel
from aussitot.dictation.failure import DictationFailure
from aussitot.dictation.models import Dictation, DictationState
from aussitot.dictation.speech.audio import MAX_SAMPLE_RATE, MIN_SAMPLE_RATE
from aussitot.errors import ErrorCode
from aussitot.pricing.schemas import Label, Percent, Quantity, UnitPrice, VatRate
from aussitot.pricing.types import LineKind, ReviewReason, Unit

TranscriptText = Annotated[str, Field(min_length=1, max_length=10_000)]


class DictationCreate(ApiModel):
    id: UUID
    audio: UploadFile | None = None
    transcript: TranscriptText | None = None

    @model_validator(mode="after")
    def require_one_source(self) -> Self:
        if (self.audio is None) == (self.transcript is None):
            raise PydanticCustomError("one_source_required", "exactly one of audio and transcript is required")
        return self


class DictationUpdate(ApiModel):
    transcript: TranscriptText


class DictationLine(ApiModel):
    label: Label
    qty: Quantity
    unit: Unit
    unit_price_ht: UnitPrice
    vat_rate: VatRate
    kind: LineKind
    source_text: str
    review_reason: ReviewReason | None
    library_item_id: UUID | None


class DictationResult(ApiModel):
    transcript: str | None = Field(description="With numbers as digits. Null until the audio is transcribed.")
    lines: list[DictationLine]
    client_name: str | None = None
    client_id: UUID | None = Field(default=None, description="Set when `clientName` matches exactly one client.")
    discount_percent: Percent | None = None
    deposit_percent: Percent | None = None
    validity_days: int | None = None


class DictationRead(DictationResult):
    id: UUID
    state: DictationState
    error: DictationFailure | None
    duration_sec: int

    @classmethod
    def from_record(cls, dictation: Dictation) -> Self:
        return cls.model_validate(dictation.model_dump() | (dictation.result or {"transcript": None, "lines": []}))


class StreamStartMessage(ApiModel):
    """The app's first message. Binary messages of mono little-endian int16 samples follow without waiting."""

    type: Literal["start"]
    session_token: str
    sample_rate: int = Field(ge=MIN_SAMPLE_RATE, le=MAX_SAMPLE_RATE)


class StreamEndMessage(ApiModel):
    """The app's last message, with the number of samples that it recorded."""

    type: Literal["end"]
    sample_count: int


class StreamPartialMessage(DictationResult):
    """The server's result so far, which replaces the previous one."""

    type: Literal["partial"]


class StreamResultMessage(ApiModel):
    """The server's last message, sent once the dictation is stored."""

    type: Literal["result"]
    dictation: DictationRead


class StreamErrorMessage(ApiModel):
    """The server's last message when it has stored nothing. The app uploads the recording instead."""

    type: Literal["error"]
    code: ErrorCode
    detail: str


StreamMessage = StreamStartMessage | StreamEndMessage | StreamPartialMessage | StreamResultMessage | StreamErrorMessage
