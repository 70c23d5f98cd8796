import { openDevice } from './device.js';

/** Opens each of a tour's shots for `look(device, shot)`, which gives problems. Gives them all, by shot. */
export async function walk({ browser, stage, locale }, tour, look) {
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
    await shot.steps?.({ ...device.controls, stage, account, ids });
    return look(device, shot);
  }

  const problems = [];
  for (const shot of tour.shots) {
    const found = await take(shot).catch(({ message }) => [message.slice(0, 300)]);
    problems.push(...[...new Set(found)].map((problem) => `${shot.name}: ${problem}`));
    if (shot.steps && shot !== tour.shots.at(-1)) await device.restart();
  }
  await device.close();
  return problems;
}
