from alembic import command
from alembic.config import Config

from sayline.settings import SERVER_DIRECTORY, Settings


def create_alembic_config(settings: Settings) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"settings": settings})


def migrate_database(settings: Settings) -> None:
    command.upgrade(create_alembic_config(settings), "head")
