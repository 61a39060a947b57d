from typing import Annotated

from fastapi import Depends

from sayline.dependencies import SettingsDep
from sayline.media.storage import MediaStorage


async def get_media_storage(settings: SettingsDep) -> MediaStorage:
    return MediaStorage(settings.media_directory)


MediaStorageDep = Annotated[MediaStorage, Depends(get_media_storage)]
