"""Detects requests that a page on another origin makes with a staff member's cookie."""

from urllib.parse import urlsplit

from starlette.datastructures import Headers


def is_cross_site_request(headers: Headers, public_url: str) -> bool:
    """Browsers send `Sec-Fetch-Site` or `Origin`; a request with neither is not from a page."""
    fetch_site = headers.get("sec-fetch-site")
    if fetch_site is not None:
        return fetch_site not in ("same-origin", "none")
    origin = headers.get("origin")
    if origin is None:
        return False
    _, _, origin_host = origin.partition("://")
    return origin_host not in (headers.get("host"), urlsplit(public_url).netloc)
