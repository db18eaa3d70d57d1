from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from tonecase.auth.models import Account
from tonecase.database import Base

# Compares as the app does, whatever the database's locale.
BYTEWISE_TEXT = Text(collation="C")


class Record(Base):
    """The newest version of a record, or its tombstone."""

    __tablename__ = "records"
    __table_args__ = (Index(None, "account_id", "sequence"),)

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    entity: Mapped[str] = mapped_column(BYTEWISE_TEXT, primary_key=True)
    id: Mapped[str] = mapped_column(BYTEWISE_TEXT, primary_key=True)
    sequence: Mapped[int]
    updated_at: Mapped[int]
    change_id: Mapped[str] = mapped_column(BYTEWISE_TEXT)
    deleted: Mapped[bool]
    # Serialized JSON. JSONB would reject \u0000 and lone surrogates.
    data: Mapped[str]
    media_keys: Mapped[list[str]] = mapped_column(ARRAY(Text))
    byte_count: Mapped[int]


class Push(Base):
    """A push that wrote records. A database restored from a backup lacks the later nonces."""

    __tablename__ = "pushes"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    last_sequence: Mapped[int] = mapped_column(primary_key=True)
    nonce: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(index=True)
