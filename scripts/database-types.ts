// `npm run database-types` writes packages/core/src/database.generated.ts from the SQL.
import { writeFileSync } from 'node:fs';
import { generateTypescript, sortGeneratorMetadata } from '@supabase/postgrest-typegen/generation';
import { introspect } from '@supabase/postgrest-typegen/introspection';
import { Pool } from 'pg';
import { createTestDatabase } from '../tests/support/cluster.ts';

export const typesFile = new URL('../packages/core/src/database.generated.ts', import.meta.url);

export async function databaseTypes(): Promise<string> {
  const database = await createTestDatabase();
  // Outside a test run the cluster is stopped, which may cut a connection that is still closing.
  const pool = new Pool({ connectionString: database.adminUrl }).on('error', () => {});
  try {
    const metadata = await introspect(pool, { includedSchemas: ['public'] });
    const types = await generateTypescript(sortGeneratorMetadata(metadata));
    return `// Written by \`npm run database-types\`. Do not edit.\n\n${types}`;
  } finally {
    await pool.end();
    await database.drop();
  }
}

if (import.meta.main) writeFileSync(typesFile, await databaseTypes());
