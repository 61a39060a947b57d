"""The OpenAPI document, from which the clients' types are generated."""

from typing import Any

from fastapi import APIRouter
from fastapi.openapi.utils import get_openapi
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from pydantic.json_schema import models_json_schema

from sayline.live.messages import LiveClientMessage, LiveServerMessage


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_openapi_document(router: APIRouter) -> dict[str, Any]:
    document = get_openapi(title="Sayline API", version="1", routes=router.routes)
    # OpenAPI cannot describe a WebSocket, so the messages of /live are added as components.
    _, message_schemas = models_json_schema(
        [(LiveClientMessage, "validation"), (LiveServerMessage, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    components = document["components"]
    components["schemas"] = dict(sorted((message_schemas["$defs"] | components["schemas"]).items()))
    return document
