from fastapi import UploadFile
from pydantic import Field

from aussitot.api.schemas import ApiModel, InputDate, Name, ShortText
from aussitot.quotes.schemas import Revision


class RemoteSignatureCreate(ApiModel):
    signer_name: Name
    image_base64: str = Field(description="A PNG of dark ink on a light or transparent ground, or its data URL.")


class DeviceSignatureCreate(RemoteSignatureCreate):
    revision: Revision


class PaperSignatureCreate(ApiModel):
    signed_on: InputDate
    file: UploadFile


class RemoteRefusalCreate(ApiModel):
    reason: ShortText = ""


class ApprovalStatementsRead(ApiModel):
    statements: list[str]
    withdrawal_notice: str | None


class PushTokenCreate(ApiModel):
    token: str = Field(pattern=r"^[!-~]{1,200}$")
