import asyncio

from nawe.alerts.batching import Batcher


async def submit_together(process_batch, items):
    batcher = Batcher(process_batch)
    runner = asyncio.create_task(batcher.process_queue())
    results = await asyncio.gather(*map(batcher.submit_item, items), return_exceptions=True)
    runner.cancel()
    return results


async def test_queued_items_share_one_batch():
    batches = []

    async def record_batch(items):
        batches.append(items)
        return [item * 2 for item in items]

    assert await submit_together(record_batch, [1, 2, 3]) == [2, 4, 6]
    assert batches == [[1, 2, 3]]


async def test_failing_item_does_not_fail_its_batch():
    async def invert_numbers(items):
        return [1 / item for item in items]

    first, failure, last = await submit_together(invert_numbers, [1, 0, 2])

    assert (first, failure.code, last) == (1, "service_unavailable", 0.5)
