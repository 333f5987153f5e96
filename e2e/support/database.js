import {expect} from '@playwright/test';
import pg from 'pg';

const SELECT_WRITABLE_COLUMNS = `
  SELECT table_name AS name, string_agg(quote_ident(column_name), ', ') AS columns
  FROM information_schema.columns
  WHERE table_schema = 'public' AND is_generated = 'NEVER'
  GROUP BY table_name`;

// A date has no time zone, so it stays a 'YYYY-MM-DD' string.
pg.types.setTypeParser(pg.types.builtins.DATE, String);

function toSnakeCase(name) {
  return name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

function toCamelCase(name) {
  return name.replace(/_([a-z])/g, (match, letter) => letter.toUpperCase());
}

function toCamelCaseKeys(row) {
  return Object.fromEntries(Object.entries(row).map(([key, value]) => [toCamelCase(key), value]));
}

/** Rows that the returned object accepts and returns have camelCase keys. */
export async function connectDatabase(connectionString) {
  const client = new pg.Client({connectionString});
  await client.connect();

  async function runQuery(statement, parameters) {
    const {rows} = await client.query(statement, parameters);
    return rows.map(toCamelCaseKeys);
  }

  async function insertRow(tableName, values) {
    const columns = Object.keys(values).map(toSnakeCase);
    const placeholders = columns.map((column, index) => `$${index + 1}`);
    const [row] = await runQuery(
      `INSERT INTO ${tableName} (${columns}) VALUES (${placeholders}) RETURNING *`,
      Object.values(values),
    );
    return row;
  }

  return {query: runQuery, insertRow, close: () => client.end()};
}

/** Copies every table, and returns a function that restores the copied rows. */
export async function createSnapshot(db) {
  const tables = await db.query(SELECT_WRITABLE_COLUMNS);
  await db.query('CREATE SCHEMA snapshot');
  for (const {name, columns} of tables) {
    await db.query(`CREATE TABLE snapshot.${name} AS SELECT ${columns} FROM ${name}`);
  }

  // Foreign keys are checked at the end of a statement, so one statement needs no table order.
  const deletions = tables.map(({name}) => `delete_${name} AS (DELETE FROM ${name})`);
  const insertions = tables.map(
    ({name, columns}) =>
      `insert_${name} AS (
        INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE TABLE snapshot.${name})`,
  );
  const restoreStatement = `DO $$ BEGIN
    LOCK TABLE ${tables.map(({name}) => name)} NOWAIT;
    EXECUTE 'WITH ${deletions} SELECT';
    EXECUTE 'WITH ${insertions} SELECT';
  END $$`;

  // Waiting for the locks could deadlock with one of the server's jobs. NOWAIT and a retry cannot.
  return () => expect(() => db.query(restoreStatement)).toPass({intervals: [20], timeout: 10_000});
}
