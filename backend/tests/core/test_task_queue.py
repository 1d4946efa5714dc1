import ssl

import pytest

from nawe.task_queue import create_celery_client


@pytest.mark.parametrize("settings_overrides", [{"redis_url": "rediss://localhost/0"}])
def test_a_tls_broker_must_present_a_valid_certificate(settings):
    with create_celery_client(settings, {}).connection_for_write() as connection:
        assert connection.ssl == {"ssl_cert_reqs": ssl.CERT_REQUIRED, "ssl_check_hostname": True}
