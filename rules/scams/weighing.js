const ENOUGH = 9;
const PITCH = 20;
const FOR_EVERY_KIND = { you: 1, sweetTalk: 2, largeSum: 1 };

// A kind scores its cues' weights, once a cue from each list that it `needs` is present.
// Its pitch, the cue named after it, needs nothing else.
const KINDS = Object.entries({
  parcel: {
    needs: [['parcel'], ['fee', 'pay']],
    weights: { parcel: 5, fee: 4, pay: 2, ask: 1, amount: 2, money: 1 },
  },
  deposit: {
    needs: [
      ['points', 'deposit'],
      ['buyForMe', 'meeting', 'ask'],
    ],
    weights: {
      points: 6,
      deposit: 5,
      buyForMe: 4,
      meeting: 3,
      pay: 1,
      ask: 1,
      amount: 1,
      borrow: 2,
      sendMoney: 2,
    },
  },
  investment: {
    needs: [
      ['asset', 'profit'],
      ['lure', 'tipster', 'signUp', 'stake', 'you'],
    ],
    weights: {
      asset: 4,
      riskyAsset: 3,
      profit: 4,
      lure: 3,
      signUp: 3,
      stake: 2,
      tipster: 3,
      amount: 2,
      money: 1,
    },
  },
  credentials: { needs: [['secret'], ['askFor']], weights: { secret: 7, askFor: 6 } },
  loan: {
    needs: [
      ['borrow', 'repay', 'sendMoney', 'ask', 'cannotPay'],
      ['money', 'amount', 'pay', 'sendMoney', 'cannotPay'],
    ],
    weights: {
      borrow: 4,
      crisis: 4,
      cannotPay: 3,
      repay: 3,
      money: 2,
      amount: 3,
      pay: 1,
      ask: 2,
      sendMoney: 2,
    },
  },
  transfer: {
    needs: [['sendMoney', 'bankMachine', 'account']],
    weights: {
      sendMoney: 4,
      bankMachine: 4,
      account: 4,
      steps: 6,
      pressure: 3,
      ask: 1,
      money: 1,
      amount: 2,
    },
  },
  offPlatform: {
    needs: [['messenger'], ['leaveHere']],
    weights: { messenger: 5, leaveHere: 5, lookalike: -4 },
  },
}).map(([kind, { needs, weights }]) => ({
  kind,
  needs,
  pitch: `${kind}Pitch`,
  weights: Object.entries({ ...FOR_EVERY_KIND, ...weights }),
}));

function scoreOf({ needs, pitch, weights }, cues) {
  if (cues.has(pitch)) return PITCH;
  if (!needs.every((choices) => choices.some((cue) => cues.has(cue)))) return 0;
  return weights.reduce((sum, [cue, weight]) => (cues.has(cue) ? sum + weight : sum), 0);
}

/** The kind of scam whose cues weigh most, if they weigh enough; else null. */
export function kindByWeight(cues) {
  let best = null;
  let bestScore = ENOUGH - 1;
  for (const rule of KINDS) {
    // Between friends this last kind is dropped, so it must never hide another.
    if (best && rule.kind === 'offPlatform') break;
    const score = scoreOf(rule, cues);
    if (score > bestScore) [best, bestScore] = [rule.kind, score];
  }
  return best;
}
