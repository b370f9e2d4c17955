"""Copies the company and the client into the values that a document prints and keeps."""

from collections.abc import Iterable

from sqlmodel import Session

from aussitot.clients.models import Client, ClientKind
from aussitot.companies.identity import list_missing_identity_fields
from aussitot.companies.models import Company, ComplianceDocument, ComplianceDocumentType
from aussitot.errors import ErrorCode, InvalidInputError
from aussitot.files.service import get_file
from aussitot.pdf.types import Insurance, Issuer, Mediator, Recipient


def check_company_identity(company: Company) -> None:
    if missing_fields := list_missing_identity_fields(company):
        raise InvalidInputError(ErrorCode.IDENTITY_REQUIRED, f"company has no {', '.join(missing_fields)}")


def find_insurance(documents: Iterable[ComplianceDocument]) -> Insurance | None:
    for document in documents:
        if document.type is ComplianceDocumentType.DECENNALE:
            return Insurance(
                insurer_name=document.insurer_name,
                policy_number=document.policy_number,
                coverage_area=document.coverage_area,
            )
    return None


def build_issuer(company: Company, documents: Iterable[ComplianceDocument]) -> Issuer:
    mediator = Mediator(name=company.mediator_name, address=company.mediator_address, website=company.mediator_website)
    return Issuer(
        name=company.name,
        legal_form=company.legal_form,
        is_sole_trader=company.legal_form is not None and company.legal_form.is_sole_trader,
        siret=company.siret,
        siret_pending=company.siret_pending,
        vat_number=company.vat_number,
        share_capital=company.share_capital,
        rcs_city=company.rcs_city,
        address=company.address,
        phone=company.phone,
        email=company.email,
        iban=company.iban,
        bic=company.bic,
        payment_terms_days=company.payment_terms_days,
        insurance=find_insurance(documents),
        mediator=mediator if mediator.name else None,
    )


def build_recipient(client: Client) -> Recipient:
    return Recipient(
        name=client.name,
        is_business=client.kind is ClientKind.BUSINESS,
        address=client.address,
        siren=client.siren,
        vat_number=client.vat_number,
    )


def load_logo(session: Session, company: Company) -> bytes | None:
    return get_file(session, company.logo_file_id).content if company.logo_file_id else None
