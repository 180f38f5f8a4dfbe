import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';

import { createTestEnvironment } from '../../test/createTestEnvironment.js';

it('has an index for each foreign key, so that a cascade scans no table', async () => {
  const environment = await createTestEnvironment();
  onTestFinished(() => environment.destroy());

  const { rows } = await environment.db.execute(sql`
    select conname from pg_constraint
    where contype = 'f' and connamespace = 'public'::regnamespace and not exists (
      select from pg_index
      where indrelid = conrelid and indpred is null
        and (indkey::smallint[])[0:cardinality(conkey) - 1] @> conkey)`);

  expect(rows).toEqual([]);
});
