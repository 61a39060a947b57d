from fastapi import APIRouter, Depends

from sayline.accounts.authentication import CurrentUserId, get_current_user_id
from sayline.dependencies import DatabaseSession, TranscriberDep
from sayline.preferences import service
from sayline.preferences.schemas import Language, Preferences, PreferencesUpdate

router = APIRouter(tags=["preferences"])


@router.get("/preferences")
def get_preferences(user_id: CurrentUserId, session: DatabaseSession) -> Preferences:
    return service.load_preferences(session, user_id)


@router.patch("/preferences")
def update_preferences(
    body: PreferencesUpdate, user_id: CurrentUserId, session: DatabaseSession
) -> Preferences:
    service.update_preferences(session, user_id, body)
    return service.load_preferences(session, user_id)


@router.get("/languages", dependencies=[Depends(get_current_user_id)])
def list_languages(transcriber: TranscriberDep) -> list[Language]:
    """List the languages that have an installed recognition model."""
    return [Language.model_validate(language) for language in transcriber.list_languages()]
