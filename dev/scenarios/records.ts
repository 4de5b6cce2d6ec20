import { nanoid } from 'nanoid/non-secure';

import type { LocalDate } from '../../src/domain/calendar';
import { formatTime } from '../../src/domain/formatting';
import { computeGrade } from '../../src/domain/posture/grade';
import type { PostureCheck } from '../../src/domain/posture/postureCheck';
import { finalizeCheckpoint, type Session } from '../../src/domain/session/session';
import {
  getSampleName,
  SAMPLE_SIZE,
  SLOUCHED_LANDMARKS,
  UPRIGHT_LANDMARKS,
} from '../samples/samples';

const ACTIVE_SECONDS_BY_MOVE_COUNT = [8, 20, 50, 90];

/** Builds a finished session: by default a completed one from the 09:50 reminder. */
export function buildSession(localDate: LocalDate, overrides: Partial<Session> = {}): Session {
  const { startMinute = 9 * 60 + 50, movesCompleted = 3 } = overrides;
  return finalizeCheckpoint({
    id: nanoid(),
    localDate,
    startMinute,
    slotMinute: startMinute,
    startedAt: `${localDate}T${formatTime(startMinute, true)}:00.000Z`,
    endedAt: null,
    status: 'in_progress',
    movesCompleted,
    secondsActive: ACTIVE_SECONDS_BY_MOVE_COUNT[movesCompleted] ?? 0,
    ...overrides,
  });
}

/** Builds a check without a photo, with the sample's ear moved forward to give `score` (98 at most). */
export function buildCheck(
  localDate: LocalDate,
  score = 88,
  overrides: Partial<PostureCheck> = {},
): PostureCheck {
  const drawn = getSampleName(score) === 'upright' ? UPRIGHT_LANDMARKS : SLOUCHED_LANDMARKS;
  const { ear, shoulder, hip } = drawn;
  const headAngleDeg = (100 - score) / 2 - computeGrade(drawn, 0).trunkAngleDeg;
  const earX = shoulder.x + (shoulder.y - ear.y) * Math.tan((headAngleDeg * Math.PI) / 180);
  const landmarks = { ear: { ...ear, x: earX }, shoulder, hip };
  return {
    id: nanoid(),
    capturedAt: `${localDate}T10:00:00.000Z`,
    localDate,
    photoFileName: null,
    imageWidthPx: SAMPLE_SIZE.widthPx,
    imageHeightPx: SAMPLE_SIZE.heightPx,
    cameraRollDeg: 0,
    isManuallyAdjusted: false,
    ...landmarks,
    ...computeGrade(landmarks, 0),
    ...overrides,
  };
}
