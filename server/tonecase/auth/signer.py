import hmac
from datetime import datetime
from typing import Literal, TypeVar
from uuid import UUID

import jwt
from pydantic import BaseModel, ValidationError

from tonecase.errors import UnauthorizedError

JWT_ALGORITHM = "HS256"


class Claims(BaseModel):
    """Registered JWT claims: the account id, the token id and the expiry in epoch seconds."""

    sub: UUID
    jti: UUID
    exp: int


class AccessClaims(Claims):
    type: Literal["access"]


class RefreshClaims(Claims):
    type: Literal["refresh"]
    chain_id: UUID
    generation: int


ClaimsT = TypeVar("ClaimsT", bound=Claims)


class Signer:
    """Every use of `JWT_SECRET`."""

    def __init__(self, secret: str) -> None:
        self._jwt_key = jwt.Key.load(secret, JWT_ALGORITHM)
        # A separate key, so that a stored HMAC of user input is never a valid JWT signature.
        self._hmac_key = hmac.digest(secret.encode(), b"stored values", "sha256")

    def compute_hmac(self, value: str) -> str:
        return hmac.digest(self._hmac_key, value.encode(), "sha256").hex()

    def encode_token(self, claims: Claims) -> str:
        return jwt.encode(claims.model_dump(mode="json"), self._jwt_key, JWT_ALGORITHM)

    def decode_token(self, token: str, claims_type: type[ClaimsT], now: datetime) -> ClaimsT:
        try:
            # PyJWT reads the system clock, so `exp` is compared with `now` below.
            payload = jwt.decode(token, self._jwt_key, [JWT_ALGORITHM], {"verify_exp": False})
            claims = claims_type.model_validate(payload)
        except (jwt.InvalidTokenError, ValidationError) as error:
            raise UnauthorizedError("The token is invalid") from error
        if claims.exp <= now.timestamp():
            raise UnauthorizedError("The token has expired")
        return claims
