"""The phone's side of the report protocol."""

from uuid import uuid4

from nawe.reports.schemas import PART_SIZE_BYTES


def build_submission(**overrides):
    return {
        "id": str(uuid4()),
        "officialType": "police",
        "institution": "Moroka Police Station",
        "incidentAt": "2026-03-02T00:00:00+02:00",
        "place": "Soweto",
        "description": "The officer refused to open a case.",
        "anonymous": True,
    } | overrides


async def submit_report(client, user=None, **overrides):
    """Return the receipt. Without `user` the report is anonymous."""
    response = await client.post(
        "/reports",
        json=build_submission(anonymous=user is None, **overrides),
        headers=user.headers if user else {},
    )
    return response.raise_for_status().json()


async def put_attachment_part(client, receipt, file, *, position=0, offset=0, content=None, **query):
    return await client.put(
        f"/reports/attachments/{position}",
        params={"mediaType": "image/jpeg", "sizeBytes": len(file), "offset": offset} | query,
        headers={"Status-Token": receipt["statusToken"]},
        content=file[offset : offset + PART_SIZE_BYTES] if content is None else content,
    )


async def upload_attachment(client, receipt, file, **options):
    for offset in range(0, len(file), PART_SIZE_BYTES):
        (await put_attachment_part(client, receipt, file, offset=offset, **options)).raise_for_status()


async def get_progress(client, receipt):
    response = await client.post("/reports/status", json={"statusToken": receipt["statusToken"]})
    return response.raise_for_status().json()


async def list_reports(client, reviewer, **query):
    response = await client.get("/staff/reports", params=query, headers=reviewer.headers)
    return response.raise_for_status().json()["reports"]


async def get_report_path(client, reviewer, receipt):
    [report] = await list_reports(client, reviewer, reference=receipt["reference"])
    return f"/staff/reports/{report['id']}"


async def read_report(client, reviewer, receipt):
    response = await client.get(await get_report_path(client, reviewer, receipt), headers=reviewer.headers)
    return response.raise_for_status().json()


async def download_attachment(client, reviewer, receipt):
    path = await get_report_path(client, reviewer, receipt)
    return await client.get(f"{path}/attachments/0", headers=reviewer.headers)
