from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from tonecase.schemas import ApiModel

EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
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
