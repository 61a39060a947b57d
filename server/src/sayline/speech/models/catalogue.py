"""The models that Moonshine AI publishes for download, with their licences."""

import json
from collections.abc import Sequence
from dataclasses import dataclass

from moonshine_voice import ModelArch
from moonshine_voice.moonshine_api import moonshine_get_stt_dependencies_string

from sayline.speech.transcriber import Language

MIT_LICENCE = "MIT"
COMMUNITY_LICENCE = "Moonshine Community License (non-commercial use only)"

ENGLISH = Language("en", "English")


@dataclass(frozen=True)
class ModelSpec:
    name: str
    language: Language
    architecture: ModelArch
    licence: str
    max_tokens_per_second: int
    """Decoding stops at this rate. Scripts other than Latin take more tokens per word."""


@dataclass(frozen=True)
class ModelFile:
    name: str
    url: str
    size_bytes: int
    crc32c: str


# Within a language, the more accurate model comes first.
CATALOGUE = (
    ModelSpec("medium-streaming-en", ENGLISH, ModelArch.MEDIUM_STREAMING, MIT_LICENCE, 10),
    ModelSpec("small-streaming-en", ENGLISH, ModelArch.SMALL_STREAMING, MIT_LICENCE, 10),
    ModelSpec("base-ar", Language("ar", "Arabic"), ModelArch.BASE, COMMUNITY_LICENCE, 13),
    ModelSpec("base-zh", Language("zh", "Chinese"), ModelArch.BASE, COMMUNITY_LICENCE, 13),
    ModelSpec("base-ja", Language("ja", "Japanese"), ModelArch.BASE, COMMUNITY_LICENCE, 13),
    ModelSpec("tiny-ko", Language("ko", "Korean"), ModelArch.TINY, COMMUNITY_LICENCE, 13),
    ModelSpec("base-es", Language("es", "Spanish"), ModelArch.BASE, COMMUNITY_LICENCE, 10),
    ModelSpec("base-uk", Language("uk", "Ukrainian"), ModelArch.BASE, COMMUNITY_LICENCE, 13),
    ModelSpec("base-vi", Language("vi", "Vietnamese"), ModelArch.BASE, COMMUNITY_LICENCE, 13),
)


def list_model_files(spec: ModelSpec) -> Sequence[ModelFile]:
    """Read the manifest that is compiled into the library. This makes no network request."""
    manifest = moonshine_get_stt_dependencies_string(
        spec.language.code, {"model_arch": int(spec.architecture)}
    )
    (group,) = json.loads(manifest)["groups"]
    return [
        ModelFile(file["name"], file["url"], file["size"], file["checksum"])
        for file in group["files"]
    ]
