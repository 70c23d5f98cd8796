// Multinomial logistic regression, small enough to train each time the server starts.
const PASSES = 12;
const STEP = 0.05;
// A prime, so that stepping by it visits every example, with the labels well mixed.
const STRIDE = 7919;

function chancesFrom(rows, count) {
  const odds = new Array(count);
  let total = 0;
  for (let label = 0; label < count; label++) {
    let sum = 0;
    for (const row of rows) sum += row[label];
    total += odds[label] = Math.exp(sum);
  }
  return odds.map((each) => each / total);
}

/**
 * Learns from [{ label, features }], where features are strings. Gives a function from features to
 * the probability of each of `labels`. The same examples always give the same function.
 */
export function learn(labels, examples) {
  const newRow = () => new Float64Array(labels.length);
  const bias = newRow();
  const names = new Set(examples.flatMap(({ features }) => features));
  const weights = new Map(Array.from(names, (name) => [name, newRow()]));
  const rowsOf = (features) => [bias, ...features.map((name) => weights.get(name)).filter(Boolean)];

  const lessons = examples.map(({ label, features }) => ({ label, rows: rowsOf(features) }));
  const steps = PASSES * lessons.length;
  for (let step = 0; step < steps; step++) {
    const { label, rows } = lessons[(step * STRIDE) % lessons.length];
    chancesFrom(rows, labels.length).forEach((chance, index) => {
      const nudge = (Number(labels[index] === label) - chance) * STEP * (1 - step / steps);
      for (const row of rows) row[index] += nudge;
    });
  }
  return (features) => chancesFrom(rowsOf(features), labels.length);
}
