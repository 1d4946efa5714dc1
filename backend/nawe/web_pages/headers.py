"""Security headers of the HTML pages."""

# From Google's content security policy guide for the Maps JavaScript API.
_GOOGLE_MAPS_SOURCES = {
    "script-src": "'strict-dynamic' https: 'unsafe-eval' blob:",
    "style-src": "https://fonts.googleapis.com",
    "img-src": "https://*.googleapis.com https://*.gstatic.com *.google.com *.googleusercontent.com",
    "connect-src": "https://*.googleapis.com *.google.com https://*.gstatic.com data: blob:",
    "font-src": "https://fonts.gstatic.com",
    "frame-src": "*.google.com",
    "worker-src": "blob:",
}


def _build_content_security_policy(nonce: str, public_url: str, *, allow_google_maps: bool) -> str:
    # Older browsers do not count WebSocket URLs as 'self'.
    socket_origin = public_url.replace("http", "ws", 1)
    directives = {
        "default-src": "'none'",
        "script-src": f"'nonce-{nonce}'",
        "style-src": f"'self' 'nonce-{nonce}'",
        "img-src": "'self' data: blob:",
        "media-src": "'self' blob:",
        "font-src": "'self'",
        "connect-src": f"'self' {socket_origin}",
        "base-uri": "'none'",
        "form-action": "'none'",
        "frame-ancestors": "'none'",
    }
    if allow_google_maps:
        for name, sources in _GOOGLE_MAPS_SOURCES.items():
            directives[name] = f"{directives.get(name, '')} {sources}".strip()
    return "; ".join(f"{name} {sources}" for name, sources in directives.items())


def build_page_headers(nonce: str, public_url: str, *, allow_google_maps: bool) -> dict[str, str]:
    headers = {
        "Content-Security-Policy": _build_content_security_policy(
            nonce, public_url, allow_google_maps=allow_google_maps
        ),
        # Google checks a restricted key against the origin. Neither policy sends the tracking token.
        "Referrer-Policy": "origin" if allow_google_maps else "no-referrer",
        "X-Robots-Tag": "noindex, nofollow",
        "X-Frame-Options": "DENY",
        "Cross-Origin-Opener-Policy": "same-origin",
        "Permissions-Policy": "camera=(), microphone=(), geolocation=()",
    }
    if public_url.startswith("https:"):
        headers["Strict-Transport-Security"] = "max-age=31536000"
    return headers
