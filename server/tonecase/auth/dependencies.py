from ipaddress import AddressValueError, IPv6Address, IPv6Network
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request, Response
from fastapi.security import HTTPBearer

from tonecase.auth.accounts import require_account
from tonecase.auth.signer import AccessClaims
from tonecase.context import AppContext
from tonecase.dependencies import get_context
from tonecase.errors import UnauthorizedError
from tonecase.routing import RouteHandler, SizeLimitedRoute

bearer_scheme = HTTPBearer(bearerFormat="JWT", auto_error=False)


async def authenticate_token(context: AppContext, access_token: str) -> AccessClaims:
    claims = context.signer.decode_token(access_token, AccessClaims, context.clock())
    # A separate session, so that no connection is held during a slow upload or an open WebSocket.
    async with context.session_factory() as session:
        await require_account(session, claims.sub)
    return claims


class AuthenticatedRoute(SizeLimitedRoute):
    """Checks the bearer token before any of the body is read."""

    async def handle_request(self, handler: RouteHandler, request: Request) -> Response:
        credentials = await bearer_scheme(request)
        if credentials is None:
            raise UnauthorizedError("The Authorization header has no bearer token")
        claims = await authenticate_token(await get_context(request), credentials.credentials)
        request.state.account_id = claims.sub
        return await super().handle_request(handler, request)


async def get_account_id(
    request: Request, _credentials: Annotated[object, Depends(bearer_scheme)]
) -> UUID:
    """Requires `AuthenticatedRoute`. `_credentials` adds the bearer scheme to OpenAPI."""
    account_id: UUID = request.state.account_id
    return account_id


async def get_client_network(request: Request) -> str:
    """Returns the client's IPv4 address, or its /64 for IPv6, where one host has many addresses."""
    host = request.client.host if request.client else "unknown"
    try:
        address = IPv6Address(host)
    except AddressValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((address.packed, 64), strict=False))


AccountIdDep = Annotated[UUID, Depends(get_account_id)]
ClientNetworkDep = Annotated[str, Depends(get_client_network)]
