from aussitot.config import Settings
from aussitot.quotes.models import Quote


def build_sign_url(settings: Settings, quote: Quote) -> str:
    """Return the address of the signing page of an issued quote."""
    return f"{str(settings.public_url).rstrip('/')}/sign/{quote.sign_link_token}"
