import hmac
import secrets
from datetime import datetime, timedelta

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from tonecase.auth import accounts, rate_limits, tokens
from tonecase.auth.models import SignInCode
from tonecase.auth.schemas import TokenResponse
from tonecase.auth.signer import Signer
from tonecase.errors import InvalidCodeError

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS_PER_CODE = 5


async def create_sign_in_code(
    session: AsyncSession, signer: Signer, email: str, client_network: str, now: datetime
) -> str:
    """Returns a new 6-digit code, which replaces any earlier code for `email`."""
    email_hmac = signer.compute_hmac(email)
    subjects = {
        rate_limits.ADDRESS_SENDS_PER_MINUTE: email_hmac,
        rate_limits.ADDRESS_SENDS_PER_HOUR: email_hmac,
        rate_limits.CLIENT_SENDS_PER_HOUR: signer.compute_hmac(client_network),
    }
    await rate_limits.enforce_limits(session, subjects, now)
    rate_limits.record_events(session, subjects, now)

    code = f"{secrets.randbelow(1_000_000):06d}"
    await session.execute(delete(SignInCode).where(SignInCode.email == email))
    session.add(
        SignInCode(
            email=email,
            code_hmac=_compute_code_hmac(signer, email, code),
            attempt_count=0,
            expires_at=now + timedelta(minutes=CODE_LIFETIME_MINUTES),
        )
    )
    await session.commit()
    return code


async def verify_sign_in_code(
    session: AsyncSession, signer: Signer, email: str, code: str, now: datetime
) -> TokenResponse:
    """Consumes `code` and signs in, creating the account on its first sign-in."""
    subjects = {rate_limits.ADDRESS_FAILURES_PER_DAY: signer.compute_hmac(email)}
    await rate_limits.enforce_limits(session, subjects, now)

    expected_hmac = await session.scalar(
        update(SignInCode)
        .where(
            SignInCode.email == email,
            SignInCode.expires_at > now,
            SignInCode.attempt_count < MAX_ATTEMPTS_PER_CODE,
        )
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(SignInCode.code_hmac)
    )
    actual_hmac = _compute_code_hmac(signer, email, code)
    if expected_hmac is None or not hmac.compare_digest(expected_hmac, actual_hmac):
        rate_limits.record_events(session, subjects, now)
        # The attempt must count even though the request fails.
        await session.commit()
        raise InvalidCodeError("code is wrong or has expired")

    await session.execute(delete(SignInCode).where(SignInCode.email == email))
    account = await accounts.get_or_create_account(session, email, now)
    token_response = tokens.create_chain(session, signer, account.id, now)
    await session.commit()
    return token_response


def _compute_code_hmac(signer: Signer, email: str, code: str) -> str:
    return signer.compute_hmac(f"{email}:{code}")
