import { openDevice } from './device.js';

const DEVICES_AT_ONCE = Number(process.env.DEVICES ?? 3);

async function walk({ browser, stage, locale }, tour, look) {
  const arranged = await tour.arrange?.(stage);
  const account = arranged?.account ?? (tour.as && (await stage.sample(tour.as)));
  const ids = { ...stage.ids, ...arranged?.ids };
  const device = await openDevice(
    { browser, standIn: stage.standIn, locale },
    { ...tour, account },
  );

  async function take(shot) {
    const address = shot.path.replace(/:(\w+)/g, (_, id) => ids[id]);
    await device.visit(address);
    const { pathname } = new URL(device.page.url());
    if (pathname !== `/app/${address.split('?')[0]}`) return [`opened ${pathname}`];
    await shot.steps?.({ ...device.controls, visit: device.visit, stage, account, ids });
    return look(device, shot, tour);
  }

  const problems = [];
  for (const shot of tour.shots) {
    const found = await take(shot).catch(({ message }) => [message.slice(0, 300)]);
    problems.push(
      ...[...new Set(found)].map((problem) => `${tour.title}/${shot.name}: ${problem}`),
    );
    if (shot.steps && shot !== tour.shots.at(-1)) await device.restart();
  }
  await device.close();
  return problems;
}

/** Opens every shot of `tours` for `look(device, shot, tour)`, and gathers the problems that it gives. */
export async function walkAll(site, tours, look) {
  const waiting = tours
    .filter(({ shots }) => shots.length > 0)
    .sort((a, b) => b.shots.length - a.shots.length);
  const problems = [];
  async function walkWaiting() {
    while (waiting.length > 0) problems.push(...(await walk(site, waiting.shift(), look)));
  }
  await Promise.all(Array.from({ length: DEVICES_AT_ONCE }, walkWaiting));
  return problems;
}
