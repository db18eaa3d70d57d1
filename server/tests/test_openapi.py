import json

from dev.export_openapi import OPENAPI_PATH
from tonecase.api import build_openapi_document


def list_operations():
    paths = build_openapi_document()["paths"].values()
    return [operation for path in paths for operation in path.values()]


def test_exported_document_is_current():
    assert json.loads(OPENAPI_PATH.read_text()) == build_openapi_document()


def test_every_error_response_has_error_schema():
    schema_references = {
        response["content"]["application/json"]["schema"]["$ref"]
        for operation in list_operations()
        for status, response in operation["responses"].items()
        if not status.startswith("2")
    }

    assert schema_references == {"#/components/schemas/ErrorResponse"}


def test_only_health_and_sign_in_operations_are_public():
    public_ids = [
        operation["operationId"] for operation in list_operations() if "security" not in operation
    ]

    assert public_ids == ["getHealth", "requestCode", "verifyCode", "refreshTokens", "signOut"]


def test_components_include_websocket_messages():
    schemas = build_openapi_document()["components"]["schemas"]

    assert schemas["SubscribeMessage"]["required"] == ["accessToken"]
    assert schemas["ChangedEvent"]["properties"]["type"]["const"] == "changed"
