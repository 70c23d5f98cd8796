import { readFileSync } from 'node:fs';
import { cautionFor } from '../../scams/index.js';
import { searchForm } from '../../text.js';

/** Each line of a file as { line, label, caution }. A `[kind]` heading labels the lines under it. */
export function judgeLines(file) {
  let label = null;
  return readFileSync(file, 'utf8')
    .split('\n')
    .flatMap((line) => {
      const heading = line.match(/^\[(\w+)\]$/)?.[1];
      if (heading) label = heading === 'none' ? null : heading;
      if (heading || !line.trim() || line.startsWith('#')) return [];
      return { line, label, caution: cautionFor(searchForm(line)) };
    });
}
