import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { formatCount } from '../../domain/formatting';
import { getInstructions, getSwitchSec, listMoves, MOVE_COUNT } from '../../domain/session/moves';
import type { PlayerState } from '../../stores/session/sessionRun';
import { SPACING } from '../../theme/metrics';
import { MoveDial } from './MoveDial';
import { usePlayerLayout } from './usePlayerLayout';

interface MoveGuideProps {
  readonly player: PlayerState;
  readonly positionMs: SharedValue<number>;
}

function describeNextStep({ move, moveIndex, moveElapsedSec, isSeated }: PlayerState): string {
  const switchSec = getSwitchSec(move);
  if (switchSec !== null && moveElapsedSec < switchSec) {
    return `Switch sides in ${switchSec - moveElapsedSec} s`;
  }
  const nextMove = listMoves(isSeated)[moveIndex + 1];
  return nextMove ? `Next: ${nextMove.title}` : 'Nearly done';
}

/** The current move: the figure in its ring, the countdown, and text that scrolls below them. */
export function MoveGuide({ player, positionMs }: MoveGuideProps): ReactElement {
  const { dialSize, isCompact } = usePlayerLayout();
  const { move } = player;
  const remainingSec = move.durationSec - player.moveElapsedSec;
  const countdown = (
    <AppText
      role="timer"
      aria-label={`${formatCount(remainingSec, 'second')} left`}
      variant="numeral"
      color={player.isPaused ? 'secondaryText' : 'text'}
      isCentered
      style={isCompact && styles.compactCountdown}
    >
      {remainingSec}
    </AppText>
  );
  return (
    <>
      <View style={styles.dialRow}>
        <MoveDial player={player} positionMs={positionMs} size={dialSize} />
        {isCompact && countdown}
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scrollView}
        contentContainerStyle={styles.texts}
      >
        <View>
          <AppText variant="caption" color="secondaryText" maxScale={1.5} isCentered>
            {`Move ${player.moveIndex + 1} of ${MOVE_COUNT}`}
          </AppText>
          <AppText role="heading" variant="title" isCentered>
            {move.title}
          </AppText>
          <AppText variant="lead" isCentered style={styles.instructions}>
            {getInstructions(move, player.isSecondSide)}
          </AppText>
        </View>
        {!isCompact && countdown}
        <AppText variant="caption" color="secondaryText" isCentered>
          {describeNextStep(player)}
        </AppText>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  dialRow: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.margin,
    paddingBottom: SPACING.medium,
  },
  compactCountdown: { flex: 1 },
  scrollView: { flexGrow: 0 },
  texts: { paddingHorizontal: SPACING.margin, paddingBottom: SPACING.tiny, gap: SPACING.gap },
  instructions: { marginTop: SPACING.tiny },
});
