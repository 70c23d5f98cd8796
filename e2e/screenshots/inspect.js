import axe from 'axe-core';

const RAW = {
  'translation key': /(?<![\w@./-])[a-z]{3,}[a-zA-Z]*(\.(?!com\b)[a-z][a-zA-Z]+)+(?![\w@])/,
  code: /\b([a-z]{2,}[A-Z][a-z]+\w*|undefined|null|NaN)\b|{{|\[object/,
  id: /[\da-f]{8}-[\da-f]{4}-/,
  'ISO date': /\d{4}-\d\d-\d\d/,
};

/** Text that the window's side cuts off, unless it is in something that scrolls sideways. */
function textPastTheEdge() {
  const scrolls = (element) =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrolls(element.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((element) => element.checkVisibility({ visibilityProperty: true }))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 || right > innerWidth + 1) && !scrolls(element);
    })
    .map((element) => element.textContent);
}

export async function findOverflow(page) {
  const cut = await page.evaluate(textPastTheEdge);
  return cut.map((words) => `sideways overflow: ${words}`);
}

export async function findRawText(page) {
  const words = await page.locator('body').innerText();
  return Object.entries(RAW)
    .filter(([, pattern]) => pattern.test(words))
    .map(([kind, pattern]) => `raw ${kind}: ${words.match(pattern)[0]}`);
}

export async function findViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async () => (await window.axe.run({ resultTypes: ['violations'] })).violations,
  );
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `axe ${id} (${nodes.length}): ${nodes[0].html.slice(0, 160)}`);
}
