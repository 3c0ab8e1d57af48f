import pytest
from sqlalchemy import NullPool, create_engine, text
from sqlalchemy.exc import OperationalError

from cropkin.core.database import parse_database_url
from cropkin.jobs.failures import isolate_failure


def test_a_failed_step_is_logged_with_its_description(caplog):
    with isolate_failure("purge of user 1"):
        raise OSError

    assert caplog.messages == ["purge of user 1 failed; the next run retries it"]


def test_a_lost_connection_ends_the_job(settings):
    engine = create_engine(parse_database_url(settings.database_url), poolclass=NullPool)

    with pytest.raises(OperationalError), isolate_failure("step"), engine.connect() as connection:
        connection.execute(text("SELECT pg_terminate_backend(pg_backend_pid())"))


def test_a_refused_connection_ends_the_job(tmp_path):
    # As a host, the empty tmp_path is a socket directory without a server.
    engine = create_engine(parse_database_url(f"postgresql:///cropkin?host={tmp_path}"))

    with pytest.raises(OperationalError), isolate_failure("step"):
        engine.connect()
