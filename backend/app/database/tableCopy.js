// Tables as lines of JSON, which either kind of database can write and read.
import { sql } from 'drizzle-orm';

const BATCH = 2000;

/** Every table, each after those that it refers to. */
export async function listTables(db) {
  const { rows } = await db.execute(sql`
    select class.relname as name,
      array(select parent.relname::text from pg_constraint join pg_class parent on parent.oid = confrelid
        where conrelid = class.oid and confrelid <> conrelid) as parents,
      array(select attname::text from pg_attribute
        where attrelid = class.oid and attnum > 0 and not attisdropped and attgenerated = '') as columns
    from pg_class class where relkind = 'r' and relnamespace = 'public'::regnamespace order by 1`);
  const ordered = new Set();
  function place(table) {
    table.parents.forEach((parent) => place(rows.find(({ name }) => name === parent)));
    ordered.add(table);
  }
  rows.forEach(place);
  return [...ordered];
}

/** Needs a transaction. */
export async function* readRows(db, { name }) {
  await db.execute(
    sql`declare copied cursor for select row_to_json(whole)::text as line from ${sql.identifier(name)} whole`,
  );
  for (;;) {
    const { rows } = await db.execute(sql.raw(`fetch ${BATCH} from copied`));
    if (rows.length === 0) break;
    yield rows.map(({ line }) => `${line}\n`).join('');
  }
  await db.execute(sql`close copied`);
}

export async function writeRows(db, { name, columns }, lines) {
  const [table, list] = [sql.identifier(name), sql.join(columns.map(sql.identifier), sql`, `)];
  const batch = [];
  const insert = () =>
    db.execute(sql`insert into ${table} (${list}) overriding system value
      select ${list} from json_populate_recordset(null::${table}, ${`[${batch.splice(0)}]`}::text::json)`);
  // What triggers would derive is in the backup too. Foreign keys are still checked.
  await db.execute(sql`alter table ${table} disable trigger user`);
  for await (const line of lines) if (batch.push(line) === BATCH) await insert();
  await insert();
  await db.execute(sql`alter table ${table} enable trigger user`);
}

export async function hasRows(db, { name }) {
  return (await db.execute(sql`select 1 from ${sql.identifier(name)} limit 1`)).rows.length > 0;
}

export async function readSequences(db) {
  const { rows } = await db.execute(sql`select sequencename as name, last_value::text as value
    from pg_sequences where schemaname = 'public' and last_value is not null order by 1`);
  return rows;
}

export async function writeSequences(db, sequences) {
  for (const { name, value } of sequences)
    await db.execute(sql`select setval(quote_ident(${name}), ${value}::text::bigint)`);
}
