"""Prints the OpenAPI document: `python -m nawe.openapi`. It needs no database and no secrets."""

import json
import sys

from pydantic import TypeAdapter

from nawe.alerts.openapi import SOCKET_SCHEMAS
from nawe.api import create_api


def render_openapi_document() -> str:
    document = create_api().openapi()
    schemas = document["components"]["schemas"]
    # No route refers to the socket frames, so FastAPI leaves them out.
    _, socket_document = TypeAdapter.json_schemas(
        [(model, mode, TypeAdapter(model)) for model, mode in SOCKET_SCHEMAS],
        ref_template="#/components/schemas/{model}",
    )
    for name, schema in socket_document.get("$defs", {}).items():
        schemas.setdefault(name, schema)
    return json.dumps(document, indent=2, ensure_ascii=False) + "\n"


if __name__ == "__main__":
    sys.stdout.write(render_openapi_document())
