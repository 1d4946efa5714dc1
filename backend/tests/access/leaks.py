"""Detects that a caller has read or changed the owner's data."""

import base64

from tests.support.alerts import CONTACT_PHONE
from tests.support.database import dump_database
from tests.support.scenario import PRIVATE_BYTES, PRIVATE_TEXT
from tests.support.vault import list_media_files


def list_leaks(scenario, received_text, sent_text):
    """An id that the caller sent may come back."""
    private_values = [
        PRIVATE_TEXT,
        base64.b64encode(PRIVATE_BYTES).decode(),
        CONTACT_PHONE,
        scenario.user.phone,
        scenario.receipt["reference"],
        scenario.tracking_token,
        *(value for name, value in scenario.ids.items() if name != "service_id"),
    ]
    return [value for value in private_values if value in received_text and value not in sent_text]


async def read_stored_state(runtime):
    tables = await dump_database(runtime.engine)
    rows = {(table, row) for table, table_rows in tables.items() for row in table_rows}
    return rows | {(str(path), path.read_bytes()) for path in list_media_files(runtime.settings)}


async def list_changed_stores(runtime, scenario, previous_state):
    """Return the tables and files that lost or changed a row, or gained one about the owner's alert."""
    state = await read_stored_state(runtime)
    additions = {(name, row) for name, row in state - previous_state if scenario.ids["alert_id"] in str(row)}
    return sorted({name for name, _ in (previous_state - state) | additions})
