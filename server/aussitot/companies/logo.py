from aussitot.companies.context import CompanyContext
from aussitot.companies.images import JPEG_MEDIA_TYPE, convert_to_jpeg
from aussitot.companies.service import lock_company
from aussitot.errors import ErrorCode, NotFoundError
from aussitot.files.models import StoredFile
from aussitot.files.service import delete_file, get_file, store_file

MAX_LOGO_BYTES = 5_000_000
# 300 dpi at 5 cm. A PDF embeds a JPEG as it is, so the logo adds almost no rendering time.
MAX_LOGO_SIDE_PIXELS = 600


def get_logo(context: CompanyContext) -> StoredFile:
    if context.company.logo_file_id is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"company_id={context.company.id} has no logo")
    return get_file(context.session, context.company.logo_file_id)


def delete_logo(context: CompanyContext) -> None:
    lock_company(context.session, context.company)
    if context.company.logo_file_id is not None:
        delete_file(context.session, context.company.logo_file_id)
        context.company.logo_file_id = None


def replace_logo(context: CompanyContext, content: bytes) -> None:
    jpeg_content = convert_to_jpeg(content, MAX_LOGO_SIDE_PIXELS)
    delete_logo(context)
    context.company.logo_file_id = store_file(context.session, context.company.id, jpeg_content, JPEG_MEDIA_TYPE).id
