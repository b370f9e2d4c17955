from typing import Annotated

from pydantic import StringConstraints

from aussitot.api.schemas import ApiModel


class ExportCsvFile(ApiModel):
    file_name: str
    content: Annotated[str, StringConstraints(strip_whitespace=False)]
    """Starts with a byte order mark: write it as UTF-8, unchanged."""


class ExportDocument(ApiModel):
    path: str
    """The API path that returns the bytes."""
    file_name: str
    """Unique in the export, with its directory: `Devis/D-2027-0001.pdf`."""
    year: int
    byte_count: int


class ExportRead(ApiModel):
    csv_files: list[ExportCsvFile]
    documents: list[ExportDocument]
    """Sorted by year, then by file name."""
