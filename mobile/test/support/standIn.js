import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import axios from 'axios';

const CONTROLS = [
  'account',
  'member',
  'employee',
  'newSession',
  'force',
  'clearFaults',
  'dropSockets',
  'now',
  'setClock',
  'advanceClock',
  'runDueJobs',
  'reset',
];

/** A stand-in server for this test file, emptied before each test. Its controls are async here. */
export function standInForTests() {
  let child;
  const standIn = {
    /** Calls a route directly, to arrange a test. */
    async api(account, method, url, data) {
      const { accessToken } = await standIn.newSession(account);
      const headers = {
        authorization: `Bearer ${accessToken}`,
        'content-type': data ? 'application/json' : false,
      };
      return (await axios({ baseURL: standIn.address, method, url, data, headers })).data;
    },
  };
  for (const control of CONTROLS) {
    standIn[control] = async (...args) =>
      (await axios.post(`${standIn.address}/stand-in/${control}`, { args })).data.result;
  }

  beforeAll(async () => {
    child = fork(path.resolve(__dirname, '../../../backend/test/standIn/run.js'));
    [standIn.address] = await once(child, 'message');
  });
  beforeEach(() => standIn.reset());
  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });
  return standIn;
}
