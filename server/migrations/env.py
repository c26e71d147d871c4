from alembic import context
from sqlalchemy import create_engine

from classmark.core.database import build_driver_url
from classmark.core.settings import DatabaseSettings
from classmark.models import Base

engine = create_engine(build_driver_url(DatabaseSettings().database_url))
with engine.begin() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
engine.dispose()
