"""Sliding-window rate limits, stored as rows so that all workers share them."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tonecase.auth.models import RateLimitEvent
from tonecase.errors import RateLimitedError


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


ADDRESS_SENDS_PER_MINUTE = RateLimit("address_sends_per_minute", 1, timedelta(minutes=1))
ADDRESS_SENDS_PER_HOUR = RateLimit("address_sends_per_hour", 5, timedelta(hours=1))
CLIENT_SENDS_PER_HOUR = RateLimit("client_sends_per_hour", 60, timedelta(hours=1))
ADDRESS_FAILURES_PER_DAY = RateLimit("address_failures_per_day", 10, timedelta(days=1))

# Maps each limit to the HMAC of its subject: an email address or a client IP.
SubjectsByLimit = dict[RateLimit, str]


async def enforce_limits(session: AsyncSession, subjects: SubjectsByLimit, now: datetime) -> None:
    """Raises if any limit is reached. Locks each subject until the transaction ends."""
    retry_at = now
    for limit, subject_hmac in subjects.items():
        lock_key = func.hashtextextended(subject_hmac, 0)
        await session.execute(select(func.pg_advisory_xact_lock(lock_key)))
        result = await session.scalars(
            select(RateLimitEvent.expires_at).where(
                RateLimitEvent.limit_name == limit.name,
                RateLimitEvent.subject_hmac == subject_hmac,
                RateLimitEvent.expires_at > now,
            )
        )
        expiry_times = result.all()
        if len(expiry_times) >= limit.max_count:
            retry_at = max(retry_at, min(expiry_times))
    if retry_at > now:
        raise RateLimitedError(math.ceil((retry_at - now).total_seconds()))


def record_events(session: AsyncSession, subjects: SubjectsByLimit, now: datetime) -> None:
    session.add_all(
        RateLimitEvent(
            limit_name=limit.name, subject_hmac=subject_hmac, expires_at=now + limit.window
        )
        for limit, subject_hmac in subjects.items()
    )
