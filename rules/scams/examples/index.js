// Model-written and model-labelled, one message a line.
import credentials from './credentials.js';
import deposit from './deposit.js';
import investment from './investment.js';
import loan from './loan.js';
import offPlatform from './offPlatform.js';
import ordinary from './ordinary.js';
import parcel from './parcel.js';
import transfer from './transfer.js';

const linesOf = (label, lines) =>
  lines
    .trim()
    .split('\n')
    .map((line) => ({ label, line }));

const scams = { credentials, deposit, investment, loan, offPlatform, parcel, transfer };

/** As { label, line }. An ordinary line's label is null. */
export default [...Object.entries(scams), [null, ordinary]].flatMap((entry) => linesOf(...entry));
