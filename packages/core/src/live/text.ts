import { formatCount } from "../format";

export const LIVE_TEXT = {
  accuracyNotice: {
    title: "Captions can be wrong",
    detail:
      "Accuracy depends on the microphone, background noise, pronunciation and the network. Check names, numbers and anything important with the speaker.",
    confirm: "Got it",
  },
  consent: {
    title: "Ask before you record",
    detail:
      "Save audio keeps a recording of everyone who speaks. Tell them first and make sure they agree. In many places the law requires it.",
    confirm: "They agree",
    decline: "Don't record",
  },
  microphoneDenied: {
    title: "The microphone is off",
    detail:
      "Sayline needs the microphone to turn speech into captions. You can allow it in your phone's settings.",
    conversationDetail:
      "Allow it in your phone's settings to get captions. You can still type replies, which are spoken and saved.",
    sessionDetail: "Replies are saved. For captions, allow it in your phone's settings.",
    action: "Open settings",
  },
  noMicrophoneSignal: "No microphone signal",
  saveAudio: { label: "Save audio", detail: "Keep a recording with the captions" },
  idle: { title: "Ready when you are", detail: "Press Start, and what is said appears here." },
  waiting: "Words appear here when someone speaks.",
  titlePrompt: { title: "Save this transcript", label: "Title", save: "Save", discard: "Discard" },
  discardPrompt: {
    title: "Discard this transcript?",
    detail: "Its captions and any recording will be deleted. This can't be undone.",
    confirm: "Discard",
    cancel: "Keep it",
  },
  savedOnDevice:
    "Saved on this device. It will be finished in your Library once the server has it.",
  confirmCaption: "Did you say this?",
  jumpToLatest: "Jump to latest",
} as const;

export function describePause(heldCaptionCount: number): string {
  return heldCaptionCount === 0
    ? "Paused. Sayline is still listening."
    : `Paused. ${formatCount(heldCaptionCount, "new caption")} waiting.`;
}

export function describeUnsentSessions(sessionCount: number): string {
  return `${formatCount(sessionCount, "transcript")} saved on this device will be finished once the server can be reached.`;
}
