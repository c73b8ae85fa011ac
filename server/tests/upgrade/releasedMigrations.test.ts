import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, it } from 'vitest';
import { MIGRATIONS_DIRECTORY } from '../../src/db/migrationStatus.js';

/** SHA-256 by file name. Append each release's migrations, and never change an entry. */
const RELEASED_CHECKSUMS = {
  '0001_accounts.sql': 'd57bb62053748826a1c1d3985fe96bf9a93e4fc7847616a4ddb9f02312c15236',
  '0002_synced_records.sql': 'ce8e15ade6d3631cef60fd8b55a2c8b21dc86fb4074b49ba642453350e69ea4b',
  '0003_personal_records.sql': 'e25b9d76eb496b9ac6f0fe3a65141ef476791595fe29632a04906badb784c1d1',
  '0100_content.sql': 'd478a4ca00a78f90253a35cf3186dce136901ddd6a86db70e8ae178f824411d5',
  '0101_staff.sql': '932c718ed1d4cfb115e8b501fa0656641abe4ef3a43be274552c4616acfc113b',
};

const fileNames = (await readdir(MIGRATIONS_DIRECTORY)).toSorted();

it.each(Object.entries(RELEASED_CHECKSUMS))('keeps %s as released', async (fileName, checksum) => {
  const contents = await readFile(path.join(MIGRATIONS_DIRECTORY, fileName));

  expect(createHash('sha256').update(contents).digest('hex')).toBe(checksum);
});

// A deployed database rejects a pending migration that sorts before an applied one.
it('numbers every new migration above the released ones', () => {
  const releasedNames = Object.keys(RELEASED_CHECKSUMS);

  expect(fileNames.slice(0, releasedNames.length)).toEqual(releasedNames);
});

it('gives each migration a four-digit number of its own', () => {
  const numbers = fileNames.flatMap((fileName) => /^\d{4}(?=_)/.exec(fileName) ?? []);

  expect([...new Set(numbers)]).toHaveLength(fileNames.length);
});
