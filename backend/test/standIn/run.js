import { startStandIn } from './index.js';

// Forked by the app's tests: says where it listens, and stops when they end.
const standIn = await startStandIn();
process.send(standIn.address);
process.once('disconnect', () => standIn.stop().then(() => process.exit()));
