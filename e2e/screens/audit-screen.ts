import { AxeBuilder } from "@axe-core/playwright";

import { PHONE_VIEWPORT } from "../../scripts/browser/chromium";
import { expect, test } from "../fixtures";

const ANIMATION_TIMEOUT_MS = 500;
// Keyboard scrolling and pinch zoom are concerns of web pages, not of a phone app.
const BROWSER_ONLY_RULES = ["scrollable-region-focusable", "meta-viewport"];

function listOverflowingTexts() {
  return [...document.querySelectorAll("[dir=auto]")]
    .filter(
      (element) =>
        element.checkVisibility() && element.getBoundingClientRect().right > window.innerWidth + 1,
    )
    .map((element) => element.textContent);
}

/** Browsers have no font scale, so this applies 200 %, with the caps of AppText, to the styles. */
function enlargeTexts(phoneWidth) {
  const cappedScales = { 20: 1.7, 26: 1.5, 40: 1.4 };
  const selector =
    ":is([dir=auto], [dir=auto] span, input, textarea):not([aria-hidden], [data-enlarged], [role=tab] *)";
  for (const element of document.querySelectorAll(selector)) {
    const { fontSize, lineHeight, textTransform } = getComputedStyle(element);
    const fontScale =
      textTransform === "uppercase" ? 1.5 : (cappedScales[parseFloat(fontSize)] ?? 2);
    const scale = (fontScale * window.innerWidth) / phoneWidth;
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    element.dataset.enlarged = "true";
  }
}

/** Saves a screenshot of the current state, then checks its contrast, labels and overflow. */
export async function auditScreen({ page }, name) {
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  const variant = test.info().project.name.replace("screens-", "");
  if (variant === "large-text") await page.evaluate(enlargeTexts, PHONE_VIEWPORT.width);
  await page.screenshot({ path: `dist/screenshots/${variant}/${name}.png` });

  const { violations } = await new AxeBuilder({ page })
    .withTags(["wcag2a", "wcag2aa"])
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  const faults = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(faults, `accessibility faults in ${name}`).toEqual([]);
  expect.soft(await page.evaluate(listOverflowingTexts), `overflowing text in ${name}`).toEqual([]);
}
