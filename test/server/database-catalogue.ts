import type { QueryResultRow } from 'pg';

type Query = (sql: string, values?: unknown[]) => Promise<QueryResultRow[]>;

/** Returns every table, the job queue's included, that has a row which contains `text`. */
export async function listTablesContaining(query: Query, text: string): Promise<string[]> {
  const tables = await query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by name
  `);
  const tableNames: string[] = [];
  for (const tableName of tables.map((table) => String(table.name))) {
    const sql = `select from ${tableName} entry where strpos(entry::text, $1) > 0 limit 1`;
    if ((await query(sql, [text])).length > 0) tableNames.push(tableName);
  }
  return tableNames;
}
