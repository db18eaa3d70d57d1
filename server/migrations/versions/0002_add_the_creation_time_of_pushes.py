"""Add the creation time of pushes."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    # The default only fills the existing rows, which then get a full retention period.
    op.add_column(
        "pushes",
        sa.Column(
            "created_at", sa.DateTime(timezone=True), server_default=sa.func.now(), nullable=False
        ),
    )
    op.alter_column("pushes", "created_at", server_default=None)
    op.create_index(op.f("ix_pushes_created_at"), "pushes", ["created_at"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_pushes_created_at"), table_name="pushes")
    op.drop_column("pushes", "created_at")
