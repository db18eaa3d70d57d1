from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from tonecase.schemas import ApiModel


def _normalize_address(address: str) -> str:
    # The email package would decode it, and so send the code to a different address.
    if "=?" in address:
        raise ValueError("address contains a MIME encoded word")
    return address.lower()


EmailAddress = Annotated[EmailStr, AfterValidator(_normalize_address)]
Token = Annotated[str, Field(max_length=1024)]


class CodeRequest(ApiModel):
    email: EmailAddress


class VerifyRequest(ApiModel):
    email: EmailAddress
    code: str = Field(max_length=32)


class RefreshTokenRequest(ApiModel):
    refresh_token: Token


class TokenResponse(ApiModel):
    account_id: UUID
    access_token: str
    refresh_token: str
