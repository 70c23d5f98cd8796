import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { CAUTIONS } from '../chat.js';
import examples from '../scams/examples/index.js';
import { cautionFor } from '../scams/index.js';
import { searchForm } from '../text.js';

const cautionOf = (text) => cautionFor(searchForm(text));

/** A `[kind]` heading labels the lines under it. */
function readHeldOut() {
  const text = readFileSync(new URL('heldOutLines.txt', import.meta.url), 'utf8');
  return text
    .split(/^\[/m)
    .slice(1)
    .flatMap((section) => {
      const [heading, ...lines] = section.trim().split('\n');
      return lines.map((line) => ({
        line,
        label: heading === 'none]' ? null : heading.slice(0, -1),
      }));
    });
}

for (const [name, lines, leastCaught] of [
  ['example', examples, 666],
  ['held-out', readHeldOut(), 99],
]) {
  test(`the ${name} scam lines are still caught, and the ordinary ones left alone`, (t) => {
    const judged = lines.map((each) => ({ ...each, caution: cautionOf(each.line) }));
    const scams = judged.filter(({ label }) => label);
    const caught = scams.filter(({ caution }) => caution);
    const named = caught.filter(({ label, caution }) => label === caution);
    t.diagnostic(`${caught.length} of ${scams.length} caught, ${named.length} as the right kind`);
    assert.ok(caught.length >= leastCaught);
    assert.deepEqual(new Set(named.map(({ caution }) => caution)), new Set(CAUTIONS));
    assert.deepEqual(
      judged.filter(({ label, caution }) => !label && caution),
      [],
    );
  });
}

test('spacing, symbols and full-width letters between the characters hide nothing', () => {
  const line = fc.constantFrom(
    '保證獲利',
    '稳赚不赔',
    '把验证码给我',
    '加我LINE',
    '到ATM照我說的操作',
  );
  const gaps = fc.infiniteStream(fc.constantFrom('', ' ', '　', '.', '～', '\u200b', '💰', '\n'));
  const widen = (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0);
  const check = (text, gap) => {
    const disguised = [...text.replace(/[A-Z]/g, widen)].map((letter) => letter + gap.next().value);
    assert.notEqual(cautionOf(text), null);
    assert.equal(cautionOf(disguised.join('')), cautionOf(text));
  };
  fc.assert(fc.property(line, gaps, check), { seed: 165 });
});

test('an English cue is not found inside another word', () => {
  assert.equal(cautionOf('Add me on LINE'), 'offPlatform');
  assert.equal(cautionOf('Add me online'), null);
});

test('"I\'d" is not an ID, and a queue is not LINE', () => {
  assert.equal(cautionOf("I'd rather talk tomorrow"), null);
  assert.equal(cautionOf("I'm in line for tickets, text you later"), null);
});
