"""The tracking page for a browser that cannot run its script, rendered once on the server."""

from datetime import datetime

from jinja2 import Environment, PackageLoader, StrictUndefined

from nawe.alerts.lifecycle import AlertState
from nawe.alerts.schemas.tracking import LocationSharing, TrackedAlert
from nawe.clock import SAST, get_current_time
from nawe.languages import Language
from nawe.schemas import Schema

_TEMPLATES = Environment(loader=PackageLoader("nawe.web_pages"), autoescape=True, undefined=StrictUndefined)


class PageStatus(Schema):
    tone: str
    title: str
    body: str


class PageResources(Schema):
    """tracking-basic.json, which web/build-plugins/tracking-page.ts takes from the scripted page."""

    styles: str
    messages: dict[Language, dict[str, str]]
    statuses: dict[str, PageStatus]
    no_location_messages: dict[LocationSharing, str]


_NOT_FOUND_STATUS = PageStatus(tone="caution", title="notFoundTitle", body="notFoundBody")


def _get_status_key(alert: TrackedAlert) -> str:
    if alert.state is AlertState.ACKNOWLEDGED:
        return alert.response
    return alert.outcome if alert.state is AlertState.RESOLVED and alert.outcome else alert.state


def _format_time(time: datetime) -> str:
    return time.astimezone(SAST).strftime("%H:%M")


def render_basic_page(
    resources: PageResources, alert: TrackedAlert | None, language: Language, nonce: str
) -> str:
    """`alert` is None for an unknown token."""

    def translate(key: str, **values: str) -> str:
        return resources.messages[language][key].format(**values)

    return _TEMPLATES.get_template("basic_tracking.html.jinja").render(
        alert=alert,
        status=resources.statuses[_get_status_key(alert)] if alert else _NOT_FOUND_STATUS,
        resources=resources,
        language=language,
        nonce=nonce,
        now=get_current_time(),
        translate=translate,
        format_time=_format_time,
    )
