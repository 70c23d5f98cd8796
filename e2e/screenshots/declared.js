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

const DECLARED = declaredPaths();

/** The declared path that opens `address`. As in the app, `members/:id` yields to a fixed one. */
export function screenAt(address) {
  const [path] = address.split('?');
  return DECLARED.includes(path) ? path : DECLARED.find((each) => patternOf(each).test(path));
}

/** The paths of declared screens that no shot of `tours` opens. */
export function screensMissing(tours) {
  const opened = tours.flatMap(({ shots }) => shots.map(({ path }) => screenAt(path)));
  return DECLARED.filter((path) => !opened.includes(path));
}
