from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from tonecase.database import Base


class Account(Base):
    __tablename__ = "accounts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    last_sequence: Mapped[int] = mapped_column(server_default="0")
    record_count: Mapped[int] = mapped_column(server_default="0")
    media_byte_count: Mapped[int] = mapped_column(server_default="0")


class SignInCode(Base):
    """The latest code sent to an address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hmac: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class RefreshTokenChain(Base):
    """The refresh tokens that descend from one sign-in. Each refresh issues the next generation."""

    __tablename__ = "refresh_token_chains"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    account_id: Mapped[UUID] = mapped_column(ForeignKey(Account.id, ondelete="CASCADE"), index=True)
    last_used_generation: Mapped[int]
    last_used_token_id: Mapped[UUID | None]
    expires_at: Mapped[datetime]


class RateLimitEvent(Base):
    """One request that counts against a rate limit until `expires_at`."""

    __tablename__ = "rate_limit_events"

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    limit_name: Mapped[str]
    subject_hmac: Mapped[str] = mapped_column(index=True)
    expires_at: Mapped[datetime]
