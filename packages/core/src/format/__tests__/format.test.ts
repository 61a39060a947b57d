import { formatDate, formatTime } from "..";

test.each([
  [0, "00:00"],
  [59_999, "00:59"],
  [252_000, "04:12"],
  [3_599_999, "59:59"],
  [3_600_000, "1:00:00"],
  [3_765_000, "1:02:45"],
])("formats %d ms as %s", (timeMs, expected) => {
  expect(formatTime(timeMs)).toBe(expected);
});

test.each([
  [new Date(2027, 0, 10, 9, 5), "Today, 09:05"],
  [new Date(2027, 0, 9, 23, 59), "Yesterday"],
  [new Date(2027, 0, 6), "6 Jan"],
  [new Date(2026, 11, 31), "31 Dec 2026"],
])("formats %s as %s", (date, expected) => {
  expect(formatDate(date, new Date(2027, 0, 10, 12))).toBe(expected);
});
