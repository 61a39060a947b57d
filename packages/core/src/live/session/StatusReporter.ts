import { shallow } from "zustand/vanilla/shallow";

import type { Haptics } from "../devices";
import type { LiveState, NoticeKind } from "../state";
import { describeNotice } from "../statusText";
import { type Conditions, getStatus, listNotices } from "./conditions";

type Report = Pick<LiveState, "status" | "notice">;

/** Turns conditions into the status row and banner, and signals each change for the worse. */
export class StatusReporter {
  private readonly dismissedKinds = new Set<NoticeKind>();
  private conditions: Conditions | null = null;
  private report: Report | null = null;

  constructor(
    private readonly haptics: Haptics,
    private readonly announce: (text: string) => void,
  ) {}

  /** Returns the same object for as long as `conditions` are unchanged. */
  update(conditions: Conditions): Report {
    if (this.report && shallow(this.conditions, conditions)) return this.report;
    const kinds = listNotices(conditions).filter((kind) => !this.dismissedKinds.has(kind));
    this.signalChanges(conditions, kinds);

    const notice = kinds[0] ? describeNotice(kinds[0], conditions.isRecording) : null;
    this.conditions = conditions;
    this.report = { status: getStatus(conditions), notice };
    return this.report;
  }

  dismissNotice(): void {
    if (!this.report?.notice?.isDismissible) return;
    this.dismissedKinds.add(this.report.notice.kind);
    this.report = null;
  }

  private signalChanges(conditions: Conditions, kinds: NoticeKind[]): void {
    const previous = this.conditions;
    const previousKinds = previous ? listNotices(previous) : [];
    const newKind = kinds.find((kind) => !previousKinds.includes(kind));
    const hasWeakened = previous?.signal === "good" && conditions.signal === "weak";
    if (newKind || hasWeakened) this.haptics.vibrate("warning");

    const isListening = conditions.hasMicrophoneSignal && conditions.signal === "good";
    const wasStopped = previous?.signal === "offline" || previous?.hasMicrophoneSignal === false;
    if (newKind) this.announce(describeNotice(newKind, conditions.isRecording).title);
    else if (wasStopped && isListening) this.announce("Captions are back");
  }
}
