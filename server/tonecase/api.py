"""The routes and their OpenAPI document, which depend on no setting."""

from typing import Any

from fastapi import APIRouter, FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from tonecase.auth.router import account_router, auth_router
from tonecase.errors import ErrorResponse
from tonecase.health import health_router
from tonecase.media.router import media_router
from tonecase.sync.router import pull_router, push_router
from tonecase.sync.schemas import ChangedEvent, SubscribeMessage
from tonecase.sync.websocket import events_router


def _get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


api_router = APIRouter(
    generate_unique_id_function=_get_operation_id,
    responses={"default": {"model": ErrorResponse, "description": "Any other error"}},
)
api_router.include_router(health_router)
api_router.include_router(auth_router)
api_router.include_router(account_router)
api_router.include_router(push_router)
api_router.include_router(pull_router)
api_router.include_router(events_router)
api_router.include_router(media_router)


def build_openapi_document() -> dict[str, Any]:
    app = FastAPI(title="Tonecase", version="1.0.0")
    app.include_router(api_router)
    document = app.openapi()
    # OpenAPI cannot describe a WebSocket route, so only its messages are listed.
    for model in (SubscribeMessage, ChangedEvent):
        document["components"]["schemas"][model.__name__] = model.model_json_schema()
    return document
