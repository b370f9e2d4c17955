"""An invoice's bank details and transfer QR code."""

from decimal import Decimal

from reportlab.graphics.barcode.qr import QrCode
from reportlab.platypus import Flowable
from stdnum import iban

from aussitot.formatting import format_date, format_money
from aussitot.pdf import styles
from aussitot.pdf.elements import create_card, create_gap, create_labelled_paragraphs, create_paragraph
from aussitot.pdf.types import InvoiceDocument

QR_CODE_SIZE = 78
QR_CODE_HINT_WIDTH = 140
MAX_BENEFICIARY_LENGTH = 70


def build_transfer_payload(invoice: InvoiceDocument, account_number: str) -> str:
    """Return the EPC069-12 payload: one field a line, with no purpose code and no structured reference."""
    beneficiary = " ".join(invoice.issuer.name.split())[:MAX_BENEFICIARY_LENGTH]
    amount = f"EUR{Decimal(invoice.totals.total_ttc) / 100:.2f}"
    bic = invoice.issuer.bic or ""
    return "\n".join(["BCD", "002", "1", "SCT", bic, beneficiary, account_number, amount, "", "", invoice.number])


def create_payment_block(invoice: InvoiceDocument) -> list[Flowable]:
    account_number = invoice.issuer.iban
    if not account_number or invoice.totals.total_ttc <= 0:
        return []
    rows = [
        ("Montant", f"{format_money(invoice.totals.total_ttc)}, au plus tard le {format_date(invoice.due_date)}"),
        ("IBAN", iban.format(account_number)),
        ("BIC", invoice.issuer.bic or ""),
        ("Référence à indiquer", invoice.number),
    ]
    details = [
        create_paragraph("Règlement par virement", styles.HEADING),
        create_gap(6),
        *create_labelled_paragraphs(rows, styles.BANK_DETAIL),
    ]
    hint = create_paragraph("Scannez ce code avec votre application bancaire", styles.RIGHT_DETAIL)
    # The card's padding is the code's quiet zone.
    payload = build_transfer_payload(invoice, account_number)
    qr_code = QrCode(payload, width=QR_CODE_SIZE, height=QR_CODE_SIZE, qrLevel="M", qrBorder=0)
    qr_code_width = QR_CODE_SIZE + 2 * styles.CARD_PADDING
    column_widths = [styles.CONTENT_WIDTH - QR_CODE_HINT_WIDTH - qr_code_width, QR_CODE_HINT_WIDTH, qr_code_width]
    return [create_card([details, [create_gap(26), hint], qr_code], column_widths)]
