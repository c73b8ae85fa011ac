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
  '0102_field_merges.sql': 'de249178b64849f6f68b177ab427cd4514f12a7163e1975ad0e895bd41a55609',
  '0103_starter_version.sql': '73c0577b4118696bb1db39a9ce0b559fc8f2b8ae4c0245c99b0155e7533953fe',
  '0104_doctor_visits.sql': 'b65ef4f444550989fc2d1216d04682e4d8788b755da31e76f15b168e0f6957b8',
  '0105_account_recovery.sql': 'd4f28fd1c2364c462cf0fbf98230504a97a19061dbdbbed964ac9630d46783e8',
  '0106_label_terms.sql': '1db2634e3a08aca6762400a287a9b579ddf6c5d0ef337a8c9f6b1fef844a9c0f',
  '0107_renewal_checks.sql': '7a13c57ee2b550131f79f5df05c36f40ca1b97810a7353c386a7afe6344b593a',
  '0108_reaction_photos.sql': '62c5930a8d9758845919e947aeda5bae791d8bc5c4d95f794b31e019f2d50472',
  '0109_dishes.sql': 'c6db745d59a2c4252d1d1ad6ce77050303967d60479d6aca6d3938fb2fdd74b1',
  '0110_tried_reports.sql': 'd36c7dd5b4c920d2a984373d25593937329ea2364833b642d25d98b33965ca04',
  '0111_meal_plans.sql': '2a7c42f34b2f475980fadfd42f71f79251a1afc1e47709d094fd6a1e66dc9173',
  '0112_imported_logs.sql': '2e47cc49c1a113194465c002829040d280c060e481feed77b55600e3fca50abe',
  '0113_editor_workflow.sql': '989b89c17835cff3ecca8c5eeb4e98f66adfdfecec791977b7e008f73bdfec99',
  '0114_joined_histories.sql': 'a62805b375a66f16c1f81df6da82c6e1003c62214b80d1256b968f0bedf72afc',
  '0115_shopping_items.sql': '072c0f18d8a74f7cdcaf7d109ddc07b294f3073f9642f4d62045491683260234',
  '0116_question_summaries.sql': 'dd6d71f3ddb0163a7e585773f7223ca407e1e4e04f771bcdb427833f8ff5f858',
  '0117_custom_products.sql': '499ed0a435642ad99f9fc4d7a80a279eba367d46ff999c301cf3f6c7c20165fc',
  '0118_deletion_tokens.sql': '8fc3ce36a45c4ab4511a4a3363b814ec5e63672e5a0151ea8e5b45d9bfa6cf00',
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
