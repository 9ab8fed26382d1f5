// Looking at a thread's screen.

export const REPLY = 'Reply to Zhang Wei';

export async function enterThread(phone) {
  await phone.tap(/^Zhang Wei/);
  await phone.sees(/^CHA₂DS₂-VASc/);
  return phone;
}

/** Keeps matching requests waiting until the returned function is called. */
export async function holdRequests({ page }, url) {
  let letThrough;
  const gate = new Promise(resolve => (letThrough = resolve));
  await page.route(url, route => gate.then(() => route.continue()));
  return letThrough;
}

/** The texts that match and are in view, from top to bottom, as {text, top}. */
export const textsInView = (phone, pattern) =>
  phone.text(pattern).evaluateAll(elements =>
    elements
      .map(element => ({ element, box: element.getBoundingClientRect() }))
      .filter(
        ({ element, box }) => document.elementFromPoint(box.left + 2, box.top + 8) === element,
      )
      .map(({ element, box }) => ({ text: element.textContent, top: Math.round(box.top) }))
      .sort((a, b) => a.top - b.top),
  );

export const linesInView = async (phone, pattern) =>
  (await textsInView(phone, pattern)).map(({ text }) => text);

/** Scrolls the messages as a wheel would, and waits for the next frames. */
export async function scrollBy({ page }, pixels) {
  await page.mouse.move(100, 560);
  await page.mouse.wheel(0, pixels);
  await page.evaluate(
    () => new Promise(done => requestAnimationFrame(() => requestAnimationFrame(done))),
  );
}
