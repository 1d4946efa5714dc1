import httpx
import structlog

PHONE = "+27825550147"


def test_an_error_is_logged_without_its_message(production_log):
    try:
        raise ValueError(f"phone={PHONE}")
    except ValueError:
        structlog.get_logger().exception("operation_failed")
    assert '"type": "ValueError"' in production_log.text
    assert PHONE not in production_log.text


async def test_requests_leave_no_path_query_or_body_in_the_log(live_server, production_log):
    async with httpx.AsyncClient(base_url=live_server.url) as client:
        await client.get("/t/marker-token?lat=-26.2041")
        await client.post("/auth/verification-codes", json={"phone": PHONE, "language": "en"})
    assert [
        marker for marker in ("marker-token", "26.2041", PHONE[3:]) if marker in production_log.text
    ] == []
