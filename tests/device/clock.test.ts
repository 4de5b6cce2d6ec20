import { deviceClock } from '../../src/device/clock';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-03-02T23:50') }));
afterEach(() => jest.useRealTimers());

it("reports the date and minute in the phone's time zone", () => {
  expect(deviceClock.getLocalNow()).toEqual({ date: '2027-03-02', minute: 23 * 60 + 50 });
});

it('keeps monotonic time still when the wall clock jumps', () => {
  const monotonicMs = deviceClock.getMonotonicMs();

  jest.setSystemTime(new Date('2027-03-03T02:50'));

  expect(deviceClock.getMonotonicMs()).toBe(monotonicMs);
});

it('runs a timeout after its delay', () => {
  const callback = jest.fn();
  deviceClock.startTimeout(callback, 1000);

  jest.advanceTimersByTime(1000);

  expect(callback).toHaveBeenCalledTimes(1);
});

it('does not run a cancelled timeout', () => {
  const callback = jest.fn();
  const cancelTimeout = deviceClock.startTimeout(callback, 1000);

  cancelTimeout();
  jest.advanceTimersByTime(1000);

  expect(callback).not.toHaveBeenCalled();
});
