import { createTestSegments } from "../../testing";
import { getCaptionPage, resamplePeaks } from "../timeline";

test("the pages of a long caption show every word once, in order", () => {
  const text = "one two three four five six seven eight nine ten eleven twelve";
  const [segment] = createTestSegments([["A", text]]);
  const pages = [0, 1000, 2000, 3000, 4000].map((timeMs) => getCaptionPage(segment!, timeMs, 25));
  expect(new Set(pages).size).toBe(3);
  expect([...new Set(pages)].join(" ")).toBe(text);
});

test("averages peaks into bars whose highest is 1", () => {
  expect(resamplePeaks([0, 0.25, 0.25, 0.25], 2)).toEqual([0.5, 1]);
});

test("gives flat bars for no peaks", () => {
  expect(resamplePeaks([], 2)).toEqual([0, 0]);
});
