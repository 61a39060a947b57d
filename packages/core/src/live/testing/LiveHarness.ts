import { createFakeNetwork, createMemoryStore } from "../../testing/platform";
import { isTextRow } from "../captions/CaptionRows";
import type { LiveSettings } from "../dependencies";
import type { Locks, VibrationKind } from "../devices";
import { createProcessLocks } from "../locks";
import { createLiveActions } from "../session/actions";
import { LiveController } from "../session/LiveController";
import { FakeClock } from "./FakeClock";
import { FakeMicrophone } from "./FakeMicrophone";
import { FakeServer } from "./FakeServer";
import { FakeSocket } from "./FakeSocket";
import { MemoryRecordingStore } from "./MemoryRecordingStore";

const SETTINGS: LiveSettings = {
  language: "en",
  attention: { words: [], alertOnSpeechResume: false },
};

/** The real session logic between fake devices and a fake server, on a fake clock. */
export class LiveHarness {
  readonly clock = new FakeClock();
  readonly server = new FakeServer(this.clock);
  readonly microphone = new FakeMicrophone(this.clock);
  readonly recordings = new MemoryRecordingStore();
  readonly storage = createMemoryStore();
  readonly network = createFakeNetwork();
  readonly vibrations: VibrationKind[] = [];
  readonly announcements: string[] = [];
  socketCount = 0;
  locks = createProcessLocks();
  private idCount = 0;
  private app = this.launch(this.locks);

  get controller() {
    return this.app.controller;
  }

  get actions() {
    return this.app.actions;
  }

  get state() {
    return this.controller.feed.store.getState();
  }

  get shownWords(): string[] {
    return this.state.rows.filter(isTextRow).flatMap((row) => row.text.split(" "));
  }

  get markerLabels(): string[] {
    return this.state.rows.flatMap((row) => ("label" in row ? [row.label] : []));
  }

  /** Starts a session and gives it a second to connect. */
  async start({ saveAudio = false } = {}): Promise<this> {
    await this.actions.start({ source: "live", saveAudio });
    await this.clock.advance(1000);
    return this;
  }

  /** Speaks sentences of `wordCount` words, and waits until the last has been captioned. */
  async say(wordCount: number, sentenceCount = 1): Promise<void> {
    for (let index = 0; index < sentenceCount; index++) {
      await this.clock.advance(this.microphone.say(wordCount));
    }
  }

  async stopAndSave(title = "") {
    this.actions.stop();
    const result = this.actions.save(title);
    await this.clock.advance(20_000);
    return result;
  }

  /** Ends the app without Stop or Save, and launches it again on the same storage. */
  async relaunch(): Promise<void> {
    this.app.deactivate();
    await this.clock.advance(0);
    this.locks = createProcessLocks();
    this.app = this.launch(this.locks);
  }

  launch(locks: Locks) {
    const { clock, server, microphone, recordings, storage, network } = this;
    const openSocket = () => {
      this.socketCount++;
      return new FakeSocket(server);
    };
    const haptics = { vibrate: (kind: VibrationKind) => void this.vibrations.push(kind) };
    const controller = new LiveController(
      {
        devices: { clock, microphone, recordings, locks, openSocket, haptics },
        gateway: server,
        storage,
        network,
        socketUrl: "ws://localhost/live",
        getToken: () => "test-token",
        createId: () => `id-${this.idCount++}`,
        getRandom: () => 1,
        onLibraryChange: () => undefined,
      },
      SETTINGS,
    );
    controller.feed.subscribeToAnnouncements((text) => this.announcements.push(text));
    const deactivate = controller.activate();
    return { controller, actions: createLiveActions(controller), deactivate };
  }
}

export function startSession(options?: { saveAudio: boolean }): Promise<LiveHarness> {
  return new LiveHarness().start(options);
}
