import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lengthOf, searchForm } from '../text.js';

test('a character has the same search form alone as beside one that changes', () => {
  for (let code = 0; code < 0x10000; code++) {
    const character = String.fromCharCode(code);
    assert.equal(`${searchForm(character)}1`, searchForm(`${character}１`));
  }
});

test('length counts code points, after trimming', () => {
  assert.equal(lengthOf(' 𠮷野家😀 '), 4);
});
