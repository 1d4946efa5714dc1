import pytest

from nawe.errors import ApiError
from nawe.rate_limits import RateLimit
from nawe.runtime import open_runtime
from tests.support.servers import reserve_unavailable_port

LIMIT = RateLimit("test", "2/hour")


async def test_processes_share_a_limit(runtime, settings, providers):
    await runtime.rate_limiter.try_acquire(LIMIT, "subject", cost=2)
    async with open_runtime(settings, providers) as other_runtime:
        assert not await other_runtime.rate_limiter.try_acquire(LIMIT, "subject")


async def test_subjects_have_separate_limits(runtime):
    await runtime.rate_limiter.try_acquire(LIMIT, "first", cost=2)
    assert await runtime.rate_limiter.try_acquire(LIMIT, "second")


async def test_a_refusal_says_when_to_retry(runtime):
    with pytest.raises(ApiError) as error:
        await runtime.rate_limiter.enforce_limit(LIMIT, "subject", cost=3)
    assert 3000 < int(error.value.headers["Retry-After"]) <= 3601


async def test_keys_have_the_prefix_and_hide_the_subject(runtime, redis_key_prefix):
    await runtime.rate_limiter.try_acquire(LIMIT, "+27825550147")
    (key,) = await runtime.redis.keys(f"{redis_key_prefix}limits*")
    assert b"825550147" not in key


@pytest.mark.parametrize("is_frozen", [False, True])
async def test_counts_in_memory_while_redis_is_down(settings, providers, is_frozen):
    with reserve_unavailable_port(is_frozen=is_frozen) as port:
        unavailable_settings = settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{port}"})
        async with open_runtime(unavailable_settings, providers) as runtime:
            results = [await runtime.rate_limiter.try_acquire(LIMIT, "subject") for _ in range(3)]
    assert results == [True, True, False]
