import path from 'node:path';
import { z } from 'zod';
import { SetupError } from './errors.js';

const address = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'uniquelocal']),
]);
const isAddressList = (list) =>
  list.split(',').every((entry) => address.safeParse(entry.trim()).success);

const settings = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('a port from 0 to 65535').int().min(0).max(65535).default(4000),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'a postgres:// address')
    .optional(),
  SAMPLE_DATA: z.stringbool('1 or 0').default(false),
  RATE_LIMIT_SCALE: z.coerce.number('a number above 0').positive().default(1),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'debug, info, warn, error or silent')
    .default('info'),
  TRUST_PROXY: z
    .string()
    .refine(isAddressList, "your proxy's addresses or ranges, separated by commas")
    .optional(),
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_CONTACT: z.string().optional(),
});

export function readConfig(env) {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = settings.safeParse(Object.fromEntries(given));
  if (error) throw new SetupError(`Set ${error.issues[0].path[0]} to ${error.issues[0].message}.`);
  return {
    host: data.HOST,
    port: data.PORT,
    dataDir: path.resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    sampleData: data.SAMPLE_DATA,
    rateLimitScale: data.RATE_LIMIT_SCALE,
    logLevel: data.LOG_LEVEL,
    trustProxy: data.TRUST_PROXY ?? false,
    operator: { name: data.OPERATOR_NAME ?? null, contact: data.OPERATOR_CONTACT ?? null },
  };
}
