import {
  listEffectiveVersions,
  listScheduledSlots,
  listWorkSlots,
} from '../../../src/domain/schedule/scheduleHistory';
import { buildVersion } from '../../support/schedules';
import { formatMinute } from '../../support/times';

it('schedules nothing before the first version', () => {
  expect(listWorkSlots([buildVersion('2027-03-03T14:30')], '2027-03-02')).toEqual([]);
});

it('schedules only the slots strictly after onboarding', () => {
  const slots = listWorkSlots([buildVersion('2027-03-03T15:40')], '2027-03-03');

  expect(slots.map(formatMinute)).toEqual(['16:30', '17:20']);
});

it('keeps the elapsed slots of the old version on the day of a change', () => {
  const versions = [
    buildVersion('2027-03-01T08:00'),
    buildVersion('2027-03-02T11:30', { intervalMinutes: 60, endMinute: 13 * 60 }),
  ];

  expect(listWorkSlots(versions, '2027-03-02').map(formatMinute).join(' ')).toBe(
    '09:50 10:40 11:30 12:00 13:00',
  );
});

it('schedules no slot on a day off', () => {
  const history = {
    versions: [buildVersion('2027-03-01T08:00')],
    daysOff: new Set(['2027-03-02']),
  };

  expect(listScheduledSlots(history, '2027-03-02')).toEqual([]);
});

it('keeps only the later of two versions from the same minute', () => {
  const later = buildVersion('2027-03-01T08:00', { workdays: [1] });

  expect(listEffectiveVersions([buildVersion('2027-03-01T08:00'), later])).toEqual([later]);
});

it('lets a version inserted after the clock moved back supersede a later-dated one', () => {
  const first = buildVersion('2027-03-01T08:00');
  const last = buildVersion('2027-03-05T08:00', { workdays: [1] });

  expect(listEffectiveVersions([first, buildVersion('2030-01-01T08:00'), last])).toEqual([
    first,
    last,
  ]);
});
