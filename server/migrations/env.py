from alembic import context

from sayline.database import create_database_engine
from sayline.models import metadata
from sayline.settings import Settings

engine = create_database_engine(context.config.attributes.get("settings") or Settings())
with engine.connect() as connection:
    context.configure(connection, target_metadata=metadata, compare_server_default=True)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
