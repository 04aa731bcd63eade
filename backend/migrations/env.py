from importlib import import_module
from pathlib import Path

from alembic import context
from sqlalchemy import NullPool, create_engine

import kinvass
from kinvass.config import DatabaseSettings
from kinvass.model_base import Base

# Importing a models module registers its tables in Base.metadata.
for models_path in Path(kinvass.__file__).parent.glob("*/models.py"):
    import_module(f"kinvass.{models_path.parent.name}.models")

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
