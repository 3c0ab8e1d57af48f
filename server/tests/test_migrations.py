from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from cropkin.core.database import Base


async def test_migrations_produce_the_schema_of_the_models(session_factory):
    def compare_schema(session):
        return compare_metadata(MigrationContext.configure(session.connection()), Base.metadata)

    async with session_factory() as session:
        differences = await session.run_sync(compare_schema)

    assert differences == []
