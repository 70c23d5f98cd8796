import { readdirSync, readFileSync } from 'node:fs';

const COMPONENTS = new URL('../../mobile/src/components/', import.meta.url);

// The declarations import React Native, so they are read as text.
function declaredPaths() {
  const source = readdirSync(COMPONENTS, { recursive: true })
    .filter((file) => /\b(feature|section)\.js$/.test(file))
    .map((file) => readFileSync(new URL(file, COMPONENTS), 'utf8'))
    .join('\n');
  const valuesOf = (key) => source.match(new RegExp(`(?<=\\b${key}: ')[^']+`, 'g'));
  return [
    ...valuesOf('path'),
    ...valuesOf('kind').flatMap((kind) => [`console/${kind}/:id?`, `console/edit-${kind}/:id?`]),
  ];
}

const patternOf = (path) =>
  new RegExp(`^${path.replace(/\/:\w+\?/, '(/[^/]+)?').replace(/:\w+/, ':?[^/]+')}$`);

/** The paths of declared screens that none of `visited` opens. */
export function screensMissing(visited) {
  const declared = declaredPaths();
  // As in the app, `members/:id` does not answer for an address that is a screen of its own.
  const opens = (path, address) =>
    declared.includes(address) ? path === address : patternOf(path).test(address);
  return declared.filter((path) => !visited.some((address) => opens(path, address)));
}
