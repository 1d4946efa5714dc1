"""The evidence routes on a directory alone: no database, no accounts and no quota.

Run it with `python -m nawe_dev.media_stand_in DIRECTORY [port]`.
"""

import sys
from http import HTTPStatus
from pathlib import Path
from uuid import UUID

import uvicorn
from fastapi import FastAPI, Request
from fastapi.responses import FileResponse

from nawe.errors import ApiError, add_error_handlers
from nawe.providers.media import MediaStore
from nawe.vault.multipart import UploadReader
from nawe.vault.schemas import UploadStatus

DEFAULT_PORT = 8766


def create_media_stand_in(directory: Path) -> FastAPI:
    """A file is `{id}.partial` until it matches its hash, then `{id}`."""
    media = MediaStore(directory, reserved_bytes=0)
    app = FastAPI()
    add_error_handlers(app)

    @app.get("/evidence/{evidence_id}/upload")
    async def get_evidence_upload(evidence_id: UUID) -> UploadStatus:
        complete_size = await media.get_size(str(evidence_id))
        received_bytes = complete_size or await media.get_size(f"{evidence_id}.partial")
        return UploadStatus(received_bytes=received_bytes, is_complete=complete_size > 0, is_deleted=False)

    @app.put("/evidence/{evidence_id}")
    async def upload_evidence_part(evidence_id: UUID, request: Request) -> UploadStatus:
        reader = UploadReader(request.headers.get("content-type", ""), request.stream())
        fields = await reader.read_fields()
        part = b"".join([chunk async for chunk in reader.read_file_chunks()])
        status = await get_evidence_upload(evidence_id)
        if status.is_complete:
            return status
        if fields.offset != status.received_bytes:
            raise ApiError(HTTPStatus.CONFLICT, "offset_mismatch", f"receivedBytes={status.received_bytes}")
        partial_name = f"{evidence_id}.partial"
        async with media.open_for_writing(partial_name, fields.offset) as file:
            await file.write(part)
        if fields.offset + len(part) >= fields.size_bytes:
            if not await media.matches_sha256(partial_name, bytes.fromhex(fields.sha256)):
                await media.delete_file(partial_name)
                raise ApiError(
                    HTTPStatus.UNPROCESSABLE_ENTITY, "hash_mismatch", f"expected sha256={fields.sha256}"
                )
            media.get_path(partial_name).rename(media.get_path(str(evidence_id)))
        return await get_evidence_upload(evidence_id)

    @app.get("/evidence/{evidence_id}")
    async def download_evidence(evidence_id: UUID) -> FileResponse:
        if not await media.get_size(str(evidence_id)):
            raise ApiError(
                HTTPStatus.NOT_FOUND, "evidence_not_found", f"no complete file has id={evidence_id}"
            )
        return FileResponse(media.get_path(str(evidence_id)), media_type="application/octet-stream")

    return app


if __name__ == "__main__":
    port = int(sys.argv[2]) if len(sys.argv) > 2 else DEFAULT_PORT
    uvicorn.run(create_media_stand_in(Path(sys.argv[1])), port=port)
