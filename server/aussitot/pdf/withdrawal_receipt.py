from datetime import datetime

from aussitot.formatting import format_date, format_date_time
from aussitot.pdf import styles
from aussitot.pdf.elements import create_card, create_gap, create_paragraph
from aussitot.pdf.header import create_issuer_block, create_recipient_block
from aussitot.pdf.pages import render_pages
from aussitot.pdf.types import QuoteDocument


def render_withdrawal_receipt(quote: QuoteDocument, withdrawn_at: datetime) -> bytes:
    acknowledgement = (
        f"{quote.issuer.name} a reçu en ligne, le {format_date_time(withdrawn_at)} (heure de Paris), "
        f"votre rétractation du contrat conclu par le devis {quote.number} du {format_date(quote.issue_date)}."
    )
    flowables = [
        *create_issuer_block(quote),
        create_gap(32),
        create_paragraph("Accusé de réception de rétractation", styles.PAGE_TITLE),
        create_gap(),
        create_card([create_recipient_block(quote.recipient)], [styles.CONTENT_WIDTH]),
        create_gap(),
        create_paragraph(acknowledgement),
    ]
    return render_pages(flowables, f"Rétractation du devis {quote.number}", quote.issuer.name)
