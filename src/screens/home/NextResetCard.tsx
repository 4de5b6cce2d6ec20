import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FigurePortrait } from '../../components/figure/FigurePortrait';
import { formatDuration, formatRelativeDate } from '../../domain/formatting';
import { clamp } from '../../domain/math';
import { MOVE_COUNT, SESSION_DURATION_SEC } from '../../domain/session/moves';
import { SIZES, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useTimeFormatter } from '../../theme/useTimeFormatter';
import { useStores } from '../appContext';

/** The window width that the texts and margins need beside the figure. */
const TEXT_COLUMN_WIDTH = { with24HourClock: 208, with12HourClock: 236 };
/** At the smallest size the figure fits below the time. */
const FIGURE_SIZE = { min: 112, max: 182 };

function NextResetText(): ReactElement {
  const { clock, progress } = useStores();
  const { now } = useSnapshot(clock.state);
  const { nextSlot } = useSnapshot(progress.state);
  const time = useTimeFormatter()(nextSlot.minute);

  if (nextSlot.date !== now.date) {
    return (
      <View accessible style={styles.noMoreResets}>
        <AppText variant="heading">No more resets today</AppText>
        <AppText>{`${formatRelativeDate(nextSlot.date, now.date)} at ${time}`}</AppText>
      </View>
    );
  }
  const [digits, dayPeriod] = time.split(' ');
  return (
    <View accessible>
      <AppText variant="captionStrong" color="secondaryText">
        Next reset
      </AppText>
      <AppText variant="numeral">
        {digits}
        {dayPeriod !== undefined && (
          <AppText variant="bodyStrong" maxScale={1.3}>{` ${dayPeriod}`}</AppText>
        )}
      </AppText>
      <AppText>in {formatDuration(nextSlot.minute - now.minute)}</AppText>
    </View>
  );
}

export function NextResetCard(): ReactElement {
  const { session } = useStores();
  const { hasLargeText, isDark, uses24HourClock } = useTheme();
  const textWidth = TEXT_COLUMN_WIDTH[uses24HourClock ? 'with24HourClock' : 'with12HourClock'];
  const freeWidth = useWindowDimensions().width - textWidth;
  const figureSize = clamp(freeWidth, FIGURE_SIZE.min, FIGURE_SIZE.max);
  return (
    <Card fill="mintTint">
      {!hasLargeText && (
        <View style={styles.figure}>
          <FigurePortrait pose="chestOpen" disc={isDark ? 'mint' : 'cream'} size={figureSize} />
        </View>
      )}
      <View style={[styles.texts, !hasLargeText && { marginRight: figureSize - 50 }]}>
        <NextResetText />
        <AppText variant="caption" color="secondaryText" maxScale={1.7}>
          {MOVE_COUNT} moves · {SESSION_DURATION_SEC} seconds
        </AppText>
      </View>
      <Button label="Start reset now" icon={Play} onPress={() => session.start(null)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The disc tucks behind the button and runs off the card's edge.
  figure: { position: 'absolute', right: -SPACING.medium, bottom: SIZES.button },
  texts: {
    minHeight: 158,
    justifyContent: 'space-between',
    gap: SPACING.gap,
    paddingLeft: SPACING.tiny,
    marginBottom: SPACING.gap,
  },
  noMoreResets: { gap: SPACING.tiny, paddingTop: SPACING.tiny },
});
