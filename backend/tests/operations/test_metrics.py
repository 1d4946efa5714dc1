from datetime import timedelta

import pytest
from prometheus_client.parser import text_string_to_metric_families

from nawe.alerts.models import Alert
from nawe.operations.heartbeat import record_worker_heartbeat
from nawe.operations.metrics import FREE_SPACE_RESOLUTION_BYTES
from nawe.providers.sms import SmsFailureReason, SmsOutcome, SmsStatus
from nawe.sms.models import SmsMessage
from tests.support.alerts import CONTACT_PHONE, build_contact, get_past_time, post_alert, update_rows
from tests.support.database import move_to_past
from tests.support.instances import open_instance, replace_settings
from tests.support.servers import reserve_unavailable_port


@pytest.fixture
def scrape_metrics(settings):
    """Return the samples by name and label value, such as "store_up:redis"."""

    async def get_samples(client):
        headers = {"Authorization": f"Bearer {settings.metrics_token.get_secret_value()}"}
        response = (await client.get("/metrics", headers=headers)).raise_for_status()
        return {
            ":".join([sample.name.removeprefix("nawe_"), *sample.labels.values()]): sample.value
            for family in text_string_to_metric_families(response.text)
            for sample in family.samples
        }

    return get_samples


@pytest.fixture
async def alert_id(client, user):
    return await post_alert(client, user, contacts=[build_contact(CONTACT_PHONE)])


@pytest.mark.usefixtures("alert_id")
async def test_another_process_reports_the_response_times(runtime, settings, sms_gateway, scrape_metrics):
    received_at = get_past_time(minutes=10)
    times = {"ack_at": received_at + timedelta(seconds=12), "arrived_at": received_at + timedelta(minutes=7)}
    await update_rows(runtime, Alert, received_at=received_at, **times)
    async with open_instance(settings, sms_gateway) as (other_client, _):
        samples = await scrape_metrics(other_client)
    assert (samples["time_to_acknowledge_seconds:p90"], samples["time_to_arrive_seconds:median"]) == (12, 420)


@pytest.mark.usefixtures("alert_id")
async def test_reports_the_age_of_an_unacknowledged_alert(client, runtime, scrape_metrics):
    await move_to_past(runtime.engine, Alert.received_at, timedelta(hours=2))
    assert (await scrape_metrics(client))["unacknowledged_alert_age_seconds"] >= 7200


@pytest.mark.usefixtures("alert_id")
async def test_the_outbox_age_lasts_until_the_message_is_sent(client, runtime, deliver_sms, scrape_metrics):
    await move_to_past(runtime.engine, SmsMessage.created_at, timedelta(minutes=5))
    assert (await scrape_metrics(client))["sms_outbox_age_seconds"] >= 300
    await deliver_sms()
    assert (await scrape_metrics(client))["sms_outbox_age_seconds"] == 0


@pytest.mark.usefixtures("alert_id")
async def test_counts_sms_failures_by_reason(client, sms_gateway, deliver_sms, scrape_metrics):
    sms_gateway.outcome_by_recipient[CONTACT_PHONE] = SmsOutcome(SmsStatus.FAILED, SmsFailureReason.BLOCKED)
    await deliver_sms()
    samples = await scrape_metrics(client)
    assert (samples["sms_recent_failures:blocked"], samples["sms_recent_failures:expired"]) == (1, 0)


async def test_counts_dispatchers_online(client, dispatcher, alert_id, scrape_metrics):
    assert (await scrape_metrics(client))["dispatchers_online"] == 0
    await client.post(f"/staff/alerts/{alert_id}/acknowledge", headers=dispatcher.headers)
    assert (await scrape_metrics(client))["dispatchers_online"] == 1


async def test_the_worker_is_up_after_its_heartbeat(client, runtime, scrape_metrics):
    assert (await scrape_metrics(client))["worker_up"] == 0
    await record_worker_heartbeat(runtime)
    assert (await scrape_metrics(client))["worker_up"] == 1


async def test_free_space_is_too_coarse_to_show_one_upload(client, settings, scrape_metrics):
    settings.media_directory.mkdir()

    assert (await scrape_metrics(client))["media_free_bytes"] % FREE_SPACE_RESOLUTION_BYTES == 0


async def test_names_the_stores_that_are_down(settings, sms_gateway, scrape_metrics):
    with reserve_unavailable_port() as port:
        addresses = {
            "database_url": f"postgresql://127.0.0.1:{port}/nawe",
            "redis_url": f"redis://127.0.0.1:{port}",
        }
        async with open_instance(replace_settings(settings, **addresses), sms_gateway) as (client, _):
            assert await scrape_metrics(client) == {
                "store_up:database": 0,
                "store_up:redis": 0,
                "store_up:media": 0,
            }


@pytest.mark.parametrize("settings_overrides", [{"metrics_token": None}])
async def test_refuses_every_request_without_a_configured_token(client):
    assert (await client.get("/metrics", headers={"Authorization": "Bearer None"})).status_code == 401
