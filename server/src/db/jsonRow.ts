import { type Column, type SQL, sql } from 'drizzle-orm';

/** A row as `selectJsonRow` returns it: each timestamp is a string. */
export type JsonRow<Row> = {
  [Name in keyof Row]: Date extends Row[Name] ? Exclude<Row[Name], Date> | string : Row[Name];
};

/** Returns a subquery for `fields` as one JSON object, which is null if `clauses` find no row. */
export function selectJsonRow<Value>(
  fields: Record<string, Column | SQL>,
  clauses = sql.empty(),
): SQL<Value> {
  const columns = Object.entries(fields).map(
    ([name, value]) => sql`${value} as ${sql.identifier(name)}`,
  );
  return sql`(select row_to_json(fields) from (select ${sql.join(columns, sql`, `)} ${clauses}) fields)`;
}
