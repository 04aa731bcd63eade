from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from kinvass.model_base import Base


def test_migrated_schema_equals_the_models(builder):
    with builder.begin_session() as session:
        context = MigrationContext.configure(session.connection())

        assert compare_metadata(context, Base.metadata) == []
