from sqlalchemy import select

from nawe.service_directory.models import ServiceListing
from tests.service_directory.factories import add_service


async def test_flag_is_counted_without_recording_its_time(db, client):
    listing = await add_service(db)
    query = select(ServiceListing.closed_flag_count, ServiceListing.revised_at)
    _, revised_at = (await db.execute(query)).one()

    response = await client.post(f"/services/{listing.id}/flags", json={"reason": "closed"})

    assert response.status_code == 204
    assert (await db.execute(query)).one() == (1, revised_at)


async def test_flag_for_an_unknown_service_gets_a_404(client):
    response = await client.post("/services/sp_unknown/flags", json={"reason": "closed"})

    assert response.status_code == 404


async def test_flags_for_one_service_are_rate_limited(db, client):
    listing = await add_service(db)

    responses = [
        await client.post(f"/services/{listing.id}/flags", json={"reason": "closed"}) for _ in range(21)
    ]

    assert [response.status_code for response in responses[-2:]] == [204, 429]
