import { v5 as createNameUuid } from "uuid";

import { type ApiClient, getCompleteBytes } from "../api";
import type { PhraseCache } from "./devices";

const CACHE_KEY_NAMESPACE = "0b9c5c0e-6a52-4d8e-9d0b-5f3f6f1c7a24";

export interface SpeechRequest {
  text: string;
  /** Null selects the server's default voice for `language`. */
  voiceId: string | null;
  speed: number;
  language: string;
}

export type Synthesize = (request: SpeechRequest) => Promise<Uint8Array>;

export function createSynthesize({ http }: ApiClient): Synthesize {
  return async (body) =>
    getCompleteBytes(await http.POST("/tts", { body, parseAs: "arrayBuffer" }));
}

function getCacheKey({ text, voiceId, speed, language }: SpeechRequest): string {
  return createNameUuid(JSON.stringify([text, voiceId, speed, language]), CACHE_KEY_NAMESPACE);
}

/** The server's speech as WAV files. Quick phrases come from the device; other replies are never stored. */
export class SpeechLibrary {
  private prefetchGeneration = 0;

  constructor(
    private readonly synthesize: Synthesize,
    private readonly cache: PhraseCache,
  ) {}

  async load(request: SpeechRequest): Promise<Uint8Array> {
    const cachedWav = await this.cache.read(getCacheKey(request)).catch(() => null);
    return cachedWav ?? this.synthesize(request);
  }

  /** Makes the cache hold exactly `requests`. A phrase that fails is synthesized when it is used. */
  async prefetch(requests: readonly SpeechRequest[]): Promise<void> {
    const generation = ++this.prefetchGeneration;
    const isCurrent = (): boolean => generation === this.prefetchGeneration;
    await this.cache.retain(requests.map(getCacheKey)).catch(() => undefined);
    for (const request of requests) {
      if (!isCurrent()) return;
      await this.storePhrase(request, isCurrent).catch(() => undefined);
    }
  }

  clear(): Promise<void> {
    return this.prefetch([]);
  }

  private async storePhrase(request: SpeechRequest, isCurrent: () => boolean): Promise<void> {
    const key = getCacheKey(request);
    if (await this.cache.read(key)) return;
    const wav = await this.synthesize(request);
    if (isCurrent()) await this.cache.write(key, wav);
  }
}
