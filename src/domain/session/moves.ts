import { millisecondsInSecond } from 'date-fns/constants';

export type MoveKey = 'chin_tuck' | 'chest_opener' | 'hip_flexor';

export interface Move {
  readonly key: MoveKey;
  readonly durationSec: number;
  readonly title: string;
  readonly instructions: string;
  /** Replaces `instructions` for the second half of a move that is done on each side. */
  readonly secondSideInstructions?: string;
}

const CHIN_TUCK: Move = {
  key: 'chin_tuck',
  durationSec: 20,
  title: 'Chin tuck',
  instructions: 'Glide your head straight back, eyes level. Hold, then let go.',
};

const CHEST_OPENER: Move = {
  key: 'chest_opener',
  durationSec: 30,
  title: 'Chest opener',
  instructions: 'Link your hands behind you. Roll your shoulders back and lift gently.',
};

const HIP_FLEXOR: Move = {
  key: 'hip_flexor',
  durationSec: 40,
  title: 'Hip flexor stretch',
  instructions: 'One hand on the desk, right foot back. Tuck your tailbone and ease forward.',
  secondSideInstructions:
    'One hand on the desk, left foot back. Tuck your tailbone and ease forward.',
};

const SEATED_HIP_STRETCH: Move = {
  ...HIP_FLEXOR,
  title: 'Seated hip stretch',
  instructions: 'Sit at the side of your chair. Slide the outer leg back and sit tall.',
  secondSideInstructions: 'Move to the other side of your chair. Slide that leg back and sit tall.',
};

const STANDING_MOVES = [CHIN_TUCK, CHEST_OPENER, HIP_FLEXOR];
const SEATED_MOVES = [CHIN_TUCK, CHEST_OPENER, SEATED_HIP_STRETCH];

/** Returns the total duration of the first `moveCount` moves. */
export function sumMoveDurationsSec(moveCount: number): number {
  return STANDING_MOVES.slice(0, moveCount).reduce((sum, move) => sum + move.durationSec, 0);
}

export const MOVE_COUNT = STANDING_MOVES.length;
export const SESSION_DURATION_SEC = sumMoveDurationsSec(MOVE_COUNT);

export function listMoves(isSeated: boolean): readonly Move[] {
  return isSeated ? SEATED_MOVES : STANDING_MOVES;
}

/** Returns where the move at `moveIndex` starts when no move is skipped. */
export function getMoveStartMs(moveIndex: number): number {
  return sumMoveDurationsSec(moveIndex) * millisecondsInSecond;
}

/** Returns the second of `move` at which the sides switch, or null if it has no sides. */
export function getSwitchSec(move: Move): number | null {
  return move.secondSideInstructions === undefined ? null : move.durationSec / 2;
}

export function getInstructions(move: Move, isSecondSide: boolean): string {
  return (isSecondSide ? move.secondSideInstructions : undefined) ?? move.instructions;
}
