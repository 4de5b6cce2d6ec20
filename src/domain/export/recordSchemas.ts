import * as v from 'valibot';

import { WEEKDAYS } from '../calendar';
import { isCheckDate } from '../posture/checkDays';
import { computeGrade } from '../posture/grade';
import { findScheduleProblem } from '../schedule/schedule';
import { MOVE_COUNT, SESSION_DURATION_SEC, sumMoveDurationsSec } from '../session/moves';
import { getFinalStatus } from '../session/session';
import {
  createIntegerSchema,
  createNumberSchema,
  DATE_SCHEMA,
  getObjectMessage,
  ID_SCHEMA,
  INSTANT_SCHEMA,
  MINUTE_SCHEMA,
} from './fieldSchemas';

const MAX_IMAGE_SIDE_PX = 100_000;
const WORKDAYS_MESSAGE = 'must list weekdays from 1 to 7 in order, each once';

export const SESSION_SCHEMA = v.pipe(
  v.object(
    {
      id: ID_SCHEMA,
      localDate: DATE_SCHEMA,
      startMinute: MINUTE_SCHEMA,
      slotMinute: v.nullable(MINUTE_SCHEMA),
      startedAt: INSTANT_SCHEMA,
      endedAt: INSTANT_SCHEMA,
      status: v.picklist(
        ['completed', 'partial', 'abandoned'],
        'must be completed, partial or abandoned',
      ),
      movesCompleted: createIntegerSchema(0, MOVE_COUNT),
      secondsActive: createIntegerSchema(0, SESSION_DURATION_SEC),
    },
    getObjectMessage,
  ),
  v.check(
    ({ status, movesCompleted }) => status === getFinalStatus(movesCompleted),
    'has a "status" that does not match its "movesCompleted"',
  ),
  v.check(
    // The moves are in ascending order of duration, so the first ones are the shortest.
    ({ secondsActive, movesCompleted }) => secondsActive >= sumMoveDurationsSec(movesCompleted),
    'has too few "secondsActive" for its "movesCompleted"',
  ),
);

// A point can lie slightly outside the image.
const COORDINATE_SCHEMA = createNumberSchema(-MAX_IMAGE_SIDE_PX, MAX_IMAGE_SIDE_PX);

const LANDMARK_SCHEMA = v.object(
  { x: COORDINATE_SCHEMA, y: COORDINATE_SCHEMA, confidence: createNumberSchema(0, 1) },
  getObjectMessage,
);

/** The grade is derived from the points. A photo name is never read: it could name another file. */
export const CHECK_SCHEMA = v.pipe(
  v.object(
    {
      id: ID_SCHEMA,
      capturedAt: INSTANT_SCHEMA,
      localDate: v.pipe(DATE_SCHEMA, v.check(isCheckDate, 'must be a Monday or a Friday')),
      imageWidthPx: createIntegerSchema(1, MAX_IMAGE_SIDE_PX),
      imageHeightPx: createIntegerSchema(1, MAX_IMAGE_SIDE_PX),
      cameraRollDeg: createNumberSchema(-180, 180),
      isManuallyAdjusted: v.boolean('must be true or false'),
      ear: LANDMARK_SCHEMA,
      shoulder: LANDMARK_SCHEMA,
      hip: LANDMARK_SCHEMA,
    },
    getObjectMessage,
  ),
  v.check(
    ({ ear, shoulder, hip }) => ear.y < shoulder.y && shoulder.y < hip.y,
    'must have "ear" above "shoulder" and "shoulder" above "hip"',
  ),
  v.transform((check) => ({
    ...check,
    ...computeGrade(check, check.cameraRollDeg),
    photoFileName: null,
  })),
);

export const SCHEDULE_VERSION_SCHEMA = v.pipe(
  v.object(
    {
      effectiveFrom: v.object({ date: DATE_SCHEMA, minute: MINUTE_SCHEMA }, getObjectMessage),
      workdays: v.pipe(
        v.array(v.picklist(WEEKDAYS, 'must be a weekday from 1 to 7'), WORKDAYS_MESSAGE),
        v.nonEmpty(WORKDAYS_MESSAGE),
        v.check(
          (days) => days.every((day, index) => day > (days[index - 1] ?? 0)),
          WORKDAYS_MESSAGE,
        ),
      ),
      startMinute: MINUTE_SCHEMA,
      endMinute: MINUTE_SCHEMA,
      intervalMinutes: v.pipe(MINUTE_SCHEMA, v.minValue(1, 'must be at least 1')),
    },
    getObjectMessage,
  ),
  v.check(
    (version) => findScheduleProblem(version) === null,
    'must fit 1 to 24 resets between "startMinute" and "endMinute"',
  ),
);
