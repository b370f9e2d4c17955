"""Create the job queue."""

from pathlib import Path

from alembic import op
from procrastinate.schema import SchemaManager

revision = "0001"
down_revision = None

# An upgrade of procrastinate needs a new revision that applies the scripts after this one.
LAST_SCRIPT_NAME = "03.12.00_51_post_drop_id_lock_index.sql"


def upgrade() -> None:
    # Some scripts add enum values or build indexes concurrently, which a transaction forbids.
    with op.get_context().autocommit_block():
        cursor = op.get_bind().connection.cursor()
        for script_path in sorted(Path(SchemaManager.get_migrations_path()).glob("*.sql")):
            if script_path.name <= LAST_SCRIPT_NAME:
                cursor.execute(script_path.read_text(encoding="utf-8"))


def downgrade() -> None:
    raise NotImplementedError("revision=0001 is irreversible: procrastinate ships no downgrade scripts")
