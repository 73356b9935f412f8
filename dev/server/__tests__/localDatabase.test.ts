import { afterEach, expect, it, vi } from 'vitest';

import { getLocalDatabaseUrl } from '../localDatabase';

afterEach(() => vi.unstubAllEnvs());

it.each([
  [
    'postgres://user:secret@db:5433/main?sslmode=require',
    'postgres://user:secret@db:5433/other?sslmode=require',
  ],
  ['postgresql://user@/main?host=/tmp', 'postgresql://user@/other?host=/tmp'],
  ['postgres://localhost', 'postgres://localhost/other'],
])('selects another database on the server of %s', (databaseUrl, expected) => {
  vi.stubEnv('DATABASE_URL', databaseUrl);

  expect(getLocalDatabaseUrl('other')).toBe(expected);
});
