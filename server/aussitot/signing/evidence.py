"""What the signed copy says about a signature."""

from datetime import datetime

from aussitot.clock import to_business_date
from aussitot.formatting import format_date, format_date_time
from aussitot.pdf.signed_copy import SignatureEvidence
from aussitot.quotes.models import SignatureMode
from aussitot.signing.models import Signature

MODE_LABELS = {
    SignatureMode.DEVICE: "Sur place, sur le téléphone de l’entreprise",
    SignatureMode.REMOTE: "À distance, par le lien de signature",
    SignatureMode.PAPER: "Sur papier, selon la déclaration de l’entreprise",
}


def build_evidence(signature: Signature, image: bytes, recorded_at: datetime) -> SignatureEvidence:
    signed_on = format_date(to_business_date(signature.signed_at))
    recording_time = f"{format_date_time(recorded_at)} (heure de Paris)"
    is_paper = signature.mode is SignatureMode.PAPER
    if is_paper:
        caption = f"Signé sur papier le {signed_on}.\nVoir l’exemplaire en dernière page."
        rows = [("Client", signature.signer_name), ("Signé le", signed_on), ("Enregistré le", recording_time)]
    else:
        caption = f"{signature.signer_name}\nLe {signed_on}"
        rows = [
            ("Signataire", signature.signer_name),
            ("Signé le", recording_time),
            ("Adresse IP", signature.ip_address or "Inconnue"),
        ]
    rows += [
        ("Mode de signature", MODE_LABELS[signature.mode]),
        ("Empreinte SHA-256 du devis émis", signature.pdf_hash),
    ]
    return SignatureEvidence(image=image, is_paper_photo=is_paper, caption=caption, rows=rows)
