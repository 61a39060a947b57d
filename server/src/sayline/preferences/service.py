import uuid

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from sayline.accounts.quota import lock_user
from sayline.preferences.models import UserPreferences
from sayline.preferences.schemas import Preferences, PreferencesUpdate


def load_preferences(session: Session, user_id: uuid.UUID) -> Preferences:
    sections = session.scalar(
        select(UserPreferences.sections).where(UserPreferences.user_id == user_id)
    )
    return Preferences.model_validate(sections or {})


def update_preferences(session: Session, user_id: uuid.UUID, update: PreferencesUpdate) -> None:
    sections = {name: value for name, value in update.model_dump().items() if value is not None}
    lock_user(session, user_id)
    statement = insert(UserPreferences).values(user_id=user_id, sections=sections)
    session.execute(
        statement.on_conflict_do_update(
            index_elements=[UserPreferences.user_id],
            set_={"sections": UserPreferences.sections.concat(statement.excluded.sections)},
        )
    )
    session.commit()
