"""The VAT breakdown at left and the totals at right."""

from reportlab.platypus import Flowable, KeepTogether

from aussitot.formatting import format_date, format_money, format_percent
from aussitot.pdf import mentions, styles
from aussitot.pdf.elements import create_gap, create_paragraph, create_table, set_padding
from aussitot.pdf.types import CreditNoteDocument, DepositDeduction, Document, InvoiceDocument, QuoteDocument
from aussitot.pricing.totals import Totals
from aussitot.pricing.types import VatRegime

VAT_COLUMN_WIDTHS = (80, 85, 75)
TOTALS_COLUMN_WIDTHS = (130, 105)

AmountRow = tuple[str, int]


def get_deduction(document: Document) -> DepositDeduction | None:
    return document.deduction if isinstance(document, InvoiceDocument) else None


def create_vat_table(heading: str, totals: Totals) -> Flowable:
    rows = [
        [format_percent(subtotal.rate), format_money(subtotal.base), format_money(subtotal.vat)]
        for subtotal in totals.vat_breakdown
    ]
    commands = [
        *set_padding(styles.CARD_PADDING, 2.5),
        ("FONT", (0, 0), (-1, 0), styles.SEMIBOLD_FONT, 7.5, 11),
        ("FONT", (0, 1), (-1, -1), styles.FIGURES_FONT, 8, 10),
        ("TEXTCOLOR", (0, 0), (-1, -1), styles.SECONDARY_COLOR),
        ("ALIGN", (1, 0), (-1, -1), "RIGHT"),
        ("LINEBELOW", (0, 0), (-1, 0), 0.5, styles.BORDER_COLOR),
    ]
    return create_table([[heading, "Base HT", "TVA"], *rows], VAT_COLUMN_WIDTHS, commands)


def create_note(text: str) -> Flowable:
    paragraph = create_paragraph(text, styles.TERMS)
    return create_table([[paragraph]], [sum(VAT_COLUMN_WIDTHS)], set_padding(styles.CARD_PADDING, 2.5))


def create_vat_details(document: Document) -> list[Flowable]:
    if document.vat_regime is not VatRegime.STANDARD:
        return [create_note(mentions.VAT_REGIME_MENTIONS[document.vat_regime])]
    if deduction := get_deduction(document):
        deposit_table = create_vat_table("TVA de l’acompte", deduction.deposit_totals)
        return [deposit_table, create_gap(4), create_vat_table("TVA du solde", document.totals)]
    return [create_vat_table("Taux de TVA", document.totals)]


def list_subtotal_rows(document: Document) -> list[AmountRow]:
    deduction = get_deduction(document)
    totals = deduction.work_totals if deduction else document.totals
    rows = []
    if totals.discount_ht:
        rows.append(("Total HT avant remise", totals.total_ht + totals.discount_ht))
        rows.append((f"Remise de {format_percent(document.discount_percent)}", -totals.discount_ht))
    rows.append(("Total HT", totals.total_ht))
    if document.vat_regime is VatRegime.STANDARD:
        rows.append(("Total TVA", totals.total_vat))
        if deduction:
            rows.append(("Total TTC", totals.total_ttc))
    if deduction:
        rows.append(("Acompte déjà facturé", -deduction.deposit_totals.total_ttc))
    return rows


def get_total_label(document: Document) -> str:
    if isinstance(document, CreditNoteDocument):
        return "Avoir"
    return "Solde" if get_deduction(document) else "Total"


def create_totals_table(document: Document) -> Flowable:
    subtotal_rows = list_subtotal_rows(document)
    total_row = (
        f"{get_total_label(document)} {mentions.get_tax_suffix(document.vat_regime)}",
        document.totals.total_ttc,
    )
    deposit_rows = mentions.list_deposit_amounts(document) if isinstance(document, QuoteDocument) else []
    rows = [[label, format_money(amount)] for label, amount in [*subtotal_rows, total_row, *deposit_rows]]
    total_index = len(subtotal_rows)
    total_label_cell, total_amount_cell = (0, total_index), (1, total_index)
    commands = [
        *set_padding(styles.CARD_PADDING, 1.5),
        ("TEXTCOLOR", (0, 0), (0, -1), styles.SECONDARY_COLOR),
        ("FONTNAME", (1, 0), (1, -1), styles.FIGURES_FONT),
        ("ALIGN", (1, 0), (1, -1), "RIGHT"),
        ("BOTTOMPADDING", (0, total_index - 1), (1, total_index - 1), 5),
        ("LINEABOVE", total_label_cell, total_amount_cell, 1.2, styles.BLUE),
        ("TOPPADDING", total_label_cell, total_amount_cell, 5),
        ("FONT", total_label_cell, total_label_cell, styles.SEMIBOLD_FONT, 13, 18),
        ("FONT", total_amount_cell, total_amount_cell, styles.SEMIBOLD_FIGURES_FONT, 13, 18),
        ("TEXTCOLOR", total_label_cell, total_label_cell, styles.TEXT_COLOR),
        ("TEXTCOLOR", total_amount_cell, total_amount_cell, styles.BLUE),
    ]
    return create_table(rows, TOTALS_COLUMN_WIDTHS, commands)


def create_totals_block(document: Document) -> Flowable:
    details = create_vat_details(document)
    if deduction := get_deduction(document):
        invoice_date = format_date(deduction.invoice_date)
        details.append(create_note(f"Acompte : facture {deduction.invoice_number} du {invoice_date}"))
    totals_width = sum(TOTALS_COLUMN_WIDTHS)
    row = [details, create_totals_table(document)]
    return KeepTogether([create_table([row], [styles.CONTENT_WIDTH - totals_width, totals_width])])
