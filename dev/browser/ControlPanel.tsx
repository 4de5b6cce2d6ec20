import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import type { ReactElement } from 'react';

import { formatDate, formatTime } from '../../src/domain/formatting';
import type { FakePermission } from '../fakes/fakePermission';
import { computeTriggerDelayMs } from '../fakes/triggerDelay';
import { CameraControls } from './CameraControls';
import type { PreviewControls } from './previewControls';

const FONT_SCALES = [1, 1.3, 2];

export function ControlPanel({ controls }: { readonly controls: PreviewControls }): ReactElement {
  // The fakes are mutable, so the compiler must not cache what is read from them.
  'use no memo';
  const { phone, relaunch } = controls;
  const { clock, notifications, system, faults } = phone;
  const now = clock.getLocalNow();
  const newestReminder = notifications.listDelivered().at(-1);
  const pendingDelaysMs = notifications
    .listPending()
    .map(({ trigger }) => computeTriggerDelayMs(trigger, clock));
  const { fontScale, uses24HourClock } = system.getPreferences();

  function renderPermissionButton(name: string, permission: FakePermission): ReactElement {
    const status = permission.isDenied() ? 'granted' : 'denied';
    return (
      <button onClick={() => system.runInBackground(() => permission.setPermission(status))}>
        {permission.isDenied() ? 'Allow' : 'Deny'} {name}
      </button>
    );
  }

  return (
    <>
      <fieldset>
        <legend>
          Clock: {formatDate(now.date, 'short')}, {formatTime(now.minute, true)}
        </legend>
        <input
          type="datetime-local"
          aria-label="Set the clock"
          onChange={({ target: { value } }) => {
            if (value) system.runInBackground(() => clock.setTime(value));
          }}
        />
        <button onClick={() => clock.advance(10 * millisecondsInSecond)}>+10 s</button>
        <button onClick={() => clock.advance(10 * millisecondsInMinute)}>+10 min</button>
      </fieldset>
      <fieldset>
        <legend>Reminders: {pendingDelaysMs.length} pending</legend>
        <button
          disabled={pendingDelaysMs.length === 0}
          onClick={() => clock.advance(Math.min(...pendingDelaysMs))}
        >
          Advance to the next reminder
        </button>
        {newestReminder && (
          <>
            <p>
              {formatTime(newestReminder.deliveredAt.minute, true)} {newestReminder.title}.{' '}
              {newestReminder.body}
            </p>
            <button onClick={() => notifications.respond('start')}>Tap reminder</button>
            <button onClick={() => notifications.respond('snooze')}>Snooze 10 min</button>
          </>
        )}
      </fieldset>
      <CameraControls phone={phone} />
      <fieldset>
        <legend>Phone</legend>
        {renderPermissionButton('notifications', notifications)}
        {renderPermissionButton('camera', phone.camera)}
        <button disabled={faults.isArmed()} onClick={() => faults.failNextWrite()}>
          Fail the next write
        </button>
        <button onClick={() => relaunch()}>Relaunch</button>
        <button onClick={() => system.setPreferences({ uses24HourClock: !uses24HourClock })}>
          Use {uses24HourClock ? 12 : 24}-hour time
        </button>
        <select
          aria-label="Text size"
          value={fontScale}
          onChange={({ target }) => system.setPreferences({ fontScale: Number(target.value) })}
        >
          {FONT_SCALES.map((scale) => (
            <option key={scale} value={scale}>
              Text {scale * 100}%
            </option>
          ))}
        </select>
      </fieldset>
    </>
  );
}
