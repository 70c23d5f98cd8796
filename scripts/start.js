import { existsSync } from 'node:fs';

await import('./install.js');
await import('./buildWeb.js');

if (existsSync('.env')) process.loadEnvFile();
if (!process.env.DATABASE_URL) process.env.SAMPLE_DATA ||= '1';
process.env.LOG_LEVEL ||= 'warn';

process.argv = [...process.argv.slice(0, 2), 'serve'];
await import('../backend/run.js');
