import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

import { WEB_CONTEXT } from "../../support/devices";

const WIDTHS = [360, 600, 768, 860, 1280, 1920];
const EXTRA_TAB_STOP_COUNT = 5;

/** Fails on a serious or critical axe violation in the light or the dark colour scheme. */
export async function expectAccessible(page: Page): Promise<void> {
  for (const colorScheme of ["dark", "light"] as const) {
    // Reduced motion stops axe from reading a colour halfway through its transition.
    await page.emulateMedia({ colorScheme, reducedMotion: "reduce" });
    // Legacy mode opens no second page; the pages have no frames.
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
      );
    expect(seriousViolations, `${colorScheme} scheme`).toEqual([]);
  }
}

/** Fails if the page scrolls sideways, or cuts off a control, at a width from 360 to 1920 px. */
export async function expectNoOverflow(page: Page): Promise<void> {
  for (const width of WIDTHS) {
    await page.setViewportSize({ ...WEB_CONTEXT.viewport, width });
    const overflowingElements = await page.evaluate(() => {
      const root = document.documentElement;
      const controls = [...document.querySelectorAll("a, button, input, select, textarea, h1")];
      const cutOff = controls.filter(
        (control) => control.getBoundingClientRect().right > root.clientWidth,
      );
      if (root.scrollWidth > root.clientWidth) cutOff.push(root);
      return cutOff.map((element) => element.outerHTML.slice(0, 120));
    });
    expect(overflowingElements, `${width} px wide`).toEqual([]);
  }
  await page.setViewportSize(WEB_CONTEXT.viewport);
}

/** Fails unless Tab reaches every enabled control. Arrow keys reach the rest of a radio group. */
export async function expectKeyboardReach(page: Page): Promise<void> {
  const unreachedControls = await page.evaluateHandle(() => {
    const selector =
      ":is(a, button, input, select, textarea, summary):not(:disabled, [type=radio]:not(:checked))";
    const controls = new Set(
      [...document.querySelectorAll(selector)].filter((control) => control.checkVisibility()),
    );
    document.addEventListener("focusin", ({ target }) => controls.delete(target as Element));
    controls.delete(document.activeElement!);
    return controls;
  });
  // The extra stops are the browser's own toolbar and scrollable regions.
  const stopCount = (await unreachedControls.evaluate(({ size }) => size)) + EXTRA_TAB_STOP_COUNT;
  for (let stop = 0; stop < stopCount; stop++) await page.keyboard.press("Tab");
  expect(
    await unreachedControls.evaluate((controls) => [...controls].map(({ outerHTML }) => outerHTML)),
  ).toEqual([]);
}
