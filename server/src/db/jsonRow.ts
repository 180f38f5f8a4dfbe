import { type Column, getTableColumns, type SQL, sql, type Table } from 'drizzle-orm';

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

/** Selects a whole row as one JSON value, since `pg` and Drizzle take time for each result column. */
export function selectTableRow<Source extends Table>(table: Source): SQL<Source['$inferSelect']> {
  const columns: Record<string, Column> = getTableColumns(table);
  const dateNames = Object.keys(columns).filter(name => columns[name]?.dataType === 'date');
  return selectJsonRow(columns).mapWith((row: Record<string, string | Date | null>) => {
    for (const name of dateNames) {
      row[name] = row[name] ? new Date(row[name]) : null;
    }
    return row;
  });
}
