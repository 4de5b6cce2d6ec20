import { parseExport } from '../../../src/domain/export/parseExport';
import { VERSION_1_EXPORT } from '../../support/exportFixture';

/** Parses the version 1 export with the value at `path` replaced; undefined removes it. */
function parseWithValue(path: string, value: unknown) {
  const file = JSON.parse(VERSION_1_EXPORT);
  const keys = path.split('.');
  const parent = keys.slice(0, -1).reduce((object, key) => object[key], file);
  parent[keys[keys.length - 1]] = value;
  return parseExport(JSON.stringify(file));
}

function expectDetail(parsed: unknown, detail: string) {
  expect(parsed).toEqual({
    problem: { cause: 'invalid_content', detail: expect.stringContaining(detail) },
  });
}

it.each([
  ['a byte order mark', `\uFEFF${VERSION_1_EXPORT}`],
  ['CRLF line endings', VERSION_1_EXPORT.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(JSON.parse(VERSION_1_EXPORT), null, '\t')],
  ['an unknown field', VERSION_1_EXPORT.replace('{', '{"note": "old phone",')],
])('reads the same history with %s', (_name, text) => {
  expect(parseExport(text)).toHaveProperty('history');
  expect(parseExport(text)).toEqual(parseExport(VERSION_1_EXPORT));
});

it('reports a file that is truncated at any length as damaged', () => {
  const text = VERSION_1_EXPORT.trim();
  for (let length = 0; length < text.length; length++) {
    expect(parseExport(text.slice(0, length))).toEqual({ problem: { cause: 'damaged' } });
  }
});

it.each(['date,count\n2027-03-01,4', '[]', 'null', '{"format":"other-app","version":1}'])(
  'reports %j as not an export',
  (text) => {
    expect(parseExport(text)).toEqual({ problem: { cause: 'not_an_export' } });
  },
);

it('reports a newer version before it reads any record', () => {
  expect(parseExport('{"format":"desk-posture-habit","version":2}')).toEqual({
    problem: { cause: 'newer_version' },
  });
});

it.each([
  ['version', 0, 'In this file, "version" must be the number 1'],
  ['sessions', undefined, 'In this file, "sessions" is missing'],
  ['checks', {}, 'In this file, "checks" must be a list'],
  ['sessions.1', null, 'Reset 2 in this file must be a group of fields'],
  ['sessions.1.id', '', 'Reset 2 in this file: "id" must be 1 to 64'],
  ['sessions.1.localDate', '2027-02-29', '"localDate" must be a real date'],
  ['sessions.1.localDate', '0001-01-01', '"localDate" must be a real date'],
  ['sessions.1.startMinute', 1440, '"startMinute" must be a whole number from 0 to 1439'],
  ['sessions.1.slotMinute', 590.5, '"slotMinute" must be a whole number'],
  ['sessions.1.startedAt', '2027-02-30T10:00:00Z', '"startedAt" must be a real time'],
  ['sessions.1.startedAt', '2027-03-02T10:00:00', '"startedAt" must be a real time'],
  ['sessions.1.endedAt', null, '"endedAt" must be a real time'],
  ['sessions.1.status', 'in_progress', '"status" must be completed, partial or abandoned'],
  ['sessions.1.status', 'completed', 'has a "status" that does not match'],
  ['sessions.1.secondsActive', '35', '"secondsActive" must be a whole number from 0 to 90'],
  ['sessions.1.secondsActive', 19, 'Reset 2 in this file has too few "secondsActive"'],
  ['sessions.0.secondsActive', 89, 'Reset 1 in this file has too few "secondsActive"'],
  ['checks.0.localDate', '2027-03-02', '"localDate" must be a Monday or a Friday'],
  ['checks.0.ear.x', undefined, 'Posture check 1 in this file: "ear.x" is missing'],
  ['checks.0.ear.y', 700, 'must have "ear" above "shoulder"'],
  ['checks.0.hip.confidence', 1.1, '"hip.confidence" must be a number from 0 to 1'],
  ['checks.0.imageWidthPx', 0, '"imageWidthPx" must be a whole number from 1'],
  ['daysOff.1', '2027-13-01', 'Day off 2 in this file must be a real date'],
  ['scheduleVersions.0.workdays', [], 'Schedule 1 in this file: "workdays" must list'],
  ['scheduleVersions.0.workdays', [2, 1], '"workdays" must list weekdays from 1 to 7 in order'],
  ['scheduleVersions.0.workdays', [1, 1], '"workdays" must list weekdays from 1 to 7 in order'],
  ['scheduleVersions.0.workdays', [1, 8], '"workdays.1" must be a weekday from 1 to 7'],
  ['scheduleVersions.0.intervalMinutes', 0, '"intervalMinutes" must be at least 1'],
  ['scheduleVersions.0.intervalMinutes', 21, 'must fit 1 to 24 resets'],
  ['scheduleVersions.0.endMinute', 500, 'must fit 1 to 24 resets'],
])('names the record and the rule when %s is %j', (path, value, detail) => {
  expectDetail(parseWithValue(path, value), detail);
});

it('rejects a number that overflows to infinity', () => {
  const text = VERSION_1_EXPORT.replace('"x": 575', '"x": 1e999');

  expectDetail(parseExport(text), '"ear.x" must be a number');
});

it('rejects two sessions with one id', () => {
  const { id } = JSON.parse(VERSION_1_EXPORT).sessions[0];

  expectDetail(parseWithValue('sessions.2.id', id), 'Reset 3 in this file has the same "id"');
});

it('rejects two checks on one date', () => {
  const [check] = JSON.parse(VERSION_1_EXPORT).checks;

  expectDetail(
    parseWithValue('checks.1', { ...check, id: 'other' }),
    'Posture check 2 in this file has the same "localDate"',
  );
});

it('normalizes an instant to UTC with milliseconds', () => {
  expect(parseWithValue('sessions.0.startedAt', '2027-03-01T09:51:04-08:00')).toHaveProperty(
    'history.sessions.0.startedAt',
    '2027-03-01T17:51:04.000Z',
  );
});

it('ignores a photo name', () => {
  expect(parseWithValue('checks.0.photoFileName', 'other-check.jpg')).toHaveProperty(
    'history.checks.0.photoFileName',
    null,
  );
});

it('derives the grade from the points', () => {
  expect(parseWithValue('checks.0.score', 100)).toHaveProperty('history.checks.0.score', 88);
});
