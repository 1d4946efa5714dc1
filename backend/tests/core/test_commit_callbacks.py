from sqlalchemy import select

from nawe.database import call_after_commit


async def test_a_rollback_discards_commit_callbacks(runtime):
    calls = []
    async with runtime.sessions() as db:
        await db.execute(select(1))
        call_after_commit(db, lambda: calls.append("rolled back"))
        await db.rollback()
        await db.execute(select(1))
        call_after_commit(db, lambda: calls.append("committed"))
        await db.commit()
    assert calls == ["committed"]


async def test_a_savepoint_does_not_run_commit_callbacks(runtime):
    calls = []
    async with runtime.sessions.begin() as db:
        call_after_commit(db, lambda: calls.append("committed"))
        async with db.begin_nested():
            await db.execute(select(1))
        assert calls == []
    assert calls == ["committed"]
