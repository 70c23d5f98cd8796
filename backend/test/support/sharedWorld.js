import { serverForTests } from './world.js';

/** For the files of a folder that one test file imports, since each server takes seconds to start. */
export const world = serverForTests();
