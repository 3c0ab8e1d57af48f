from importlib import import_module

from alembic import context
from sqlalchemy import NullPool, create_engine

from cropkin.core.database import Base, parse_database_url
from cropkin.core.settings import DatabaseSettings

# The routers import every model, which registers its table in Base.metadata.
import_module("cropkin.routers.registry")

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(parse_database_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
