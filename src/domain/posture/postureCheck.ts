import type { LocalDate } from '../calendar';
import type { Grade } from './grade';
import type { Landmarks } from './landmarks';

export interface PostureCheck extends Landmarks, Grade {
  readonly id: string;
  /** ISO instant. */
  readonly capturedAt: string;
  /** A Monday or Friday; unique. */
  readonly localDate: LocalDate;
  /** A name, not a URI, because the iOS container path changes on update. */
  readonly photoFileName: string | null;
  readonly imageWidthPx: number;
  readonly imageHeightPx: number;
  readonly cameraRollDeg: number;
  readonly isManuallyAdjusted: boolean;
}

export type DatedScore = Pick<PostureCheck, 'localDate' | 'score'>;
