from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tonecase.auth.models import Account
from tonecase.database import Base


class MediaFile(Base):
    """The quota and retention state of a stored file."""

    __tablename__ = "media_files"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[str] = mapped_column(primary_key=True)
    byte_count: Mapped[int]
    # Set by the cleanup job when no record lists `key`; cleared by a push or upload of `key`.
    unreferenced_since: Mapped[datetime | None]
