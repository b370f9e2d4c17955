"""Create tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "provider",
            sa.Enum("apple", "google", name="identityprovider", native_enum=False, create_constraint=True, length=40),
            nullable=False,
        ),
        sa.Column("subject", sa.String(), nullable=True),
        sa.Column("email", sa.String(), nullable=True),
        sa.Column("apple_refresh_token", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("provider", "subject", name=op.f("uq_users_provider_subject")),
    )
    op.create_table(
        "companies",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column(
            "legal_form",
            sa.Enum(
                "micro",
                "EI",
                "EURL",
                "SARL",
                "SASU",
                "SAS",
                "SA",
                "SNC",
                "SCOP",
                name="legalform",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("siret", sa.String(), nullable=True),
        sa.Column("siret_pending", sa.Boolean(), nullable=False),
        sa.Column("vat_number", sa.String(), nullable=True),
        sa.Column("vat_exempt", sa.Boolean(), nullable=False),
        sa.Column("share_capital", sa.BigInteger(), nullable=True),
        sa.Column("rcs_city", sa.String(), nullable=False),
        sa.Column("address", sa.String(), nullable=False),
        sa.Column("phone", sa.String(), nullable=True),
        sa.Column("email", sa.String(), nullable=True),
        sa.Column("logo_file_id", sa.Uuid(), nullable=True),
        sa.Column(
            "trade",
            sa.Enum(
                "electrician",
                "plumber",
                "mason",
                "painter",
                "tiler",
                "joiner",
                "roofer",
                "drywall_fitter",
                "landscaper",
                "gardener",
                "tree_surgeon",
                "pool_installer",
                "cleaning",
                "handyman",
                name="tradecode",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("default_vat_rate", sa.Numeric(precision=3, scale=1), nullable=False),
        sa.Column("iban", sa.String(), nullable=True),
        sa.Column("bic", sa.String(), nullable=True),
        sa.Column("payment_terms_days", sa.Integer(), nullable=False),
        sa.Column("first_invoice_sequence", sa.Integer(), nullable=False),
        sa.Column("validity_days", sa.Integer(), nullable=False),
        sa.Column("conditions", sa.String(), nullable=False),
        sa.Column("work_start", sa.String(), nullable=False),
        sa.Column("work_duration", sa.String(), nullable=False),
        sa.Column("waste_management", sa.String(), nullable=False),
        sa.Column("mediator_name", sa.String(), nullable=False),
        sa.Column("mediator_address", sa.String(), nullable=False),
        sa.Column("mediator_website", sa.String(), nullable=False),
        sa.Column("first_quote_sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_user_id"], ["users.id"], name=op.f("fk_companies_owner_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_companies")),
        sa.UniqueConstraint("owner_user_id", name=op.f("uq_companies_owner_user_id")),
    )
    op.create_table(
        "entitlements",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "store",
            sa.Enum("apple", "google", name="store", native_enum=False, create_constraint=True, length=40),
            nullable=False,
        ),
        sa.Column("purchase_id", sa.String(), nullable=False),
        sa.Column(
            "plan",
            sa.Enum("monthly", "yearly", name="plan", native_enum=False, create_constraint=True, length=40),
            nullable=False,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_entitlements_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_entitlements")),
        sa.UniqueConstraint("store", "purchase_id", name=op.f("uq_entitlements_store_purchase_id")),
    )
    op.create_table(
        "idempotency_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("request_line", sa.String(), nullable=False),
        sa.Column("status_code", sa.Integer(), nullable=False),
        sa.Column("response_body", sa.String(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_idempotency_records_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_index(op.f("ix_idempotency_records_expires_at"), "idempotency_records", ["expires_at"], unique=False)
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_expires_at"), "user_sessions", ["expires_at"], unique=False)
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "clients",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("person", "business", name="clientkind", native_enum=False, create_constraint=True, length=40),
            nullable=False,
        ),
        sa.Column("email", sa.String(), nullable=True),
        sa.Column("phone", sa.String(), nullable=True),
        sa.Column("address", sa.String(), nullable=False),
        sa.Column("siren", sa.String(), nullable=True),
        sa.Column("vat_number", sa.String(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("search_text", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_clients_company_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clients")),
    )
    op.create_index(op.f("ix_clients_company_id"), "clients", ["company_id"], unique=False)
    op.create_table(
        "files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("media_type", sa.String(), nullable=False),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Column("sha256", sa.String(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(["company_id"], ["companies.id"], name=op.f("fk_files_company_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_files")),
    )
    op.create_index(op.f("ix_files_company_id"), "files", ["company_id"], unique=False)
    op.create_table(
        "library_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.String(), nullable=False),
        sa.Column(
            "unit",
            sa.Enum(
                "u",
                "m²",
                "ml",
                "m³",
                "h",
                "j",
                "forfait",
                name="unit",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("unit_price_ht", sa.BigInteger(), nullable=False),
        sa.Column("vat_rate", sa.Numeric(precision=3, scale=1), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("labour", "supply", name="linekind", native_enum=False, create_constraint=True, length=40),
            nullable=False,
        ),
        sa.Column("usage_count", sa.Integer(), nullable=False),
        sa.CheckConstraint("unit_price_ht >= 0", name=op.f("ck_library_items_unit_price_ht")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_library_items_company_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_library_items")),
    )
    op.create_index(op.f("ix_library_items_company_id"), "library_items", ["company_id"], unique=False)
    op.create_table(
        "number_counters",
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "series",
            sa.Enum("D", "F", "A", name="numberseries", native_enum=False, create_constraint=True, length=40),
            nullable=False,
        ),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_number_counters_company_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("company_id", "series", "year", name=op.f("pk_number_counters")),
    )
    op.create_table(
        "push_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.String(), nullable=False),
        sa.Column("user_session_id", sa.Uuid(), nullable=False),
        sa.Column("receipt_id", sa.String(), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_push_tokens_company_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_session_id"], ["user_sessions.id"], name=op.f("fk_push_tokens_user_session_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_push_tokens")),
        sa.UniqueConstraint("token", name=op.f("uq_push_tokens_token")),
    )
    op.create_index(op.f("ix_push_tokens_company_id"), "push_tokens", ["company_id"], unique=False)
    op.create_index(op.f("ix_push_tokens_user_session_id"), "push_tokens", ["user_session_id"], unique=False)
    op.create_table(
        "compliance_documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "decennale",
                "rcpro",
                "rge",
                "kbis",
                name="compliancedocumenttype",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.Date(), nullable=True),
        sa.Column("insurer_name", sa.String(), nullable=False),
        sa.Column("policy_number", sa.String(), nullable=False),
        sa.Column("coverage_area", sa.String(), nullable=False),
        sa.Column("uploaded_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("archived_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_compliance_documents_company_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["file_id"], ["files.id"], name=op.f("fk_compliance_documents_file_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_compliance_documents")),
    )
    op.create_index(op.f("ix_compliance_documents_company_id"), "compliance_documents", ["company_id"], unique=False)
    op.create_index(op.f("ix_compliance_documents_file_id"), "compliance_documents", ["file_id"], unique=False)
    op.create_index(
        "uq_compliance_documents_current_type",
        "compliance_documents",
        ["company_id", "type"],
        unique=True,
        postgresql_where=sa.text("archived_at IS NULL"),
    )
    op.create_table(
        "dictations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "processing",
                "done",
                "failed",
                name="dictationstate",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "error",
            sa.Enum(
                "no_speech",
                "no_work_found",
                "audio_truncated",
                "audio_unsupported",
                "audio_too_long",
                "speech_model_unavailable",
                "processing_error",
                name="dictationfailure",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("audio_file_id", sa.Uuid(), nullable=True),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column("result", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["audio_file_id"], ["files.id"], name=op.f("fk_dictations_audio_file_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_dictations_company_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dictations")),
    )
    op.create_index(op.f("ix_dictations_audio_file_id"), "dictations", ["audio_file_id"], unique=False)
    op.create_index(op.f("ix_dictations_company_id"), "dictations", ["company_id"], unique=False)
    op.create_index(
        op.f("ix_dictations_company_id_created_at"), "dictations", ["company_id", "created_at"], unique=False
    )
    op.create_table(
        "quotes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "sent",
                "viewed",
                "signed",
                "refused",
                "expired",
                "invoiced",
                name="quotestatus",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("viewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "signature_mode",
            sa.Enum(
                "device", "remote", "paper", name="signaturemode", native_enum=False, create_constraint=True, length=40
            ),
            nullable=True,
        ),
        sa.Column("signer_name", sa.String(), nullable=True),
        sa.Column("refused_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("refusal_reason", sa.String(), nullable=False),
        sa.Column("withdrawn_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("superseded_by_id", sa.Uuid(), nullable=True),
        sa.Column("has_unseen_answer", sa.Boolean(), nullable=False),
        sa.Column("total_ttc", sa.BigInteger(), nullable=False),
        sa.Column("totals", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("first_labels", sa.ARRAY(sa.String()), nullable=False),
        sa.Column("search_text", sa.String(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=True),
        sa.Column("dictated_client_name", sa.String(), nullable=True),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("site_address", sa.String(), nullable=False),
        sa.Column("work_start", sa.String(), nullable=False),
        sa.Column("work_duration", sa.String(), nullable=False),
        sa.Column("waste_management", sa.String(), nullable=False),
        sa.Column("urgent_repair", sa.Boolean(), nullable=False),
        sa.Column("validity_days", sa.Integer(), nullable=False),
        sa.Column("conditions", sa.String(), nullable=False),
        sa.Column("discount_percent", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("deposit_percent", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("reverse_charge", sa.Boolean(), nullable=False),
        sa.Column("number", sa.String(), nullable=True),
        sa.Column("issue_date", sa.Date(), nullable=True),
        sa.Column("valid_until", sa.Date(), nullable=True),
        sa.Column(
            "vat_regime",
            sa.Enum(
                "standard",
                "exempt",
                "reverse_charge",
                name="vatregime",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("sign_link_token", sa.String(), nullable=True),
        sa.Column("issuer", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("recipient", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("attachment_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("pdf_file_id", sa.Uuid(), nullable=True),
        sa.Column("page_count", sa.Integer(), nullable=True),
        sa.Column("signed_pdf_file_id", sa.Uuid(), nullable=True),
        sa.Column("signed_page_count", sa.Integer(), nullable=True),
        sa.CheckConstraint("(status = 'draft') = (number IS NULL)", name=op.f("ck_quotes_number")),
        sa.ForeignKeyConstraint(["client_id"], ["clients.id"], name=op.f("fk_quotes_client_id"), ondelete="SET NULL"),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_quotes_company_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["pdf_file_id"], ["files.id"], name=op.f("fk_quotes_pdf_file_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["signed_pdf_file_id"], ["files.id"], name=op.f("fk_quotes_signed_pdf_file_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["superseded_by_id"], ["quotes.id"], name=op.f("fk_quotes_superseded_by_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_quotes")),
        sa.UniqueConstraint("company_id", "number", name=op.f("uq_quotes_company_id_number")),
        sa.UniqueConstraint("sign_link_token", name=op.f("uq_quotes_sign_link_token")),
    )
    op.create_index(
        op.f("ix_quotes_client_id_updated_at_id"), "quotes", ["client_id", "updated_at", "id"], unique=False
    )
    op.create_index(op.f("ix_quotes_company_id"), "quotes", ["company_id"], unique=False)
    op.create_index(
        op.f("ix_quotes_company_id_status_updated_at_id"),
        "quotes",
        ["company_id", "status", "updated_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_quotes_company_id_updated_at_id"), "quotes", ["company_id", "updated_at", "id"], unique=False
    )
    op.create_index(op.f("ix_quotes_pdf_file_id"), "quotes", ["pdf_file_id"], unique=False)
    op.create_index(op.f("ix_quotes_signed_pdf_file_id"), "quotes", ["signed_pdf_file_id"], unique=False)
    op.create_index(op.f("ix_quotes_superseded_by_id"), "quotes", ["superseded_by_id"], unique=False)
    op.create_index(
        op.f("ix_quotes_valid_until"),
        "quotes",
        ["valid_until"],
        unique=False,
        postgresql_where=sa.text("status IN ('sent', 'viewed') AND revoked_at IS NULL"),
    )
    op.create_table(
        "invoices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "final",
                "deposit",
                "credit_note",
                name="invoicekind",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "sent",
                "overdue",
                "paid",
                "cancelled",
                name="invoicestatus",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("quote_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Uuid(), nullable=False),
        sa.Column("credited_invoice_id", sa.Uuid(), nullable=True),
        sa.Column("credit_reason", sa.String(), nullable=False),
        sa.Column("number", sa.String(), nullable=False),
        sa.Column("issue_date", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("completed_on", sa.Date(), nullable=True),
        sa.Column(
            "vat_regime",
            sa.Enum(
                "standard",
                "exempt",
                "reverse_charge",
                name="vatregime",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("total_ttc", sa.BigInteger(), nullable=False),
        sa.Column("credited_ttc", sa.BigInteger(), nullable=False),
        sa.Column("totals", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("search_text", sa.String(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("paid_at", sa.Date(), nullable=True),
        sa.Column(
            "payment_method",
            sa.Enum(
                "transfer",
                "cheque",
                "cash",
                "card",
                name="paymentmethod",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("reminders_paused", sa.Boolean(), nullable=False),
        sa.Column("issuer", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("recipient", sa.JSON(none_as_null=True), nullable=False),
        sa.Column("attachment_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("pdf_file_id", sa.Uuid(), nullable=False),
        sa.Column("page_count", sa.Integer(), nullable=False),
        sa.CheckConstraint("credited_ttc BETWEEN 0 AND GREATEST(total_ttc, 0)", name=op.f("ck_invoices_credited_ttc")),
        sa.ForeignKeyConstraint(["client_id"], ["clients.id"], name=op.f("fk_invoices_client_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_invoices_company_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["credited_invoice_id"], ["invoices.id"], name=op.f("fk_invoices_credited_invoice_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["pdf_file_id"], ["files.id"], name=op.f("fk_invoices_pdf_file_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["quote_id"], ["quotes.id"], name=op.f("fk_invoices_quote_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoices")),
        sa.UniqueConstraint("company_id", "number", name=op.f("uq_invoices_company_id_number")),
    )
    op.create_index(
        op.f("ix_invoices_client_id_created_at_id"), "invoices", ["client_id", "created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_invoices_company_id"), "invoices", ["company_id"], unique=False)
    op.create_index(
        op.f("ix_invoices_company_id_created_at_id"), "invoices", ["company_id", "created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_invoices_company_id_status_created_at_id"),
        "invoices",
        ["company_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_invoices_credited_invoice_id"), "invoices", ["credited_invoice_id"], unique=False)
    op.create_index(
        op.f("ix_invoices_due_date"),
        "invoices",
        ["due_date"],
        unique=False,
        postgresql_where=sa.text("status IN ('draft', 'sent')"),
    )
    op.create_index(op.f("ix_invoices_pdf_file_id"), "invoices", ["pdf_file_id"], unique=False)
    op.create_index(op.f("ix_invoices_quote_id"), "invoices", ["quote_id"], unique=False)
    op.create_index(
        op.f("ix_invoices_quote_id_kind"),
        "invoices",
        ["quote_id", "kind"],
        unique=True,
        postgresql_where=sa.text("kind <> 'credit_note'"),
    )
    op.create_table(
        "quote_lines",
        sa.Column("quote_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("label", sa.String(), nullable=False),
        sa.Column("qty", sa.Numeric(precision=8, scale=3), nullable=False),
        sa.Column(
            "unit",
            sa.Enum(
                "u",
                "m²",
                "ml",
                "m³",
                "h",
                "j",
                "forfait",
                name="unit",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("unit_price_ht", sa.BigInteger(), nullable=False),
        sa.Column("vat_rate", sa.Numeric(precision=3, scale=1), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("labour", "supply", name="linekind", native_enum=False, create_constraint=True, length=40),
            nullable=False,
        ),
        sa.Column("source_text", sa.String(), nullable=True),
        sa.Column(
            "review_reason",
            sa.Enum(
                "missing_price",
                "missing_quantity",
                "uncertain_number",
                "uncertain_library_match",
                "unused_number",
                name="reviewreason",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("library_item_id", sa.Uuid(), nullable=True),
        sa.Column("dictation_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint("qty > 0", name=op.f("ck_quote_lines_qty")),
        sa.CheckConstraint("unit_price_ht >= 0", name=op.f("ck_quote_lines_unit_price_ht")),
        sa.ForeignKeyConstraint(["quote_id"], ["quotes.id"], name=op.f("fk_quote_lines_quote_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("quote_id", "id", name=op.f("pk_quote_lines")),
    )
    op.create_table(
        "signatures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("quote_id", sa.Uuid(), nullable=False),
        sa.Column("signer_name", sa.String(), nullable=False),
        sa.Column("image_file_id", sa.Uuid(), nullable=False),
        sa.Column(
            "mode",
            sa.Enum(
                "device", "remote", "paper", name="signaturemode", native_enum=False, create_constraint=True, length=40
            ),
            nullable=False,
        ),
        sa.Column("ip_address", sa.String(), nullable=True),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("pdf_hash", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_signatures_company_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["image_file_id"], ["files.id"], name=op.f("fk_signatures_image_file_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["quote_id"], ["quotes.id"], name=op.f("fk_signatures_quote_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_signatures")),
        sa.UniqueConstraint("quote_id", name=op.f("uq_signatures_quote_id")),
    )
    op.create_index(op.f("ix_signatures_company_id"), "signatures", ["company_id"], unique=False)
    op.create_index(op.f("ix_signatures_image_file_id"), "signatures", ["image_file_id"], unique=False)
    op.create_table(
        "deliveries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("quote_id", sa.Uuid(), nullable=True),
        sa.Column("invoice_id", sa.Uuid(), nullable=True),
        sa.Column(
            "channel",
            sa.Enum(
                "sms", "email", "share", name="deliverychannel", native_enum=False, create_constraint=True, length=40
            ),
            nullable=False,
        ),
        sa.Column("recipient", sa.String(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "sent",
                "failed",
                "cancelled",
                name="deliverystate",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("(quote_id IS NULL) <> (invoice_id IS NULL)", name=op.f("ck_deliveries_document")),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_deliveries_company_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["invoice_id"], ["invoices.id"], name=op.f("fk_deliveries_invoice_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["quote_id"], ["quotes.id"], name=op.f("fk_deliveries_quote_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deliveries")),
    )
    op.create_index(op.f("ix_deliveries_company_id"), "deliveries", ["company_id"], unique=False)
    op.create_index(
        op.f("ix_deliveries_company_id_created_at"), "deliveries", ["company_id", "created_at"], unique=False
    )
    op.create_index(op.f("ix_deliveries_invoice_id"), "deliveries", ["invoice_id"], unique=False)
    op.create_index(op.f("ix_deliveries_quote_id"), "deliveries", ["quote_id"], unique=False)
    op.create_table(
        "reminders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("company_id", sa.Uuid(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("level", sa.Integer(), nullable=False),
        sa.Column("scheduled_for", sa.Date(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "scheduled",
                "sent",
                "failed",
                "cancelled",
                name="reminderstate",
                native_enum=False,
                create_constraint=True,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("is_queued", sa.Boolean(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["company_id"], ["companies.id"], name=op.f("fk_reminders_company_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["invoice_id"], ["invoices.id"], name=op.f("fk_reminders_invoice_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reminders")),
        sa.UniqueConstraint("invoice_id", "level", name=op.f("uq_reminders_invoice_id_level")),
    )
    op.create_index(op.f("ix_reminders_company_id"), "reminders", ["company_id"], unique=False)
    op.create_index(
        op.f("ix_reminders_scheduled_for_id"),
        "reminders",
        ["scheduled_for", "id"],
        unique=False,
        postgresql_where=sa.text("state = 'scheduled' AND NOT is_queued"),
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_reminders_scheduled_for_id"),
        table_name="reminders",
        postgresql_where=sa.text("state = 'scheduled' AND NOT is_queued"),
    )
    op.drop_index(op.f("ix_reminders_company_id"), table_name="reminders")
    op.drop_table("reminders")
    op.drop_index(op.f("ix_deliveries_quote_id"), table_name="deliveries")
    op.drop_index(op.f("ix_deliveries_invoice_id"), table_name="deliveries")
    op.drop_index(op.f("ix_deliveries_company_id_created_at"), table_name="deliveries")
    op.drop_index(op.f("ix_deliveries_company_id"), table_name="deliveries")
    op.drop_table("deliveries")
    op.drop_index(op.f("ix_signatures_image_file_id"), table_name="signatures")
    op.drop_index(op.f("ix_signatures_company_id"), table_name="signatures")
    op.drop_table("signatures")
    op.drop_table("quote_lines")
    op.drop_index(
        op.f("ix_invoices_quote_id_kind"), table_name="invoices", postgresql_where=sa.text("kind <> 'credit_note'")
    )
    op.drop_index(op.f("ix_invoices_quote_id"), table_name="invoices")
    op.drop_index(op.f("ix_invoices_pdf_file_id"), table_name="invoices")
    op.drop_index(
        op.f("ix_invoices_due_date"), table_name="invoices", postgresql_where=sa.text("status IN ('draft', 'sent')")
    )
    op.drop_index(op.f("ix_invoices_credited_invoice_id"), table_name="invoices")
    op.drop_index(op.f("ix_invoices_company_id_status_created_at_id"), table_name="invoices")
    op.drop_index(op.f("ix_invoices_company_id_created_at_id"), table_name="invoices")
    op.drop_index(op.f("ix_invoices_company_id"), table_name="invoices")
    op.drop_index(op.f("ix_invoices_client_id_created_at_id"), table_name="invoices")
    op.drop_table("invoices")
    op.drop_index(
        op.f("ix_quotes_valid_until"),
        table_name="quotes",
        postgresql_where=sa.text("status IN ('sent', 'viewed') AND revoked_at IS NULL"),
    )
    op.drop_index(op.f("ix_quotes_superseded_by_id"), table_name="quotes")
    op.drop_index(op.f("ix_quotes_signed_pdf_file_id"), table_name="quotes")
    op.drop_index(op.f("ix_quotes_pdf_file_id"), table_name="quotes")
    op.drop_index(op.f("ix_quotes_company_id_updated_at_id"), table_name="quotes")
    op.drop_index(op.f("ix_quotes_company_id_status_updated_at_id"), table_name="quotes")
    op.drop_index(op.f("ix_quotes_company_id"), table_name="quotes")
    op.drop_index(op.f("ix_quotes_client_id_updated_at_id"), table_name="quotes")
    op.drop_table("quotes")
    op.drop_index(op.f("ix_dictations_company_id_created_at"), table_name="dictations")
    op.drop_index(op.f("ix_dictations_company_id"), table_name="dictations")
    op.drop_index(op.f("ix_dictations_audio_file_id"), table_name="dictations")
    op.drop_table("dictations")
    op.drop_index(
        "uq_compliance_documents_current_type",
        table_name="compliance_documents",
        postgresql_where=sa.text("archived_at IS NULL"),
    )
    op.drop_index(op.f("ix_compliance_documents_file_id"), table_name="compliance_documents")
    op.drop_index(op.f("ix_compliance_documents_company_id"), table_name="compliance_documents")
    op.drop_table("compliance_documents")
    op.drop_index(op.f("ix_push_tokens_user_session_id"), table_name="push_tokens")
    op.drop_index(op.f("ix_push_tokens_company_id"), table_name="push_tokens")
    op.drop_table("push_tokens")
    op.drop_table("number_counters")
    op.drop_index(op.f("ix_library_items_company_id"), table_name="library_items")
    op.drop_table("library_items")
    op.drop_index(op.f("ix_files_company_id"), table_name="files")
    op.drop_table("files")
    op.drop_index(op.f("ix_clients_company_id"), table_name="clients")
    op.drop_table("clients")
    op.drop_index(op.f("ix_user_sessions_user_id"), table_name="user_sessions")
    op.drop_index(op.f("ix_user_sessions_expires_at"), table_name="user_sessions")
    op.drop_table("user_sessions")
    op.drop_index(op.f("ix_idempotency_records_expires_at"), table_name="idempotency_records")
    op.drop_table("idempotency_records")
    op.drop_table("entitlements")
    op.drop_table("companies")
    op.drop_table("users")
