import { listUpcomingDayOffPeriods } from '../../../src/domain/schedule/daysOff';
import { buildVersion } from '../../support/schedules';

const VERSIONS = [buildVersion('2027-03-01T08:00')];

function listPeriods(daysOff: string[], today: string) {
  return listUpcomingDayOffPeriods({ versions: VERSIONS, daysOff: new Set(daysOff) }, today);
}

it('starts with today', () => {
  expect(listPeriods(['2027-03-01', '2027-03-02'], '2027-03-02')).toEqual([
    { firstDate: '2027-03-02', lastDate: '2027-03-02', dayCount: 1 },
  ]);
});

it('joins Friday and Monday across a weekend', () => {
  expect(listPeriods(['2027-03-05', '2027-03-08'], '2027-03-02')).toEqual([
    { firstDate: '2027-03-05', lastDate: '2027-03-08', dayCount: 2 },
  ]);
});

it('starts a new period after a workday', () => {
  expect(listPeriods(['2027-03-03', '2027-03-05'], '2027-03-02')).toHaveLength(2);
});

it('lists the earliest period first', () => {
  expect(listPeriods(['2027-04-01', '2027-03-03'], '2027-03-02')[0].firstDate).toBe('2027-03-03');
});
