import { formatRelativeDate } from '../formatting';
import { type Grade, MAX_SCORE } from './grade';
import type { DatedScore } from './postureCheck';
import { describeScoreChange, getScoreDirection } from './scoreChange';

/** Returns "About the same as Monday" or "Up 8 points since Fri 8 Jan". */
export function describeChangeSince(previous: DatedScore | null, current: DatedScore): string {
  if (previous === null) return 'Your starting point';
  const preposition = getScoreDirection(previous.score, current.score) === 'same' ? 'as' : 'since';
  const day = formatRelativeDate(previous.localDate, current.localDate);
  return `${describeScoreChange(previous.score, current.score)} ${preposition} ${day}`;
}

/** Names the angle that costs more points, with one tip. A tie names the head. */
export function getPostureTip({ headAngleDeg, trunkAngleDeg, score }: Grade): string {
  if (score === MAX_SCORE) return 'Ear, shoulder and hip line up. Remember how this feels.';
  return headAngleDeg >= trunkAngleDeg
    ? 'Focus on your head angle. Try gliding your chin back, eyes level.'
    : 'Focus on your trunk angle. Try standing tall, ribs over hips.';
}

export function formatAngle(angleDeg: number): string {
  return `${angleDeg.toFixed(1)}°`;
}
