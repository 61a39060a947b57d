import type { Activity, LiveStatus, NoticeKind, Signal } from "../state";
import { describeStatus } from "../statusText";

/** The facts about a running session from which its status and notices follow. */
export interface Conditions {
  signal: Signal;
  isAtCapacity: boolean;
  isDelayed: boolean;
  hasMicrophoneSignal: boolean;
  isMuted: boolean;
  isPaused: boolean;
  isNoisy: boolean;
  /** Audio is being written to this device, so an outage of any length can be filled in. */
  isRecording: boolean;
  hasRecordingFailed: boolean;
  isQuotaReached: boolean;
  isTimeLimitNear: boolean;
}

function getActivity(conditions: Conditions): Activity {
  if (conditions.isMuted) return "speaking";
  if (!conditions.hasMicrophoneSignal) return "noMicrophoneSignal";
  if (conditions.signal === "offline") return "offline";
  if (conditions.signal === "connecting") return "connecting";
  if (conditions.isDelayed) return "delayed";
  return conditions.isPaused ? "paused" : "listening";
}

export function getStatus(conditions: Conditions): LiveStatus {
  return describeStatus(getActivity(conditions), conditions.signal, conditions.isRecording);
}

/** Returns the notices that apply, most important first. */
export function listNotices(conditions: Conditions): NoticeKind[] {
  const candidates: [NoticeKind, boolean][] = [
    ["noMicrophoneSignal", !conditions.hasMicrophoneSignal],
    ["atCapacity", conditions.isAtCapacity],
    ["offline", conditions.signal === "offline"],
    ["delayed", conditions.isDelayed],
    ["timeLimitNear", conditions.isTimeLimitNear],
    ["recordingFailed", conditions.hasRecordingFailed],
    ["quotaReached", conditions.isQuotaReached],
    ["noisy", conditions.isNoisy],
  ];
  return candidates.filter(([, applies]) => applies).map(([kind]) => kind);
}
