import { serverForWalks } from './calls.js';

export const logged = [];
const logStream = { write: (line) => logged.push(line) };
export const { world, begin } = serverForWalks({ LOG_LEVEL: '' }, { logStream });

export function withValue(target, [key, ...rest], value) {
  const copy = Array.isArray(target) ? [...target] : { ...target };
  copy[key] = rest.length > 0 ? withValue(copy[key], rest, value) : value;
  return copy;
}

export const bodyFields = ({ requestBody }) => {
  const schema = requestBody?.content['application/json'].schema;
  return (schema?.anyOf?.[0] ?? schema)?.properties ?? {};
};
