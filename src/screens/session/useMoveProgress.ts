import {
  clamp,
  type DerivedValue,
  type SharedValue,
  useDerivedValue,
} from 'react-native-reanimated';

import { getMoveStartMs } from '../../domain/session/moves';

/** How far `positionMs` is through the move at `moveIndex`, from 0 to 1. */
export function useMoveProgress(
  positionMs: SharedValue<number>,
  moveIndex: number,
): DerivedValue<number> {
  const startMs = getMoveStartMs(moveIndex);
  const durationMs = getMoveStartMs(moveIndex + 1) - startMs;
  return useDerivedValue(() => clamp((positionMs.get() - startMs) / durationMs, 0, 1));
}
