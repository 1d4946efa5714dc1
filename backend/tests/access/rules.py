"""Who may call each HTTP route. Every request is valid and names the owner's real resources."""

import hashlib
import re
from collections.abc import Callable
from dataclasses import dataclass, field

from nawe_dev.alert_clients import build_location
from tests.access.callers import Caller, build_headers
from tests.support.alerts import build_contact
from tests.support.reports import build_submission
from tests.support.vault import create_record, create_upload_fields


@dataclass(frozen=True)
class Access:
    allowed: set[Caller]
    """They succeed. Callers in neither field get 401 or 403."""
    isolated: dict[Caller, int | None] = field(default_factory=dict)
    """They are signed in, but reach only their own data, and get this status. None is any success."""


@dataclass(frozen=True)
class Rule:
    route: str
    access: Access
    build_options: Callable[..., dict] = lambda scenario, token: {}
    """Returns httpx's request options. `path_ids` replaces ids of the scenario."""
    allowed_status: int | None = None
    """For a request that reaches the route's logic and cannot succeed there."""


def restrict_to_owner(other_user_status=None):
    return Access({Caller.OWNER}, {Caller.OTHER_USER: other_user_status})


def restrict_to_phone(status=None):
    """A replaced phone keeps the routes of an alert."""
    return Access({Caller.OWNER}, {Caller.OTHER_USER: status, Caller.REPLACED_PHONE: status})


def restrict_to_token(holder):
    return Access({holder}, dict.fromkeys(set(Caller) - {holder}, 404))


PUBLIC = Access(set(Caller))
OWN_ACCOUNT = restrict_to_owner()
DISPATCHER = Access({Caller.DISPATCHER})
REVIEWER = Access({Caller.REVIEWER})
ADMIN = Access({Caller.ADMIN})
STAFF = Access({Caller.DISPATCHER, Caller.REVIEWER, Caller.ADMIN})
SMS_PROVIDER = Access({Caller.SMS_PROVIDER})

POINT = {"lat": -26.2, "lng": 28.0}
DIRECTORY_ENTRY = {
    "name": "Clinic",
    "category": "health",
    "province": "Gauteng",
    "phone": "0115550123",
    **POINT,
}


def send_json(body):
    return lambda scenario, token: {"json": body}


def send_query(**query):
    return lambda scenario, token: {"params": query}


def select_ended_alert(scenario, token):
    return {"path_ids": {"alert_id": scenario.ids["ended_alert_id"]}}


def format_status_token(token):
    """Give any other credential the format of a status token, so that it passes validation."""
    return token if re.fullmatch("[0-9a-f]{64}", token) else hashlib.sha256(token.encode()).hexdigest()


def build_webhook_call(scenario, token):
    return {"json": [], "params": {"secret": token}}


def build_report_part(scenario, token):
    return {
        "path_ids": {"position": 1},
        "params": {"mediaType": "image/jpeg", "sizeBytes": 4, "offset": 0},
        "headers": {"Status-Token": format_status_token(token)},
        "content": b"part",
    }


def build_evidence_part(scenario, token):
    return {"data": create_upload_fields(b"part"), "files": {"part": b"part"}}


def build_vault_key(scenario, token):
    key = {"recoveryId": "a" * 64, "wrappedKey": scenario.vault.wrapped_key}
    pin_hash = hashlib.sha256(bytes.fromhex(scenario.vault.pin_proof)).hexdigest()
    return {"json": key | {"pinHash": pin_hash, "currentPinProof": scenario.vault.pin_proof}}


# The requests of one caller run in this order, so those that end something come after those that read it.
RULES = [
    Rule("GET /health", PUBLIC),
    Rule("GET /health/ready", PUBLIC),
    Rule("GET /metrics", Access({Caller.PROMETHEUS})),
    Rule("GET /t/{tracking_token}", PUBLIC),
    Rule("GET /console", PUBLIC),
    Rule("GET /console/{page_path}", PUBLIC),
    Rule("GET /console/assets/{file_name}", PUBLIC),
    Rule("GET /receipts/public-keys", PUBLIC),
    Rule("GET /services", PUBLIC, send_query(**POINT)),
    Rule("GET /services/by-id", PUBLIC, send_query(ids="emergency")),
    Rule("POST /services/{service_id}/flags", PUBLIC, send_json({"reason": "wrong_number"})),
    Rule("GET /localities", PUBLIC, send_query(query="Soweto")),
    Rule("POST /chat", PUBLIC, send_json({"text": "Hello", "language": "en"})),
    Rule("POST /auth/verification-codes", PUBLIC, send_json({"phone": "0845550100", "language": "en"})),
    Rule("POST /auth/sessions", PUBLIC, send_json({"phone": "0845550101", "code": "000000"}), 400),
    Rule("POST /staff/session", PUBLIC, send_json({"username": "a", "password": "a", "code": "0"}), 401),
    Rule("POST /sms/delivery-reports", SMS_PROVIDER, build_webhook_call),
    Rule("POST /alerts/inbound-sms", SMS_PROVIDER, build_webhook_call),
    Rule(
        "POST /tracking/alert",
        restrict_to_token(Caller.TRACKING_TOKEN),
        lambda scenario, token: {"json": {"token": token[:64]}},
    ),
    # Reports. An anonymous submission has no credential; tests/reports covers it.
    Rule("POST /reports", OWN_ACCOUNT, send_json(build_submission(anonymous=False))),
    Rule(
        "POST /reports/status",
        restrict_to_token(Caller.REPORT_TOKEN),
        lambda scenario, token: {"json": {"statusToken": format_status_token(token)}},
    ),
    Rule("PUT /reports/attachments/{position}", restrict_to_token(Caller.REPORT_TOKEN), build_report_part),
    # Alerts and timers
    Rule("GET /alerts/configuration", restrict_to_phone()),
    Rule("GET /alerts/preferences", OWN_ACCOUNT),
    Rule(
        "PUT /alerts/preferences", OWN_ACCOUNT, send_json({"isLocationSecret": True, "emergencyProfile": {}})
    ),
    Rule(
        "POST /alerts/practice-messages",
        restrict_to_owner(404),
        lambda scenario, token: {"json": {"contactId": scenario.ids["contact_id"]}},
    ),
    Rule("GET /alerts/contact-statuses", OWN_ACCOUNT),
    Rule("GET /alerts/handovers", OWN_ACCOUNT),
    Rule("GET /alerts/{alert_id}/audio", restrict_to_owner(404)),
    Rule("POST /alerts/{alert_id}/handover", restrict_to_owner(404), select_ended_alert),
    Rule("GET /alerts", restrict_to_phone()),
    Rule(
        "POST /alerts",
        restrict_to_phone(409),
        lambda scenario, token: {"json": {"alertId": scenario.ids["alert_id"], "isLocationSecret": True}},
    ),
    Rule("GET /alerts/{alert_id}", restrict_to_phone(404)),
    Rule("POST /alerts/{alert_id}/pings", restrict_to_phone(404), send_json({"pings": [build_location()]})),
    Rule("POST /alerts/{alert_id}/cancel", restrict_to_phone(404), send_json({"elapsedMs": 0})),
    Rule("POST /alerts/{alert_id}/resolve", restrict_to_phone(404), send_json({})),
    Rule("GET /check-ins/current", restrict_to_phone()),
    Rule("PUT /check-ins/{check_in_id}", restrict_to_owner(409), send_json({"durationSeconds": 600})),
    Rule(
        "PUT /check-ins/{check_in_id}/location",
        restrict_to_phone(404),
        send_json({"location": build_location()}),
    ),
    Rule("POST /check-ins/{check_in_id}/end", restrict_to_phone(404), send_json({})),
    Rule("GET /account/export", OWN_ACCOUNT),
    # Vault. Ids are scoped to the user, so another user's write creates her own row.
    Rule("GET /vault/records", OWN_ACCOUNT),
    Rule(
        "PUT /vault/records",
        OWN_ACCOUNT,
        lambda scenario, token: {"json": [create_record(record_id=scenario.ids["record_id"], revision=2)]},
    ),
    Rule("DELETE /vault/records/{record_id}", OWN_ACCOUNT),
    Rule("GET /vault/usage", OWN_ACCOUNT),
    Rule("GET /evidence/{evidence_id}", restrict_to_owner(404)),
    Rule("GET /evidence/{evidence_id}/upload", OWN_ACCOUNT),
    Rule("PUT /evidence/{evidence_id}", OWN_ACCOUNT, build_evidence_part, 409),
    Rule("DELETE /evidence/{evidence_id}", OWN_ACCOUNT),
    Rule("POST /evidence/{evidence_id}/undeletion", OWN_ACCOUNT),
    Rule("POST /receipts", OWN_ACCOUNT, send_json({"commitment": "a" * 64})),
    # Account
    Rule("GET /account", OWN_ACCOUNT),
    Rule("PATCH /account", OWN_ACCOUNT, send_json({"displayName": "Nomsa"})),
    Rule("GET /contacts", OWN_ACCOUNT),
    Rule(
        "PUT /contacts",
        OWN_ACCOUNT,
        lambda scenario, token: {"json": [build_contact("0845550102", id=scenario.ids["contact_id"])]},
    ),
    Rule(
        "POST /auth/restorations",
        restrict_to_owner(403),
        lambda scenario, token: {"json": {"recoveryId": scenario.vault.recovery_id, "pinProof": "0" * 64}},
        403,
    ),
    Rule("PUT /vault/key", OWN_ACCOUNT, build_vault_key),
    Rule(
        "DELETE /auth/sessions/current",
        Access(
            {Caller.OWNER}, dict.fromkeys([Caller.OTHER_USER, Caller.REPLACED_PHONE, Caller.SIGNED_OUT_PHONE])
        ),
    ),
    Rule(
        "POST /account/deletion",
        OWN_ACCOUNT,
        lambda scenario, token: {"json": {"pinProof": scenario.vault.pin_proof}},
    ),
    # Staff
    Rule("GET /staff/session", STAFF),
    Rule("DELETE /staff/session", STAFF),
    Rule("GET /staff/response-times", Access({Caller.DISPATCHER, Caller.ADMIN})),
    Rule("GET /staff/alerts", DISPATCHER),
    Rule("GET /staff/alerts/history", DISPATCHER),
    Rule("GET /staff/alerts/dispatchers", DISPATCHER),
    Rule("GET /staff/alerts/{alert_id}", DISPATCHER),
    Rule("POST /staff/alerts/{alert_id}/acknowledge", DISPATCHER),
    Rule("POST /staff/alerts/{alert_id}/take-over", DISPATCHER),
    Rule("POST /staff/alerts/{alert_id}/notes", DISPATCHER, send_json({"text": "Note"})),
    Rule("POST /staff/alerts/{alert_id}/response", DISPATCHER, send_json({"response": "responder_sent"})),
    Rule("POST /staff/alerts/{alert_id}/resolve", DISPATCHER, send_json({"outcome": "safe"})),
    Rule("POST /staff/alerts/{alert_id}/clear", DISPATCHER, select_ended_alert),
    Rule("POST /staff/surroundings", DISPATCHER, send_json(POINT)),
    Rule("GET /staff/reports", REVIEWER),
    Rule("GET /staff/reports/institutions", REVIEWER),
    Rule("GET /staff/reports/{report_id}", REVIEWER),
    Rule("GET /staff/reports/{report_id}/attachments/{position}", REVIEWER),
    Rule("POST /staff/reports/{report_id}/receive", REVIEWER),
    Rule("GET /staff/services", ADMIN),
    Rule("POST /staff/services", ADMIN, send_json(DIRECTORY_ENTRY)),
    Rule("PUT /staff/services/{service_id}", ADMIN, send_json(DIRECTORY_ENTRY | {"name": "Renamed"})),
    Rule("POST /staff/services/{service_id}/confirm", ADMIN),
    Rule("POST /staff/services/{service_id}/retire", ADMIN),
    Rule("POST /staff/services/{service_id}/restore", ADMIN),
]


def get_path_ids(scenario):
    pages = {"tracking_token": scenario.tracking_token, "page_path": "alerts", "file_name": "index.js"}
    return scenario.ids | pages | {"position": 0}


def build_request(client, rule, scenario, token):
    method, path = rule.route.split()
    options = rule.build_options(scenario, token)
    path_ids = get_path_ids(scenario) | options.pop("path_ids", {})
    headers = build_headers(token) | options.pop("headers", {})
    return client.build_request(method, path.format(**path_ids), headers=headers, **options)
