import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clockTime, plainDate, text, wholeNumber } from '../fields.js';
import { nickname } from '../nickname.js';

function read(schema, typed) {
  const { data, error } = schema.safeParse(typed);
  return error ? `!${error.issues[0].message}` : data;
}

test('a date reads the same in every year-first spelling', () => {
  for (const typed of [
    '1995-03-08',
    '1995/3/8',
    ' 1995.03.08 ',
    '19950308',
    '１９９５／３／８',
    '1995年3月8日',
    '1995 年 3 月 8 日',
    '民國84年3月8日',
  ]) {
    assert.equal(read(plainDate, typed), '1995-03-08', typed);
  }
});

test('an ambiguous or impossible date is refused', () => {
  for (const typed of [
    '03/04/1995',
    '84/3/8',
    '1995-02-30',
    '1995-03-08T00:00:00Z',
    '0000-01-01',
    19950308,
  ]) {
    assert.equal(read(plainDate, typed), '!date', typed);
  }
});

test('numbers and times take full-width digits and spaces', () => {
  const height = wholeNumber({ min: 140, max: 220 });
  assert.deepEqual(
    [' １６５ ', 165, '', '165.5', '1e2', 139].map((typed) => read(height, typed)),
    [165, 165, '!required', '!wholeNumber', '!wholeNumber', '!tooSmall:140'],
  );
  assert.deepEqual(
    ['９：３０', '1400', '24:00'].map((typed) => read(clockTime, typed)),
    ['09:30', '14:00', '!time'],
  );
});

test('length counts code points after trimming', () => {
  const three = text({ max: 3 });
  assert.deepEqual(
    [' 😀😀😀 ', '😀😀😀😀', 'a\0', '\ud83d'].map((typed) => read(three, typed)),
    ['😀😀😀', '!tooLong:3', '!unreadable', '!unreadable'],
  );
});

test('a nickname cannot pose as staff, however it is spelled', () => {
  for (const typed of [
    '官方客服',
    '客 服 小美',
    '系统管理员',
    'Ａｄｍｉｎ',
    'a.d.m.i.n',
    'Staff Amy',
    '紅\u200b娘',
    '小美✅',
  ]) {
    assert.equal(read(nickname, typed), '!posesAsStaff', typed);
  }
  for (const typed of ['小美', 'Badminton Ben', 'Stafford', '系統工程師阿凱', '紅豆'])
    assert.equal(read(nickname, typed), typed);
});
