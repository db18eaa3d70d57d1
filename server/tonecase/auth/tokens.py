from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from tonecase.auth.models import RefreshTokenChain
from tonecase.auth.schemas import TokenResponse
from tonecase.auth.signer import AccessClaims, RefreshClaims, Signer
from tonecase.errors import UnauthorizedError

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
REFRESH_TOKEN_LIFETIME = timedelta(days=90)


def create_chain(
    session: AsyncSession, signer: Signer, account_id: UUID, now: datetime
) -> TokenResponse:
    chain = RefreshTokenChain(
        id=uuid4(),
        account_id=account_id,
        last_used_generation=0,
        expires_at=now + REFRESH_TOKEN_LIFETIME,
    )
    session.add(chain)
    return _issue_tokens(signer, chain, now)


async def rotate_tokens(
    session: AsyncSession, signer: Signer, refresh_token: str, now: datetime
) -> TokenResponse:
    """Accepts `refresh_token` until a successor is used, so a lost response can be retried."""
    claims = signer.decode_token(refresh_token, RefreshClaims, now)
    chain = await session.get(RefreshTokenChain, claims.chain_id, with_for_update=True)
    if chain is None:
        raise UnauthorizedError("refreshToken has been revoked")

    is_retry = claims.jti == chain.last_used_token_id
    is_successor = claims.generation > chain.last_used_generation
    if not (is_retry or is_successor):
        await session.delete(chain)
        await session.commit()
        raise UnauthorizedError("refreshToken was superseded; its chain is now revoked")

    chain.last_used_generation = claims.generation
    chain.last_used_token_id = claims.jti
    chain.expires_at = now + REFRESH_TOKEN_LIFETIME
    await session.commit()
    return _issue_tokens(signer, chain, now)


async def revoke_chain(
    session: AsyncSession, signer: Signer, refresh_token: str, now: datetime
) -> None:
    """Ignores an invalid or expired `refresh_token`, which already grants nothing."""
    try:
        claims = signer.decode_token(refresh_token, RefreshClaims, now)
    except UnauthorizedError:
        return
    await session.execute(delete(RefreshTokenChain).where(RefreshTokenChain.id == claims.chain_id))
    await session.commit()


def _issue_tokens(signer: Signer, chain: RefreshTokenChain, now: datetime) -> TokenResponse:
    access_claims = AccessClaims(
        type="access",
        sub=chain.account_id,
        jti=uuid4(),
        exp=int((now + ACCESS_TOKEN_LIFETIME).timestamp()),
    )
    refresh_claims = RefreshClaims(
        type="refresh",
        sub=chain.account_id,
        jti=uuid4(),
        exp=int(chain.expires_at.timestamp()),
        chain_id=chain.id,
        generation=chain.last_used_generation + 1,
    )
    return TokenResponse(
        account_id=chain.account_id,
        access_token=signer.encode_token(access_claims),
        refresh_token=signer.encode_token(refresh_claims),
    )
