from aussitot.records import CompanyRecord


class StoredFile(CompanyRecord, table=True):
    __tablename__ = "files"

    media_type: str
    byte_count: int
    sha256: str
    content: bytes
