import * as fc from "fast-check";

import { type LiveHarness, startSession } from "../testing/LiveHarness";

const PARAMETERS = { seed: 20_270_110, numRuns: 30 };

const FAULTS = {
  none: () => undefined,
  silentNetwork: ({ server }) => void (server.network = "silent"),
  serverRestart({ server }) {
    server.socket?.closeFromServer(1012);
    server.network = "refusing";
  },
  droppedSocket: ({ server }) => server.socket?.closeFromServer(1006),
  airplaneMode({ server, network }) {
    server.network = "silent";
    network.setOnline(false);
  },
  stalledRecognizer: ({ server }) => void (server.isRecognizerStalled = true),
  duplicatedFinals: ({ server }) => void (server.duplicatesFinals = true),
  lostResponses: ({ server }) => void (server.lostResponseCount = 2),
} satisfies Record<string, (live: LiveHarness) => void>;

const stepArbitrary = fc.record({
  fault: fc.constantFrom(...(Object.keys(FAULTS) as (keyof typeof FAULTS)[])),
  durationMs: fc.integer({ min: 10, max: 40_000 }),
  recoveryMs: fc.integer({ min: 0, max: 8000 }),
  // Slow HTTP makes backfilled segments arrive after later live ones.
  httpLatencyMs: fc.integer({ min: 10, max: 3000 }),
});

const scenarioArbitrary = fc.record({
  sentenceLengths: fc.array(fc.integer({ min: 1, max: 60 }), { minLength: 3, maxLength: 10 }),
  steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 6 }),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function clearFaults({ server, network }: LiveHarness): void {
  server.network = "working";
  server.isRecognizerStalled = false;
  if (!network.isOnline()) network.setOnline(true);
}

/** Runs the faults while the sentences are spoken, and returns once the speech has ended. */
async function runScenario({ sentenceLengths, steps }: Scenario): Promise<LiveHarness> {
  const live = await startSession({ saveAudio: true });
  const speechEndMs = sentenceLengths.reduce(
    (endMs, wordCount) => endMs + live.microphone.say(wordCount),
    live.clock.now(),
  );
  for (const { fault, durationMs, recoveryMs, httpLatencyMs } of steps) {
    clearFaults(live);
    await live.clock.advance(recoveryMs);
    live.server.httpLatencyMs = httpLatencyMs;
    FAULTS[fault](live);
    await live.clock.advance(durationMs);
  }
  await live.clock.advance(Math.max(0, speechEndMs - live.clock.now()));
  return live;
}

async function recover(live: LiveHarness): Promise<void> {
  clearFaults(live);
  live.server.httpLatencyMs = 50;
  await live.clock.advance(60_000);
}

function expectIntactTranscript({ server, microphone }: LiveHarness): void {
  const { words, segments } = server.transcript;
  expect(words).toEqual(microphone.spokenWords);
  const overlaps = segments.filter(
    (segment, index) => segment.startMs < (segments[index - 1]?.endMs ?? 0),
  );
  expect(overlaps).toEqual([]);
}

describe("any sequence of disconnects, duplicates, reordering and restarts", () => {
  it("ends with every word on screen once and in order", async () => {
    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const live = await runScenario(scenario);
      await recover(live);

      expectIntactTranscript(live);
      expect(live.shownWords).toEqual(live.microphone.spokenWords);
      expect(live.state.rows.filter((row) => row.kind !== "speech")).toEqual([]);
    });
    await fc.assert(property, PARAMETERS);
  });

  it("saves every word once if the app is stopped or killed during the last fault", async () => {
    const endingArbitrary = fc.constantFrom("stop", "kill", "stopThenKill");
    const property = fc.asyncProperty(scenarioArbitrary, endingArbitrary, async (steps, ending) => {
      const live = await runScenario(steps);
      if (ending !== "kill") await live.stopAndSave();
      if (ending !== "stop") await live.relaunch();
      await recover(live);

      expectIntactTranscript(live);
      expect(live.server.transcript.status).toBe("ready");
      expect(live.recordings.recordings.size).toBe(0);
    });
    await fc.assert(property, PARAMETERS);
  });
});
