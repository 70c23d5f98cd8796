import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const RUN = fileURLToPath(new URL('../../run.js', import.meta.url));

function launch(args, env, command = RUN) {
  const child = spawn(process.execPath, [command, ...args], {
    env: { PATH: process.env.PATH, ...env },
    cwd: env.DATA_DIR,
  });
  const run = { child, output: '', exited: once(child, 'close').then(([status]) => status) };
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (run.output += text));
  return run;
}

/** Runs the command line to its end. Gives { status, output }. */
export async function runCommand(args, env, input = '') {
  const run = launch(args, env);
  run.child.stdin.end(input);
  return { status: await run.exited, output: run.output };
}

/** `serve` in its own process. Gives { address, child, output, kill(signal) } once it listens. */
export async function startServerProcess(env, command) {
  const run = launch(['serve'], { PORT: '0', LOG_LEVEL: 'warn', ...env }, command);
  run.address = await new Promise((resolve, reject) => {
    run.child.stdout.on('data', function findAddress() {
      const address = run.output.match(/ is at (\S+)\/app\//)?.[1];
      if (!address) return;
      run.child.stdout.off('data', findAddress);
      resolve(address);
    });
    run.exited.then(() => reject(new Error(`The server stopped:\n${run.output}`)));
  });
  run.kill = (signal = 'SIGTERM') => {
    run.child.kill(signal);
    return run.exited;
  };
  return run;
}
