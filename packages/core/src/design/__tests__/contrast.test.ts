import * as fc from "fast-check";

import { getCaptionColors, getContrastRatio, MIN_TEXT_CONTRAST, palettes } from "..";

const hexColor = fc
  .integer({ min: 0, max: 0xffffff })
  .map((value) => `#${value.toString(16).padStart(6, "0")}`);

test("the contrast ratio matches the WCAG reference values", () => {
  expect(getContrastRatio("#000000", "#ffffff")).toBeCloseTo(21);
  expect(getContrastRatio("#767676", "#ffffff")).toBeCloseTo(4.54, 2);
});

test("partial text and speaker labels are readable on any caption background", () => {
  fc.assert(
    fc.property(hexColor, hexColor, (textColor, backgroundColor) => {
      const { partialText, palette } = getCaptionColors({ textColor, backgroundColor });
      for (const color of [partialText, ...palette.speakers]) {
        expect(getContrastRatio(color, backgroundColor)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      }
    }),
    { seed: 1 },
  );
});

test.each(Object.entries(palettes))("every %s text colour is readable", (_name, palette) => {
  const sections = [palette.live, palette.conversation, palette.file];
  const textColors = [palette.text, palette.secondaryText, palette.danger, ...palette.speakers];
  const pairs = [
    ...textColors.flatMap((color) => [
      [color, palette.canvas],
      [color, palette.surface],
    ]),
    ...sections.flatMap(({ strong, onStrong, soft, accent }) => [
      [onStrong, strong],
      [accent, soft],
    ]),
    [palette.danger, palette.dangerSoft],
    [palette.onDanger, palette.danger],
    [palette.warning, palette.warningSoft],
  ];

  expect(pairs.filter(([text, fill]) => getContrastRatio(text, fill) < MIN_TEXT_CONTRAST)).toEqual(
    [],
  );
});
