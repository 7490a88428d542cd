import AxeBuilder from "@axe-core/playwright";
import { expect, test } from "@playwright/test";
import { TOUCH_SIZE } from "../../../src/constants/theme.js";

const RULES = {
  light: ["color-contrast", "button-name", "label", "aria-toggle-field-name", "nested-interactive"],
  dark: ["color-contrast"],
};

/** Runs in the page. Resolves once no control has moved, come or gone for a few frames. */
const untilStill = async () => {
  const STILL_FRAMES = 6;
  const isEnding = (animation) => animation.effect.getComputedTiming().endTime < Infinity;
  await Promise.allSettled(
    document
      .getAnimations()
      .filter(isEnding)
      .map(({ finished }) => finished),
  );
  for (let last, still = 0; still < STILL_FRAMES;) {
    await new Promise(requestAnimationFrame);
    const controls = [...document.querySelectorAll("button, input")];
    const now = controls.map((control) => Math.round(control.getBoundingClientRect().y)).join();
    [last, still] = [now, now === last ? still + 1 : 0];
  }
};

/** Runs in the page. Names controls too small for a thumb, and text that its box cuts off. */
const findLayoutFaults = (touchSize) => {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest("[aria-hidden=true]"),
    );
  const nameOf = (element) => element.ariaLabel ?? element.textContent;
  return [
    ...shown("button, [role=tab], [role=radio], [role=checkbox], [role=switch], input, textarea")
      .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < touchSize)
      .map((control) => `small: ${nameOf(control)}`),
    ...shown("div[dir=auto]")
      .filter((words) => words.scrollWidth > words.clientWidth + 1)
      .map((words) => `cut off: ${nameOf(words)}`),
  ];
};

/** Checks the screen's contrast, labels and layout in both themes, and keeps a picture of each. */
export const inspect = async (page, name) => {
  await page.evaluate(untilStill);
  const faults = await page.evaluate(findLayoutFaults, TOUCH_SIZE);
  for (const colorScheme of ["dark", "light"]) {
    await page.emulateMedia({ colorScheme });
    await page.screenshot({ path: test.info().outputPath(`${name}-${colorScheme}.png`) });
    const axe = new AxeBuilder({ page }).setLegacyMode().withRules(RULES[colorScheme]);
    for (const { id, nodes } of (await axe.analyze()).violations) {
      faults.push(...nodes.map(({ html }) => `${colorScheme} ${id}: ${html.slice(-120)}`));
    }
  }
  expect.soft(faults, name).toEqual([]);
};
