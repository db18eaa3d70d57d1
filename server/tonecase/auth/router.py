from fastapi import APIRouter, BackgroundTasks, Response

from tonecase.auth import accounts, service, tokens
from tonecase.auth.dependencies import AccountIdDep, AuthenticatedRoute, ClientNetworkDep
from tonecase.auth.emails import build_sign_in_email
from tonecase.auth.schemas import CodeRequest, RefreshTokenRequest, TokenResponse, VerifyRequest
from tonecase.dependencies import ContextDep, SessionDep
from tonecase.errors import (
    InvalidCodeError,
    InvalidRequestError,
    RateLimitedError,
    UnauthorizedError,
    describe_errors,
)
from tonecase.routing import SizeLimitedRoute

auth_router = APIRouter(
    prefix="/auth",
    tags=["auth"],
    route_class=SizeLimitedRoute,
    responses=describe_errors(InvalidRequestError),
)
account_router = APIRouter(
    tags=["auth"], route_class=AuthenticatedRoute, responses=describe_errors(UnauthorizedError)
)


@auth_router.post(
    "/request-code",
    status_code=202,
    response_class=Response,
    responses=describe_errors(RateLimitedError),
)
async def request_code(
    body: CodeRequest,
    client_network: ClientNetworkDep,
    context: ContextDep,
    session: SessionDep,
    background_tasks: BackgroundTasks,
) -> None:
    """Emails a sign-in code. The response is the same for known and unknown addresses."""
    now = context.clock()
    code = await service.create_sign_in_code(
        session, context.signer, body.email, client_network, now
    )
    message = build_sign_in_email(context.settings.smtp_sender, body.email, code, now)
    background_tasks.add_task(context.mailer.send_message, message)


@auth_router.post("/verify", responses=describe_errors(InvalidCodeError, RateLimitedError))
async def verify_code(
    body: VerifyRequest, context: ContextDep, session: SessionDep
) -> TokenResponse:
    return await service.verify_sign_in_code(
        session, context.signer, body.email, body.code, context.clock()
    )


@auth_router.post("/refresh", responses=describe_errors(UnauthorizedError))
async def refresh_tokens(
    body: RefreshTokenRequest, context: ContextDep, session: SessionDep
) -> TokenResponse:
    return await tokens.rotate_tokens(session, context.signer, body.refresh_token, context.clock())


@auth_router.post("/sign-out", status_code=204)
async def sign_out(body: RefreshTokenRequest, context: ContextDep, session: SessionDep) -> None:
    await tokens.revoke_chain(session, context.signer, body.refresh_token, context.clock())


@account_router.delete("/account", status_code=204)
async def delete_account(
    account_id: AccountIdDep, context: ContextDep, session: SessionDep
) -> None:
    """Deletes the account with its records, media and tokens."""
    await accounts.delete_account(session, context.media_storage, account_id)
