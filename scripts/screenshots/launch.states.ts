import { defineState } from './defineState';

defineState('launch-storage-error', {}, (page) =>
  page.evaluate(() => window.preview.relaunch(window.preview.phone.faults.failNextWrite)),
);

defineState('launch-newer-version', {}, (page) =>
  page.evaluate(() => {
    const { phone, relaunch } = window.preview;
    relaunch(() => phone.openDatabase().execute('PRAGMA user_version = 99'));
  }),
);

defineState('launch-unexpected-error', {}, (page) =>
  page.evaluate(() => {
    const { phone, relaunch } = window.preview;
    // Home cannot format a date that does not exist.
    const getLocalNow = (): { date: string; minute: number } => ({ date: 'invalid', minute: 0 });
    relaunch(() => Object.assign(phone.clock, { getLocalNow }));
  }),
);
