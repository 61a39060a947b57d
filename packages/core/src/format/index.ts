import { format, isSameDay, isSameYear, subDays } from "date-fns";
import {
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInSecond,
  minutesInHour,
  secondsInMinute,
} from "date-fns/constants";
import prettyBytes from "pretty-bytes";

const padTwoDigits = (value: number): string => String(value).padStart(2, "0");

/** Formats a duration or a media position as mm:ss, or h:mm:ss from one hour. */
export function formatTime(timeMs: number): string {
  const countUnits = (unitMs: number): number => Math.floor(Math.max(0, timeMs) / unitMs);
  const hours = countUnits(millisecondsInHour);
  const minutes = padTwoDigits(countUnits(millisecondsInMinute) % minutesInHour);
  const seconds = padTwoDigits(countUnits(millisecondsInSecond) % secondsInMinute);
  return hours > 0 ? `${hours}:${minutes}:${seconds}` : `${minutes}:${seconds}`;
}

/** Formats a date for a list row: "Today, 09:05", "Yesterday", "6 Jan" or "6 Jan 2026". */
export function formatDate(date: Date | string, now: Date = new Date()): string {
  if (isSameDay(date, now)) return `Today, ${format(date, "HH:mm")}`;
  if (isSameDay(date, subDays(now, 1))) return "Yesterday";
  return format(date, isSameYear(date, now) ? "d MMM" : "d MMM yyyy");
}

/** Formats the default title of a live session: "6 Jan 2027, 09:05". */
export function formatDateTime(date: Date | string | number): string {
  return format(date, "d MMM yyyy, HH:mm");
}

export function formatBytes(byteCount: number): string {
  return prettyBytes(byteCount);
}

/** Formats a count with its noun: "1 speaker", "2 speakers". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
