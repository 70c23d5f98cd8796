import { serverAddress } from '../env';
import { secureStorage } from './secureStorage';
import { createSession } from './session';
import { createSocket } from './socket';

export const session = createSession({ address: serverAddress, storage: secureStorage });
export const socket = createSocket({ session });
export const now = session.now;
