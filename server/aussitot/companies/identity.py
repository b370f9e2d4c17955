from enum import StrEnum

from aussitot.companies.models import Company


class IdentityField(StrEnum):
    """Each value is the JSON name of a company field."""

    LEGAL_FORM = "legalForm"
    SIRET = "siret"
    ADDRESS = "address"
    VAT_NUMBER = "vatNumber"


def list_missing_identity_fields(company: Company) -> list[IdentityField]:
    """Return the fields that must be filled in before `company` can issue a document."""
    is_complete_by_field = {
        IdentityField.LEGAL_FORM: company.legal_form is not None,
        IdentityField.SIRET: company.siret is not None or company.siret_pending,
        IdentityField.ADDRESS: company.address != "",
        # A VAT number derives from the SIRET, so a company that waits for one has neither.
        IdentityField.VAT_NUMBER: company.vat_number is not None or company.vat_exempt or company.siret_pending,
    }
    return [field for field, is_complete in is_complete_by_field.items() if not is_complete]
