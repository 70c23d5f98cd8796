import { setTimeout as pause } from 'node:timers/promises';
import { startServerProcess } from './process.js';

/** Server processes on one database, and a client that retries across them as a balancer would. */
export async function startCluster(env, size, random) {
  const servers = await Promise.all(Array.from({ length: size }, () => startServerProcess(env)));
  const statuses = [];
  let stopped = false;

  async function attempt({ address }, account, method, url, body) {
    const headers = {
      authorization: `Bearer ${account.accessToken}`,
      ...(body && { 'content-type': 'application/json' }),
    };
    const response = await fetch(address + url, {
      method,
      headers,
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    statuses.push(response.status);
    return { status: response.status, body: text && JSON.parse(text) };
  }

  return {
    servers,
    /** Of every answer so far. */
    statuses,
    attempt,
    anyServer: () => random.pick(servers),
    async request(...call) {
      while (!stopped) {
        const response = await attempt(random.pick(servers), ...call).catch(() => null);
        if (response && response.status !== 503) return response;
        await pause(50);
      }
      throw new Error('The cluster has stopped.');
    },
    /** Gives the old process's exit status. */
    async replace(index, signal) {
      const status = await servers[index].kill(signal);
      servers[index] = await startServerProcess(env);
      return status;
    },
    stop() {
      stopped = true;
      return Promise.all(servers.map((server) => server.kill('SIGKILL')));
    },
  };
}

export async function until(condition, what) {
  const deadline = Date.now() + 90_000;
  while (!(await condition())) {
    if (Date.now() > deadline) throw new Error(`Gave up waiting for ${what}.`);
    await pause(50);
  }
}
