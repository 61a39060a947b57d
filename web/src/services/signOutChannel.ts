import type { SignOutChannel } from "@sayline/core/platform";

export function createSignOutChannel(): SignOutChannel {
  const channel = new BroadcastChannel("sayline-sign-out");
  return {
    publish: (userId) => channel.postMessage(userId),
    subscribe: (listener) =>
      channel.addEventListener("message", ({ data }: MessageEvent<string>) => listener(data)),
  };
}
