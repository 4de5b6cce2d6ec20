import * as v from 'valibot';

import { EXPORT_FORMAT, EXPORT_VERSION, type PortableHistory } from './exportFile';
import { DATE_SCHEMA, getObjectMessage, requireUnique } from './fieldSchemas';
import type { ImportProblem } from './importProblem';
import { CHECK_SCHEMA, SCHEDULE_VERSION_SCHEMA, SESSION_SCHEMA } from './recordSchemas';

export type ParsedExport =
  { readonly history: PortableHistory } | { readonly problem: ImportProblem };

const LIST_MESSAGE = 'must be a list';

const FORMAT_SCHEMA = v.object({ format: v.literal(EXPORT_FORMAT) });

const NEWER_VERSION_SCHEMA = v.object({ version: v.pipe(v.number(), v.gtValue(EXPORT_VERSION)) });

const EXPORT_SCHEMA = v.object(
  {
    version: v.literal(EXPORT_VERSION, `must be the number ${EXPORT_VERSION}`),
    scheduleVersions: v.array(SCHEDULE_VERSION_SCHEMA, LIST_MESSAGE),
    daysOff: v.array(DATE_SCHEMA, LIST_MESSAGE),
    sessions: v.pipe(v.array(SESSION_SCHEMA, LIST_MESSAGE), requireUnique('id')),
    checks: v.pipe(
      v.array(CHECK_SCHEMA, LIST_MESSAGE),
      requireUnique('id'),
      requireUnique('localDate'),
    ),
  },
  getObjectMessage,
);

const RECORD_NAMES: Record<string, string | undefined> = {
  scheduleVersions: 'Schedule',
  daysOff: 'Day off',
  sessions: 'Reset',
  checks: 'Posture check',
};

/** Returns, for example: Posture check 2 in this file: "ear.x" is missing. */
function describeIssue({ path, message }: v.GenericIssue): string {
  const [listName, index, ...fieldPath] = path?.map(({ key }) => key) ?? [];
  const recordName = RECORD_NAMES[String(listName)];
  if (!recordName || typeof index !== 'number') {
    return `In this file, "${String(listName)}" ${message}`;
  }
  const record = `${recordName} ${index + 1} in this file`;
  return fieldPath.length === 0
    ? `${record} ${message}`
    : `${record}: "${fieldPath.join('.')}" ${message}`;
}

export function parseExport(text: string): ParsedExport {
  // `trim` also removes a byte order mark.
  const json = text.trim();
  let content: unknown;
  try {
    content = JSON.parse(json);
  } catch {
    const couldBeExport = json === '' || json.startsWith('{') || json.includes(EXPORT_FORMAT);
    return { problem: { cause: couldBeExport ? 'damaged' : 'not_an_export' } };
  }
  if (!v.is(FORMAT_SCHEMA, content)) return { problem: { cause: 'not_an_export' } };
  if (v.is(NEWER_VERSION_SCHEMA, content)) return { problem: { cause: 'newer_version' } };
  const result = v.safeParse(EXPORT_SCHEMA, content, { abortEarly: true });
  return result.success
    ? { history: result.output }
    : { problem: { cause: 'invalid_content', detail: describeIssue(result.issues[0]) } };
}
