"""Every error code of the server has a message in the app, or is listed here as not needing its own."""

import ast
import json
import re
from collections import Counter
from pathlib import Path

import pytest

from nawe.languages import Language

REPOSITORY_DIRECTORY = Path(__file__).parents[3]
APP_SOURCE_DIRECTORY = REPOSITORY_DIRECTORY / "frontend/src"

CODE_ARGUMENT_INDEXES = {"ApiError": 1, "_create_response": 1, "TransitionError": 0, "PydanticCustomError": 0}
# errors.py computes these: the first from a validation error, the others from Starlette's statuses.
COMPUTED_CODES = {"invalid_request", "bad_request", "not_found", "method_not_allowed"}

# The app shows `errors.unknown` for these, because they are faults that the user cannot correct.
GENERAL_MESSAGE_CODES = {
    *COMPUTED_CODES,
    "body_too_large",
    "duplicate_contact",
    "internal_error",
    "recovery_id_in_use",
}
# The alert engine and the upload queues receive these and show a state, not an error message.
BACKGROUND_CODES = {
    "alert_closed",
    "alert_id_conflict",
    "alert_not_found",
    "alert_open",
    "attachment_not_found",
    "cancel_window_closed",
    "evidence_conflict",
    "evidence_empty",
    "evidence_too_large",
    "hash_mismatch",
    "invalid_frame",
    "invalid_transition",
    "malformed_upload",
    "offset_mismatch",
    "part_too_large",
    "ping_limit_reached",
    "too_many_sockets",
}
# Only the console, the web pages and the health check return these.
NON_APP_CODES = {
    "alert_owned_by_other",
    "cross_site_request",
    "helpline_read_only",
    "schema_outdated",
    "staff_credentials_invalid",
    "staff_role_required",
    "staff_session_invalid",
    "web_build_missing",
}
EXEMPT_CODES = GENERAL_MESSAGE_CODES | BACKGROUND_CODES | NON_APP_CODES


def extract_literal_codes(source):
    codes = set()
    for node in ast.walk(ast.parse(source)):
        if not isinstance(node, ast.Call):
            continue
        index = CODE_ARGUMENT_INDEXES.get(ast.unparse(node.func).rpartition(".")[2])
        if index is None:
            continue
        keyword_arguments = [keyword.value for keyword in node.keywords if keyword.arg == "code"]
        for argument in [*node.args[index : index + 1], *keyword_arguments]:
            if isinstance(argument, ast.Constant):
                codes.add(argument.value)
    return codes


@pytest.fixture(scope="module")
def server_codes():
    sources = [path.read_text() for path in (REPOSITORY_DIRECTORY / "backend/nawe").rglob("*.py")]
    proxy_codes = re.findall(r'"code":"(\w+)"', (REPOSITORY_DIRECTORY / "deploy/nginx.conf").read_text())
    return COMPUTED_CODES.union(proxy_codes, *map(extract_literal_codes, sources))


def read_translated_codes(language):
    paths = APP_SOURCE_DIRECTORY.glob(f"*/locales/{language}.json")
    return [code for path in paths for code in json.loads(path.read_text()).get("errors", {})]


def read_vault_code_mapping():
    """Return the vault client's `ERROR_CODES`, which maps a server code to the key of its message."""
    source = (APP_SOURCE_DIRECTORY / "vault/backup/http-vault-server.ts").read_text()
    declaration = source.partition("const ERROR_CODES")[2].partition("};")[0]
    return dict(re.findall(r"(\w+): '(\w+)'", declaration))


def test_codes_are_extracted_from_positional_and_keyword_arguments():
    source = 'ApiError(409, "first", "message"); errors.ApiError(409, code="second", message="message")'

    assert extract_literal_codes(source) == {"first", "second"}


@pytest.mark.parametrize("language", Language)
def test_every_code_is_translated_or_exempt(server_codes, language):
    vault_mapping = read_vault_code_mapping()
    message_keys = {vault_mapping.get(code, code) for code in server_codes - EXEMPT_CODES}

    assert message_keys - set(read_translated_codes(language)) == set()


def test_every_exempt_code_exists_on_the_server(server_codes):
    assert EXEMPT_CODES - server_codes == set()


def test_no_two_namespaces_translate_the_same_code():
    code_counts = Counter(read_translated_codes(Language.ENGLISH))

    assert [code for code, count in code_counts.items() if count > 1] == []
