import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';

async function tableNames({ db }) {
  const { rows } = await db.execute(
    sql`select tablename from pg_tables where schemaname = 'public' order by 1`,
  );
  return rows.map(({ tablename }) => tablename);
}

/** Every row of every table, as JSON text under its table's name. */
export async function dumpTables(ctx) {
  const tables = await tableNames(ctx);
  const parts = tables.map(
    (name) => `select '${name}' as name, to_jsonb(t)::text as row from "${name}" t`,
  );
  const { rows } = await ctx.db.execute(sql.raw(`${parts.join(' union all ')} order by 1, 2`));
  const rowsOf = (table) => rows.filter(({ name }) => name === table).map(({ row }) => row);
  return Object.fromEntries(tables.map((table) => [table, rowsOf(table)]));
}

/** Copies every table, and gives a function that puts the copies back, with no trigger firing. */
export async function saveTables(ctx) {
  const schema = `saved_${randomUUID().slice(0, 8)}`;
  const tables = await tableNames(ctx);
  const forEach = (statement) => tables.map(statement).join('');
  await ctx.db.execute(sql.raw(`create schema ${schema}`));
  await ctx.db.execute(
    sql.raw(`do $$ begin
      ${forEach((name) => `create table ${schema}."${name}" as table public."${name}";`)}
    end $$`),
  );
  await ctx.db.execute(
    sql.raw(`create function ${schema}.restore() returns void language plpgsql
      set session_replication_role = replica as $$ begin
      ${forEach((name) => `delete from public."${name}";`)}
      ${forEach((name) => `insert into public."${name}" overriding system value table ${schema}."${name}";`)}
    end $$`),
  );
  return () => ctx.db.execute(sql.raw(`select ${schema}.restore()`));
}
