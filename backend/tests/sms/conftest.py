from dataclasses import dataclass, field

import pytest
from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse

from tests.support.servers import run_server


@dataclass
class StubBulkSmsServer:
    url: str = ""
    status_code: int = 201
    body: object = field(
        default_factory=lambda: [{"id": "1", "type": "SENT", "status": {"type": "ACCEPTED"}}]
    )
    requests: list = field(default_factory=list)


@pytest.fixture
async def bulksms_server():
    stub = StubBulkSmsServer()
    app = FastAPI()

    @app.post("/v1/messages")
    async def receive_messages(request: Request):
        stub.requests.append(
            {
                "query": dict(request.query_params),
                "authorization": request.headers["authorization"],
                "json": await request.json(),
            }
        )
        return JSONResponse(stub.body, stub.status_code)

    async with run_server(app) as server:
        stub.url = f"{server.url}/v1"
        yield stub
