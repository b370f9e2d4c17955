from uuid import uuid4

from aussitot.messaging.types import Email


def build_email(**overrides):
    defaults = {
        "message_id": uuid4(),
        "company_name": "Atelier Test",
        "reply_to": "atelier@example.com",
        "recipient": "claire@example.com",
        "subject": "Votre devis",
        "heading": "Devis D-2027-0001",
        "paragraphs": ("Bonjour,",),
    }
    return Email(**defaults | overrides)
