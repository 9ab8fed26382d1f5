// Automatic checks of whatever a phone shows.
import fs from 'node:fs';

const AXE = fs.readFileSync(
  new URL('../../node_modules/axe-core/axe.min.js', import.meta.url),
  'utf8',
);

/** Serious and critical findings of axe, one line each. */
export async function accessProblems({ page }) {
  await page.evaluate(AXE);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ exclude: [['[aria-hidden="true"]']] }, { resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Texts and controls that stick out of the window's sides and cannot be scrolled into it. */
export const cutOffParts = ({ page }) =>
  page.evaluate(() => {
    const scrollsSideways = element =>
      Boolean(element) &&
      (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    return [...document.querySelectorAll('[dir="auto"], [role="button"], input, textarea')]
      .filter(element => !element.closest('[aria-hidden="true"]') && element.checkVisibility())
      .filter(element => {
        const { left, right } = element.getBoundingClientRect();
        return (left < -1 || right > window.innerWidth + 1) && !scrollsSideways(element);
      })
      .map(element => `cut off: ${element.textContent || element.ariaLabel}`);
  });

/** Does to the page what a phone's text size setting does, from now until it is reloaded. */
export const enlargeText = ({ page }, scale) =>
  page.evaluate(by => {
    if (window.isTextEnlarged) return;
    window.isTextEnlarged = true;
    const enlarged = new WeakSet();
    function enlarge() {
      const sizes = [...document.querySelectorAll('[dir="auto"], input, textarea')]
        // Icons, initials and the tab bar keep their size on a phone too.
        .filter(text => !enlarged.has(text) && !text.closest('[aria-hidden="true"], a[role="tab"]'))
        .map(text => [text, getComputedStyle(text).fontSize, getComputedStyle(text).lineHeight]);
      for (const [text, fontSize, lineHeight] of sizes) {
        enlarged.add(text);
        const allowed = Math.min(by, text.dataset.maxScale ?? by);
        text.style.fontSize = `calc(${fontSize} * ${allowed})`;
        text.style.lineHeight = `calc(${lineHeight} * ${allowed})`;
      }
    }
    enlarge();
    new MutationObserver(enlarge).observe(document.body, { childList: true, subtree: true });
  }, scale);
