import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect, make_url

from dev.databases import connect_to_server, open_temporary_database
from dev.prepare_database import prepare_database
from dev.processes import find_free_port
from sayline.database import create_database_engine
from sayline.migration import create_alembic_config, migrate_database
from sayline.models import metadata


@pytest.fixture
def empty_database_settings(settings):
    with open_temporary_database(settings.database_url) as url:
        yield settings.model_copy(update={"database_url": url})


def list_table_names(settings):
    engine = create_database_engine(settings)
    names = set(inspect(engine).get_table_names()) - {"alembic_version"}
    engine.dispose()
    return names


def test_models_equal_the_migrations(database_engine):
    with database_engine.connect() as connection:
        context = MigrationContext.configure(connection, opts={"compare_server_default": True})

        assert compare_metadata(context, metadata) == []


def test_downgrade_removes_every_table(empty_database_settings):
    migrate_database(empty_database_settings)

    command.downgrade(create_alembic_config(empty_database_settings), "base")

    assert list_table_names(empty_database_settings) == set()


def test_preparation_creates_and_migrates_a_missing_database(empty_database_settings):
    url = empty_database_settings.database_url
    with connect_to_server(url) as connection:
        connection.execute(f"DROP DATABASE {make_url(url).database}")

    prepare_database(empty_database_settings)

    assert list_table_names(empty_database_settings) == set(metadata.tables)


@pytest.mark.parametrize(
    ("setting", "scheme"), [("database_url", "postgresql"), ("redis_url", "redis")]
)
def test_preparation_states_the_remedy_in_one_line(settings, setting, scheme):
    setattr(settings, setting, f"{scheme}://127.0.0.1:{find_free_port()}")

    with pytest.raises(SystemExit, match=rf"\A.*start it, or set {setting.upper()}.*\Z"):
        prepare_database(settings)
