from fastapi import APIRouter, Depends, Response

from sayline.accounts.authentication import CurrentUserId, get_current_user_id
from sayline.dependencies import RateLimiterDep, SettingsDep, SynthesizerDep
from sayline.schemas import LanguageCode
from sayline.synthesis import service
from sayline.synthesis.schemas import SpeechRequest, Voice

WAV_MEDIA_TYPE = "audio/wav"

router = APIRouter(tags=["synthesis"])


@router.get("/voices", dependencies=[Depends(get_current_user_id)])
def list_voices(synthesizer: SynthesizerDep, language: LanguageCode = "en") -> list[Voice]:
    """List the voices of a language. The first one is the default."""
    voices = service.list_language_voices(synthesizer, language)
    return [Voice.model_validate(voice) for voice in voices]


@router.post(
    "/tts",
    response_class=Response,
    responses={
        200: {"content": {WAV_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}}
    },
)
def synthesize_speech(
    body: SpeechRequest,
    user_id: CurrentUserId,
    synthesizer: SynthesizerDep,
    rate_limiter: RateLimiterDep,
    settings: SettingsDep,
) -> Response:
    """Return the text as 16 kHz mono WAV. Fails with `unspeakable_text` or `synthesis_failed`."""
    rate_limiter.enforce_limit(settings.rate_limit_synthesis_per_user, "synthesis", user_id)
    return Response(service.synthesize_wav(synthesizer, body), media_type=WAV_MEDIA_TYPE)
