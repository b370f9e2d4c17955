"""All statutory text, and when each part applies. docs/legal-mentions.md gives the sources."""

from decimal import Decimal

from stdnum.fr import siren, siret

from aussitot.formatting import format_date, format_money, format_percent
from aussitot.pdf.types import Document, DocumentLine, InvoiceDocument, Issuer, QuoteDocument, Recipient
from aussitot.pricing.totals import Totals, compute_deposit, compute_vat_subtotal
from aussitot.pricing.types import Unit, VatRegime

ENERGY_VAT_RATE = Decimal("5.5")
REDUCED_VAT_RATES = {ENERGY_VAT_RATE, Decimal(10)}

FREE_QUOTE = "Devis gratuit"
APPROVAL = "Bon pour accord"
VAT_REGIME_MENTIONS = {
    VatRegime.EXEMPT: "TVA non applicable, art. 293 B du CGI",
    VatRegime.REVERSE_CHARGE: "Autoliquidation : la TVA est due par le preneur.",
}
LATE_PAYMENT_TERMS = (
    "Tout retard de paiement entraîne des pénalités au taux de refinancement de la BCE majoré de 10 points, "
    "et une indemnité forfaitaire de 40\u00a0€ pour frais de recouvrement."
)
WITHDRAWAL_NOTICE = (
    "Vous disposez de 14 jours à compter de la signature pour vous rétracter, sans avoir à donner de motif. "
    "Envoyez à l’entreprise, avant la fin de ce délai, le formulaire joint au devis ou toute autre déclaration claire. "
    "Pour un devis signé à votre domicile, aucun paiement ne peut vous être demandé pendant 7 jours."
)
WITHDRAWAL_BUTTON = "Renoncer au contrat ici"
WITHDRAWAL_CONFIRMATION_BUTTON = "Confirmer la rétractation"
WITHDRAWAL_STATEMENT = "J’ai pris connaissance de mon droit de me rétracter dans les 14 jours."
URGENT_REPAIR_STATEMENT = (
    "J’ai expressément demandé ce dépannage urgent. Le droit de rétractation ne s’applique pas aux travaux "
    "et aux pièces strictement nécessaires pour répondre à l’urgence."
)
WITHDRAWAL_FORM_FIELDS = (
    "Commandé le (*)/reçu le (*) :",
    "Nom du (des) consommateur(s) :",
    "Adresse du (des) consommateur(s) :",
    "Signature du (des) consommateur(s) (uniquement en cas de notification du présent formulaire sur papier) :",
    "Date :",
)
WITHDRAWAL_FORM_INSTRUCTION = (
    "(Veuillez compléter et renvoyer le présent formulaire uniquement si vous souhaitez vous rétracter du contrat.)"
)
WITHDRAWAL_FORM_DECLARATION = (
    "Je/nous (*) vous notifie/notifions (*) par la présente ma/notre (*) rétractation du contrat portant sur la vente "
    "du bien (*)/pour la prestation de services (*) ci-dessous :"
)
WITHDRAWAL_FORM_FOOTNOTE = "(*) Rayez la mention inutile."


def join_parts(separator: str, *parts: str | None) -> str:
    return separator.join(part for part in parts if part)


def format_withdrawal_addressee(issuer: Issuer) -> str:
    return f"À l’attention de {join_parts(', ', issuer.name, *issuer.address.splitlines(), issuer.email)} :"


def format_legal_name(issuer: Issuer) -> str:
    return f"{issuer.name} EI" if issuer.is_sole_trader and "EI" not in issuer.name.split() else issuer.name


def format_incorporation(issuer: Issuer) -> str:
    if issuer.is_sole_trader or not issuer.legal_form:
        return ""
    capital = f" au capital de {format_money(issuer.share_capital)}" if issuer.share_capital else ""
    return join_parts(" · ", issuer.legal_form + capital, issuer.rcs_city and f"RCS {issuer.rcs_city}")


def format_issuer_identifiers(issuer: Issuer, vat_regime: VatRegime) -> str:
    pending_mention = "SIRET en cours d’attribution" if issuer.siret_pending else None
    registration = f"SIRET {siret.format(issuer.siret)}" if issuer.siret else pending_mention
    vat_number = None if vat_regime is VatRegime.EXEMPT else issuer.vat_number
    return join_parts(" · ", registration, vat_number and f"TVA {vat_number}")


def format_recipient_identifiers(recipient: Recipient) -> str:
    if not recipient.is_business:
        return ""
    return join_parts(
        " · ",
        recipient.siren and f"SIREN {siren.format(recipient.siren)}",
        recipient.vat_number and f"TVA {recipient.vat_number}",
    )


def is_consumer(recipient: Recipient | None) -> bool:
    """A draft without a client is previewed as a consumer's."""
    return recipient is None or not recipient.is_business


def has_withdrawal_right(recipient: Recipient | None, is_urgent_repair: bool) -> bool:
    return is_consumer(recipient) and not is_urgent_repair


def get_tax_suffix(vat_regime: VatRegime) -> str:
    """Return the word that qualifies an amount to pay."""
    return "TTC" if vat_regime is VatRegime.STANDARD else "net"


def format_hourly_rate(document: Document, line: DocumentLine) -> str | None:
    """Without VAT, the unit price column already gives this rate."""
    is_consumer_quote = isinstance(document, QuoteDocument) and is_consumer(document.recipient)
    if not is_consumer_quote or line.unit is not Unit.HOUR or document.vat_regime is not VatRegime.STANDARD:
        return None
    hour = compute_vat_subtotal(line.vat_rate, line.unit_price_ht, document.vat_regime)
    return f"Taux horaire : {format_money(hour.base + hour.vat)} TTC"


def format_vat_certification(totals: Totals, certifier: str, effect_clause: str) -> str:
    charged_rates = {subtotal.rate for subtotal in totals.vat_breakdown if subtotal.vat}
    if not charged_rates & REDUCED_VAT_RATES:
        return ""
    energy_clause = " et qu’ils ont la nature de travaux de rénovation énergétique"
    return (
        f"{certifier} certifie, en qualité de preneur de la prestation, que les travaux réalisés concernent des locaux "
        f"à usage d’habitation achevés depuis plus de deux ans et qu’ils {effect_clause}, sur une période de deux ans "
        "au plus, de concourir à la production d’un immeuble neuf au sens du 2° du 2 du I de l’article 257 du CGI, "
        "ni d’entraîner une augmentation de la surface de plancher des locaux existants supérieure à 10\u00a0%"
        f"{energy_clause if ENERGY_VAT_RATE in charged_rates else ''}."
    )


def list_deposit_amounts(quote: QuoteDocument) -> list[tuple[str, int]]:
    """Return the labelled deposit and balance, or nothing if no deposit is asked."""
    if not quote.deposit_percent:
        return []
    deposit = compute_deposit(quote.totals, quote.vat_regime, quote.deposit_percent).total_ttc
    return [
        (f"Acompte de {format_percent(quote.deposit_percent)}", deposit),
        ("Solde à la fin des travaux", quote.totals.total_ttc - deposit),
    ]


def list_approval_statements(quote: QuoteDocument) -> list[str]:
    """Return what the client approves by signing: on paper, on the signing page or on the owner's phone."""
    total = f"{format_money(quote.totals.total_ttc)}\u00a0{get_tax_suffix(quote.vat_regime)}"
    client_name = quote.recipient.name if quote.recipient else "…"
    statements = [
        f"J’ai lu ce devis et ses conditions, et je l’accepte pour un montant de {total}.",
        format_vat_certification(quote.totals, f"Je soussigné(e) {client_name}", "n’auront pas pour effet"),
    ]
    if is_consumer(quote.recipient):
        statements.append(URGENT_REPAIR_STATEMENT if quote.is_urgent_repair else WITHDRAWAL_STATEMENT)
    return [statement for statement in statements if statement]


def list_schedule(document: Document) -> list[tuple[str, str]]:
    if isinstance(document, QuoteDocument):
        return [("Début des travaux", document.work_start), ("Durée estimée", document.work_duration)]
    if isinstance(document, InvoiceDocument) and document.completed_on:
        return [("Fin des travaux", format_date(document.completed_on))]
    return []


def list_quote_terms(quote: QuoteDocument) -> list[tuple[str, str]]:
    day_count = quote.issuer.payment_terms_days
    delay = f"sous {day_count} {'jours' if day_count > 1 else 'jour'} à compter" if day_count else "à réception"
    return [
        ("Règlement", f"{delay} de la facture."),
        ("Conditions", quote.conditions),
        ("Gestion des déchets", quote.waste_management),
    ]


def format_insurance(issuer: Issuer) -> str:
    if issuer.insurance is None:
        return ""
    return join_parts(
        ", ",
        issuer.insurance.insurer_name,
        issuer.insurance.policy_number and f"contrat n° {issuer.insurance.policy_number}",
        issuer.insurance.coverage_area and f"zone couverte : {issuer.insurance.coverage_area}",
    )


def list_quote_mentions(quote: QuoteDocument) -> list[tuple[str, str]]:
    mentions = []
    if is_consumer(quote.recipient) and (mediator := quote.issuer.mediator):
        contact = join_parts(", ", mediator.name, *mediator.address.splitlines(), mediator.website)
        mentions.append(("Médiateur de la consommation", contact))
    if has_withdrawal_right(quote.recipient, quote.is_urgent_repair):
        mentions.append(("Droit de rétractation", WITHDRAWAL_NOTICE))
    return mentions


def list_invoice_mentions(invoice: InvoiceDocument) -> list[tuple[str, str]]:
    certifier = "Par le règlement de la présente facture, le client"
    return [
        ("Escompte pour paiement anticipé", "néant"),
        ("Pénalités de retard", "" if is_consumer(invoice.recipient) else LATE_PAYMENT_TERMS),
        ("TVA à taux réduit", format_vat_certification(invoice.totals, certifier, "n’ont pas eu pour effet")),
    ]


def list_closing_mentions(document: Document) -> list[tuple[str, str]]:
    """Return the labels and texts of the small print. An empty text does not apply."""
    mentions = [("Assurance décennale", format_insurance(document.issuer))]
    if isinstance(document, QuoteDocument):
        mentions += list_quote_mentions(document)
    if isinstance(document, InvoiceDocument):
        mentions += list_invoice_mentions(document)
    return mentions
