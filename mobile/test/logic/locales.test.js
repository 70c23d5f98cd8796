import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import en from '../../src/locales/en';
import zhTW from '../../src/locales/zh-TW';

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
const [english, chinese] = [en, zhTW].map((files) => files.flatMap((file) => flatten(file)));
const singular = (key) => key.replace(/_(one|other|zero)$/, '');
const keysOf = (entries) => new Set(entries.map(([key]) => singular(key)));
const keys = keysOf(english);

function sourceOf(folder) {
  const root = path.resolve(__dirname, '../../..', folder);
  const files = readdirSync(root, { recursive: true }).filter((file) => file.endsWith('.js'));
  return files.map((file) => readFileSync(path.join(root, file), 'utf8')).join('\n');
}

const found = (source, pattern) => [
  ...new Set([...source.matchAll(pattern)].map((match) => match[1])),
];

test('both languages have the same keys, each written once', () => {
  expect([...keysOf(chinese)].sort()).toEqual([...keys].sort());
  const names = english.map(([key]) => key);
  expect(names.filter((key, index) => names.indexOf(key) !== index)).toEqual([]);
});

test('every key that the app names exists', () => {
  const named = found(sourceOf('mobile/src'), /\bt\(\s*'([\w.]+)'/g);
  expect(named.length).toBeGreaterThan(300);
  expect(named.filter((key) => !keys.has(key))).toEqual([]);
});

test("every refusal by one of the server's rules has words", () => {
  const codes = found(
    sourceOf('backend/app'),
    /\b(?:(?:conflict|forbidden|tooMany|tooLarge|badInput|refusal)\(|new Refusal\(\s*\d+,)\s*'(\w+)'/g,
  );
  expect(codes.length).toBeGreaterThan(20);
  const hasWords = (code) => keys.has(`errors.${code}`) || keys.has(`fields.${code}`);
  // Only a faulty client can meet these two.
  expect(codes.filter((code) => !hasWords(code)).sort()).toEqual(['invalidFrame', 'pageTooLarge']);
});

test('every key is used, by name or through a section that is looked up by code', () => {
  const source = sourceOf('mobile/src');
  const isLookedUp = (section) =>
    source.includes(`\`${section}.\${`) || source.includes(`'${section}'`);
  const sectionsOf = (key) =>
    key
      .split('.')
      .slice(0, -1)
      .map((_, index, parts) => parts.slice(0, index + 1).join('.'));
  expect(
    [...keys].filter(
      (key) =>
        !source.includes(`'${key}'`) &&
        !source.includes(`"${key}"`) &&
        !sectionsOf(key).some(isLookedUp),
    ),
  ).toEqual([]);
});
