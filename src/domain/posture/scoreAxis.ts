import { type Letter, LETTER_BANDS, MAX_SCORE } from './grade';

interface ScoreInterval {
  readonly minScore: number;
  readonly maxScore: number;
}

export interface ScoreAxis extends ScoreInterval {
  /** The part of each letter's band that lies on the axis, highest first. */
  readonly bands: readonly (ScoreInterval & { readonly letter: Letter })[];
  /** The multiples of 10 between the ends of the axis, highest first. */
  readonly gridScores: readonly number[];
}

const STEP = 10;
/** Keeps a point off the edge of the chart, except at 0 and 100. */
const PADDING = 2;
/** Keeps the difference between two photos of one posture from looking like a steep change. */
const MIN_SPAN = 50;

/** Fits the axis to `scores`. Spare room goes above them first, where the next letter is. */
export function computeScoreAxis(scores: readonly number[]): ScoreAxis {
  const lowest = Math.max(0, Math.floor((Math.min(...scores) - PADDING) / STEP) * STEP);
  const highest = Math.ceil((Math.max(...scores) + PADDING) / STEP) * STEP;
  const maxScore = Math.min(MAX_SCORE, Math.max(highest, lowest + MIN_SPAN));
  const minScore = Math.min(lowest, maxScore - MIN_SPAN);
  const bands = LETTER_BANDS.map((band, index) => ({
    letter: band.letter,
    minScore: Math.max(band.minScore, minScore),
    maxScore: Math.min(LETTER_BANDS[index - 1]?.minScore ?? MAX_SCORE, maxScore),
  }));
  const gridLineCount = (maxScore - minScore) / STEP - 1;
  return {
    minScore,
    maxScore,
    bands: bands.filter((band) => band.minScore < band.maxScore),
    gridScores: Array.from({ length: gridLineCount }, (_, index) => maxScore - (index + 1) * STEP),
  };
}

/** Returns the distance of `score` from the top of an axis that is drawn `height` tall. */
export function getScoreOffset(axis: ScoreInterval, score: number, height: number): number {
  return (height * (axis.maxScore - score)) / (axis.maxScore - axis.minScore);
}
