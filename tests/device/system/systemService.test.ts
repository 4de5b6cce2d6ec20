import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { AccessibilityInfo, AppState, Dimensions } from 'react-native';

import { createSystemService } from '../../../src/device/system/systemService';
import { flushPromises } from '../../support/flushPromises';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(async () => true),
  hide: jest.fn(),
}));

let calendar;
let system;

beforeEach(() => {
  jest.clearAllMocks();
  calendar = { timeZone: 'Asia/Tokyo', uses24hourClock: true };
  getCalendars.mockImplementation(() => [calendar]);
  system = createSystemService();
});

function emitAppStates(...states) {
  states.forEach((state) => AppState.addEventListener.mock.lastCall[1](state));
}

describe('visibility', () => {
  it.each([
    [
      ['inactive', 'background', 'inactive', 'active'],
      ['background', 'foreground'],
    ],
    [['inactive', 'active'], []],
  ])('reports the app states %j as %j', (states, expected) => {
    const visibilities = [];
    system.subscribeToVisibility((visibility) => visibilities.push(visibility));

    emitAppStates(...states);

    expect(visibilities).toEqual(expected);
  });
});

describe('preferences', () => {
  let reportedPreferences;
  let unsubscribe;

  async function subscribeToPreferences() {
    unsubscribe = system.subscribeToPreferences(() => {
      reportedPreferences = system.getPreferences();
    });
    await flushPromises();
  }

  afterEach(() => unsubscribe());

  it('returns the same object while nothing changes', async () => {
    await subscribeToPreferences();
    const preferences = system.getPreferences();

    emitAppStates('background', 'active');

    expect(system.getPreferences()).toBe(preferences);
  });

  it('reports a 12-hour clock that was chosen in the background', async () => {
    await subscribeToPreferences();

    emitAppStates('background');
    calendar.uses24hourClock = false;
    emitAppStates('active');

    expect(reportedPreferences.uses24HourClock).toBe(false);
  });

  it('reports a new text size', async () => {
    await subscribeToPreferences();

    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.8 } });

    expect(reportedPreferences.fontScale).toBe(1.8);
  });

  it('reports Reduce Motion that is on at launch', async () => {
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);

    await subscribeToPreferences();

    expect(reportedPreferences.isReduceMotionEnabled).toBe(true);
  });

  it('reports Reduce Motion that is turned on later', async () => {
    await subscribeToPreferences();

    AccessibilityInfo.addEventListener.mock.lastCall[1](true);

    expect(reportedPreferences.isReduceMotionEnabled).toBe(true);
  });
});

it.each([
  ['Asia/Tokyo', false],
  ['Europe/Paris', true],
])('compares the zone %s with Asia/Tokyo at launch: changed is %s', (timeZone, expected) => {
  calendar.timeZone = timeZone;

  expect(system.hasTimeZoneChanged()).toBe(expected);
});

it('releases only its own hold on the screen', () => {
  const releaseFirstHold = system.keepScreenAwake();
  system.keepScreenAwake();

  releaseFirstHold();

  const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
  expect(firstTag).not.toBe(secondTag);
  expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
});

it('holds the splash screen from its creation', () => {
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

it('hides the splash screen on request', () => {
  system.hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalled();
});
