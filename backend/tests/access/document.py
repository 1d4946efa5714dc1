"""The server's OpenAPI document."""

import json
from functools import cache

from nawe.openapi import render_openapi_document


@cache
def load_document():
    return json.loads(render_openapi_document())
