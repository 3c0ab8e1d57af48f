import pytest
from sqlalchemy import func, literal, select

from cropkin.core.database import start_query
from tests.queries import record_statements


async def test_the_statement_is_sent_before_the_block_runs(session_factory):
    async with session_factory() as session:
        await session.connection()
        with record_statements() as statements:
            async with start_query(session.scalar(select(literal(7)))):
                statement_count = len(statements)

    assert statement_count == 1


async def test_the_result_is_ready_after_the_block(session_factory):
    async with (
        session_factory() as session,
        start_query(session.scalar(select(literal(7)))) as future,
    ):
        pass

    assert future.result() == 7


async def test_an_error_in_the_block_waits_for_the_query(session_factory):
    async with session_factory() as session:
        with pytest.raises(ZeroDivisionError):
            async with start_query(session.scalar(select(func.pg_sleep(0.05)))) as future:
                raise ZeroDivisionError

        assert future.done()
