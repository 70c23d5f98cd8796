import { screenAt, screensMissing } from './screenshots/declared.js';
import { findOverflow, findRawText, findViolations } from './screenshots/inspect.js';
import { setStage } from './screenshots/stage.js';
import tours from './screenshots/tours/index.js';
import { walkAll } from './screenshots/walk.js';
import { DESKTOP, expect, test } from './support/fixtures.js';

/** The tours, cut down to the first plain shot of each screen and of each of its panes. */
function eachScreenOnce() {
  const seen = new Set();
  function isFirst({ audience }, { path }) {
    const place = [audience, screenAt(path), path.match(/\bpane=\w+/)].join();
    return !seen.has(place) && seen.add(place);
  }
  const plain = tours.filter(({ trouble, largeText }) => !trouble && !largeText);
  // The sample's accounts go first, since their screens have the most on them.
  return [...plain.filter(({ as }) => as), ...plain.filter(({ as }) => !as)].map((tour) => ({
    ...tour,
    shots: tour.shots.filter((shot) => !shot.steps && isFirst(tour, shot)),
  }));
}

async function inspect({ page, resize }, _, { wide }) {
  if (wide && page.viewportSize().width < DESKTOP.width) await resize(DESKTOP);
  return [
    ...(await findViolations(page)),
    ...(await findRawText(page)),
    ...(await findOverflow(page)),
  ];
}

test('no screen has a serious axe violation, raw text or overflow', async ({
  browser,
  standIn,
}) => {
  test.slow();
  const quickTours = eachScreenOnce();
  expect(screensMissing(quickTours)).toEqual([]);

  const site = { browser, locale: 'zh-TW', stage: await setStage(standIn) };
  expect(await walkAll(site, quickTours, inspect)).toEqual([]);
});
