/** Two photos of the same posture can differ by this much. */
const SAME_SCORE_TOLERANCE = 5;

export type ScoreDirection = 'up' | 'down' | 'same';

export function getScoreDirection(previousScore: number, score: number): ScoreDirection {
  if (Math.abs(score - previousScore) <= SAME_SCORE_TOLERANCE) return 'same';
  return score > previousScore ? 'up' : 'down';
}

/** Returns "About the same", "Up 8 points" or "Down 8 points". */
export function describeScoreChange(previousScore: number, score: number): string {
  const direction = getScoreDirection(previousScore, score);
  if (direction === 'same') return 'About the same';
  return `${direction === 'up' ? 'Up' : 'Down'} ${Math.abs(score - previousScore)} points`;
}
