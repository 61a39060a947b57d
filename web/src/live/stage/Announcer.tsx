import { useLiveAnnouncements } from "@sayline/core/live";
import { useState } from "react";

const KEPT_ANNOUNCEMENT_COUNT = 20;

/** A live region for screen readers and braille displays. The visible captions are not one. */
export function Announcer() {
  const [announcements, setAnnouncements] = useState<{ key: number; text: string }[]>([]);
  useLiveAnnouncements((text) =>
    setAnnouncements((earlier) => {
      const key = (earlier.at(-1)?.key ?? 0) + 1;
      return [...earlier, { key, text }].slice(-KEPT_ANNOUNCEMENT_COUNT);
    }),
  );
  return (
    <div role="log" aria-label="New captions" aria-relevant="additions" className="visually-hidden">
      {announcements.map(({ key, text }) => (
        <p key={key}>{text}</p>
      ))}
    </div>
  );
}
