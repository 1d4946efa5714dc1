"""The media types under which an attachment is served. The sender is untrusted, so none can run a script."""

_FALLBACK = ("application/octet-stream", "bin")
_EXTENSIONS = {
    "image/jpeg": "jpg",
    "image/png": "png",
    "image/webp": "webp",
    "image/gif": "gif",
    "image/heic": "heic",
    "audio/wav": "wav",
    "audio/x-wav": "wav",
    "audio/mp4": "m4a",
    "audio/m4a": "m4a",
    "audio/x-m4a": "m4a",
    "audio/aac": "aac",
    "audio/amr": "amr",
    "audio/mpeg": "mp3",
    "audio/ogg": "ogg",
    "audio/webm": "webm",
    "video/mp4": "mp4",
    "video/3gpp": "3gp",
    "video/quicktime": "mov",
    "video/webm": "webm",
    "text/plain": "txt",
    "application/json": "json",
    "application/pdf": "pdf",
    "application/vnd.openxmlformats-officedocument.wordprocessingml.document": "docx",
}


def get_safe_file_type(declared_media_type: str) -> tuple[str, str]:
    """Return a media type and a file extension."""
    media_type = declared_media_type.partition(";")[0].strip().lower()
    return (media_type, _EXTENSIONS[media_type]) if media_type in _EXTENSIONS else _FALLBACK
