import structlog

from sayline.errors import InvalidRequestError, ServiceUnavailableError
from sayline.speech.audio import encode_wav
from sayline.speech.synthesizer import SynthesisError, Synthesizer, UnspeakableTextError, Voice
from sayline.synthesis.schemas import SpeechRequest

logger = structlog.get_logger()


class UnspeakableRequestError(InvalidRequestError):
    code = "unspeakable_text"


class SynthesisFailedError(ServiceUnavailableError):
    code = "synthesis_failed"


def list_language_voices(synthesizer: Synthesizer, language: str) -> list[Voice]:
    return [voice for voice in synthesizer.list_voices() if voice.language == language]


def synthesize_wav(synthesizer: Synthesizer, request: SpeechRequest) -> bytes:
    voice = _select_voice(synthesizer, request)
    try:
        return encode_wav(synthesizer.synthesize_speech(request.text, voice, request.speed))
    except UnspeakableTextError as error:
        raise UnspeakableRequestError(str(error)) from error
    except SynthesisError as error:
        logger.warning("synthesis_failed", voice_id=voice.id, cause=str(error))
        raise SynthesisFailedError(str(error)) from error


def _select_voice(synthesizer: Synthesizer, request: SpeechRequest) -> Voice:
    matches = [voice for voice in synthesizer.list_voices() if voice.id == request.voice_id]
    voices = matches or list_language_voices(synthesizer, request.language)
    if not voices:
        raise UnspeakableRequestError(f"No voice exists for language {request.language!r}.")
    return voices[0]
