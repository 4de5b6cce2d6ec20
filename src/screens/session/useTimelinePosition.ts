import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { getMoveStartMs } from '../../domain/session/moves';
import type { PlayerState } from '../../stores/session/sessionRun';
import { useStores } from '../appContext';

/** Longer than a tick, so that a late tick does not stall the animation. */
const LOOKAHEAD_MS = 2000;

/**
 * The position on the session's 90 s timeline, advanced on the UI thread and corrected from the
 * session timer at each tick. A skipped move counts as passed.
 */
export function useTimelinePosition(player: PlayerState): SharedValue<number> {
  const { session } = useStores();
  const { isPaused, moveIndex, moveElapsedSec } = player;
  const moveStartMs = getMoveStartMs(moveIndex);
  const positionMs = useSharedValue(moveStartMs + moveElapsedSec * millisecondsInSecond);

  useEffect(() => {
    const currentMs = moveStartMs + session.getMoveElapsedMs();
    positionMs.set(currentMs);
    if (isPaused) return;
    positionMs.set(
      withTiming(currentMs + LOOKAHEAD_MS, {
        duration: LOOKAHEAD_MS,
        easing: Easing.linear,
        // The value is a clock: with the default, Reduce Motion would jump it to the target.
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [session, positionMs, isPaused, moveStartMs, moveElapsedSec]);

  return positionMs;
}
