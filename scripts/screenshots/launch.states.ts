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
    phone.system.hideSplashScreen = () => {
      throw new Error('Injected error');
    };
    relaunch();
  }),
);
