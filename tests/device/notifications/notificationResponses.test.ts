import { secondsInWeek } from 'date-fns/constants';
import * as Notifications from 'expo-notifications';

import { createNotificationService } from '../../../src/device/notifications/notificationService';
import { setPlatform } from '../../support/device/setPlatform';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications');

const DELIVERY_MS = new Date('2027-03-02T17:20').getTime();

let lastResponse;

beforeEach(() => {
  jest.resetAllMocks();
  lastResponse = null;
  Notifications.getLastNotificationResponse.mockImplementation(() => lastResponse);
  Notifications.clearLastNotificationResponse.mockImplementation(() => (lastResponse = null));
  Notifications.dismissNotificationAsync.mockResolvedValue();
});

function createResponse({
  actionIdentifier = Notifications.DEFAULT_ACTION_IDENTIFIER,
  date = DELIVERY_MS / 1000,
  data = { slotMinute: 1040 },
} = {}) {
  const request = { identifier: 'weekly-2-1040', content: { data } };
  return { actionIdentifier, notification: { date, request } };
}

function emitResponse(response) {
  lastResponse = response;
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);
}

/** Launches a new service and returns the array that collects what it reports. */
function collectResponses() {
  const responses = [];
  createNotificationService().subscribeToResponses((response) => responses.push(response));
  return responses;
}

it.each([
  ['ios', DELIVERY_MS / 1000],
  ['android', DELIVERY_MS],
])('reports a tap on %s with its slot and local delivery date', (platform, date) => {
  setPlatform(platform);
  const responses = collectResponses();

  emitResponse(createResponse({ date }));

  expect(responses).toEqual([{ action: 'start', slotMinute: 1040, deliveredDate: '2027-03-02' }]);
});

it.each(['start', 'snooze'])('reports the %s button', (actionIdentifier) => {
  const responses = collectResponses();

  emitResponse(createResponse({ actionIdentifier }));

  expect(responses).toMatchObject([{ action: actionIdentifier }]);
});

it.each([{}, null, { slotMinute: '590' }])('reports no slot for the data %j', (data) => {
  const responses = collectResponses();

  emitResponse(createResponse({ data }));

  expect(responses).toMatchObject([{ slotMinute: null }]);
});

it('reports the response that launched the app', () => {
  lastResponse = createResponse();

  expect(collectResponses()).toHaveLength(1);
});

it('reports the launch response once when it also arrives as an event', () => {
  lastResponse = createResponse();
  const responses = collectResponses();

  emitResponse(createResponse());

  expect(responses).toHaveLength(1);
});

it('does not report a handled response again after a reload', () => {
  collectResponses();
  emitResponse(createResponse());

  expect(collectResponses()).toEqual([]);
});

it("reports next week's delivery of the same repeating request", () => {
  const responses = collectResponses();

  emitResponse(createResponse({ date: DELIVERY_MS / 1000 }));
  emitResponse(createResponse({ date: DELIVERY_MS / 1000 + secondsInWeek }));

  expect(responses).toHaveLength(2);
});

it('dismisses the notification whose button was pressed', () => {
  collectResponses();

  emitResponse(createResponse({ actionIdentifier: 'snooze' }));

  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('weekly-2-1040');
});
