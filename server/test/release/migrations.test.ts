import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { expect, it } from 'vitest';

import migrationHashes from './fixtures/migrationHashes.json';

const MIGRATION_DIRECTORY = new URL('../../src/database/migrations/', import.meta.url);

it.each(Object.entries(migrationHashes))(
  'keeps the released migration %s unchanged',
  async (fileName, expectedHash) => {
    const content = await readFile(new URL(fileName, MIGRATION_DIRECTORY));

    expect(createHash('sha256').update(content).digest('hex')).toBe(expectedHash);
  },
);
