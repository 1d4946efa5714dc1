"""The background loops of alerts in an API process."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial

from fastapi import FastAPI

from nawe.alerts.escalation import escalate_unattended_alerts
from nawe.alerts.pipeline import AlertPipeline
from nawe.background import run_periodically
from nawe.check_ins.service import expire_check_ins
from nawe.database import create_database_engine
from nawe.runtime import Runtime

POLL_INTERVAL_SECONDS = 1
# One each for starts, media and reads, in a pool of their own that no other request can drain.
PIPELINE_CONNECTION_COUNT = 3


@asynccontextmanager
async def lifespan(app: FastAPI, runtime: Runtime) -> AsyncIterator[None]:
    # A batch is retried after a connection is invalidated, so no batch pays for the pre-ping round trip.
    engine = create_database_engine(runtime.settings.database_url, PIPELINE_CONNECTION_COUNT, pre_ping=False)
    pipeline = AlertPipeline(runtime, engine)
    app.state.alert_pipeline = pipeline
    pipeline_task = asyncio.create_task(pipeline.process_queues())
    try:
        async with (
            run_periodically(pipeline.hub.poll_database, POLL_INTERVAL_SECONDS),
            run_periodically(partial(escalate_unattended_alerts, runtime), POLL_INTERVAL_SECONDS),
            run_periodically(partial(expire_check_ins, runtime), POLL_INTERVAL_SECONDS),
        ):
            yield
    finally:
        pipeline_task.cancel()
        await asyncio.wait([pipeline_task])
        await engine.dispose()
