import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { MIGRATIONS } from '../../src/storage/migrations';
import { createPhone, readStorage } from '../support/createPhone';
import { readRecords } from '../support/phoneState';

const SCHEMA_VERSIONS = MIGRATIONS.map((_, index) => index + 1);

/** Never regenerate a `.db` fixture: it stands for the databases that users already have. */
function readFixture(version: number, extension: 'db' | 'json') {
  return readFileSync(resolve(__dirname, `../fixtures/database-v${version}.${extension}`));
}

it.each(SCHEMA_VERSIONS)('opens every record of a version %i database', async (version) => {
  const phone = await createPhone({ onboardedAt: null });
  phone.databaseFile.writeBytes(new Uint8Array(readFixture(version, 'db')));

  const { settings, sessions } = readStorage(phone);

  expect({
    ...readRecords(phone),
    settings: settings.load(),
    sessionInProgress: sessions.findInProgress(),
  }).toEqual(JSON.parse(readFixture(version, 'json').toString()));
});
