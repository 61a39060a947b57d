import type { Activity, LiveStatus, Notice, NoticeKind, Signal, Tone } from "./state";
import { LIVE_TEXT } from "./text";

const ACTIVITIES: Record<Activity, [label: string, tone: Tone]> = {
  connecting: ["Connecting", "normal"],
  listening: ["Listening", "normal"],
  noMicrophoneSignal: ["No sound", "danger"],
  delayed: ["Delayed", "warning"],
  offline: ["No captions", "danger"],
  paused: ["Paused", "normal"],
  speaking: ["Speaking your reply", "normal"],
  stopped: ["Stopped", "normal"],
};

const SIGNALS: Record<Signal, [label: string, tone: Tone]> = {
  connecting: ["Waiting", "warning"],
  good: ["Good", "normal"],
  weak: ["Weak", "warning"],
  offline: ["Offline", "danger"],
};

export function describeStatus(
  activity: Activity,
  signal: Signal,
  isRecording: boolean,
): LiveStatus {
  const [activityLabel, tone] = ACTIVITIES[activity];
  const [signalLabel, signalTone] = SIGNALS[signal];
  const label = activity === "offline" && isRecording ? "Recording" : activityLabel;
  return { activity, label, tone, signal, signalLabel, signalTone };
}

type NoticeText = Pick<Notice, "tone" | "title"> & Partial<Notice>;

/** A notice without `detail` describes an outage, whose consequence depends on Save audio. */
const NOTICES: Record<NoticeKind, NoticeText> = {
  startFailed: {
    tone: "danger",
    title: "Captions could not start",
    detail: "The microphone is not available. End any call or recording, then try again.",
    isDismissible: true,
  },
  noMicrophoneSignal: {
    tone: "danger",
    title: LIVE_TEXT.noMicrophoneSignal,
    detail: "A call or another app may be using it. Sayline keeps trying, and your text is safe.",
  },
  offline: { tone: "danger", title: "Offline — captions paused" },
  atCapacity: { tone: "danger", title: "The server is busy — trying again" },
  delayed: {
    tone: "warning",
    title: "Captions are delayed",
    detail: "The server is catching up. The words are still on their way.",
  },
  recordingFailed: {
    tone: "warning",
    title: "This device can't store audio",
    detail: "It may be full. Captions continue, but words missed while offline may be lost.",
    isDismissible: true,
  },
  quotaReached: {
    tone: "warning",
    title: "Storage is full — audio is not being saved",
    detail: "Captions continue. Delete something from your library to make room.",
    isDismissible: true,
  },
  timeLimitNear: {
    tone: "warning",
    title: "Less than 5 minutes left",
    detail: "Captions stop at 4 hours. Stop and save at a good moment, then start again.",
    isDismissible: true,
  },
  noisy: {
    tone: "warning",
    title: "Noisy",
    detail: "There is sound, but no words. Move closer to the speaker, or somewhere quieter.",
    isDismissible: true,
  },
  timeLimitReached: {
    tone: "danger",
    title: "Captions stopped at 4 hours",
    detail: "Save this transcript, then start again to keep reading.",
  },
  replaced: {
    tone: "danger",
    title: "Captions stopped",
    detail: "Another connection took over. Save this transcript, then start again.",
  },
  rejected: {
    tone: "danger",
    title: "Captions stopped",
    detail: "The server ended this session. Save this transcript, then start again.",
  },
  unsupportedLanguage: {
    tone: "danger",
    title: "The server can't caption this language",
    detail: "Choose another language in Settings, then start again.",
    isDismissible: true,
  },
  audioNotSaved: {
    tone: "warning",
    title: "Storage was full — some audio was not saved",
    detail: "The captions are in your Library. Delete something there to make room for recordings.",
    isDismissible: true,
  },
  deleted: {
    tone: "danger",
    title: "This transcript was deleted",
    detail: "It was deleted on another device, so it could not be saved.",
    isDismissible: true,
  },
  saveFailed: {
    tone: "danger",
    title: "Not saved yet",
    detail: "The server can't be reached and this device is full. Free some space or go online.",
  },
};

export function describeNotice(kind: NoticeKind, isRecording = false): Notice {
  const detail = isRecording
    ? "Audio is still being saved. Missed words will be filled in."
    : "Reconnecting. Only the last 30 seconds of speech can be filled in.";
  return { kind, detail, isDismissible: false, ...NOTICES[kind] };
}
