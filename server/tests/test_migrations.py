from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect

from cropkin.cli import main
from cropkin.core.database import Base, parse_database_url
from dev.database import connect_to_maintenance_database, create_database, derive_database_url


async def test_migrations_produce_the_schema_of_the_models(session_factory):
    def compare_schema(session):
        return compare_metadata(MigrationContext.configure(session.connection()), Base.metadata)

    async with session_factory() as session:
        differences = await session.run_sync(compare_schema)

    assert differences == []


def test_the_migrate_command_creates_every_table_in_an_empty_database(monkeypatch):
    database_url = derive_database_url("migration_test")
    url = parse_database_url(database_url)
    with connect_to_maintenance_database(database_url) as connection:
        create_database(connection, database_name=url.database, reset=True)
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setattr("sys.argv", ["cli", "migrate"])

    main()

    table_names = inspect(create_engine(url, poolclass=NullPool)).get_table_names()
    assert set(table_names) == {*Base.metadata.tables, "alembic_version"}
