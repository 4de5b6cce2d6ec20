import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FigurePortrait } from '../../components/figure/FigurePortrait';
import { WeekDots } from '../../components/WeekDots';
import { formatCount, splitCount } from '../../domain/formatting';
import { formatWeekRange, type WeeklyCard } from '../../domain/progress/weeklyCard';
import { SPACING } from '../../theme/metrics';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { WEEKLY_CARD_STYLE as CARD } from '../../theme/weeklyCardStyle';
import { CardStats } from './CardStats';

interface CardPictureProps {
  readonly card: WeeklyCard;
  readonly showsGrades: boolean;
  readonly ref: Ref<View>;
}

const PORTRAIT_SIZE = 304;

/** The view that Share captures. It ignores the phone's theme, text size and screen size. */
export function CardPicture({ card, showsGrades, ref }: CardPictureProps): ReactElement {
  const { completedCount, elapsedSlotCount } = card;
  // A reset before the first slot would read "1 of 0".
  const slotsText =
    completedCount > 0 && elapsedSlotCount === 0
      ? splitCount(completedCount, 'reset').suffix
      : `of ${formatCount(elapsedSlotCount, 'reset')}`;
  const movingText = `${formatCount(card.minutesMoving, 'minute')} moving`;
  const tagline = showsGrades ? 'a wellness measure, not medical advice' : '90 seconds at a time';
  return (
    <ThemeProvider isDark fontScale={CARD.contentScale}>
      <View ref={ref} collapsable={false} style={styles.card}>
        <View style={styles.portrait}>
          <FigurePortrait pose="chestOpen" disc="peach" size={PORTRAIT_SIZE} />
        </View>
        <AppText variant="captionStrong" color="primary">
          {formatWeekRange(card.weekStart)}
        </AppText>
        <View
          accessible
          role="img"
          aria-label={`${completedCount} ${slotsText}, ${movingText}`}
          style={styles.totals}
        >
          <AppText
            variant="numeral"
            style={completedCount < 100 ? CARD.count : CARD.threeDigitCount}
          >
            {completedCount}
          </AppText>
          <AppText variant="lead">{slotsText}</AppText>
          <AppText variant="caption" color="primary">
            {movingText}
          </AppText>
        </View>
        <WeekDots
          days={card.days}
          showsCounts
          dotAppearance={{ scale: CARD.contentScale, outlineColor: 'secondaryText' }}
        />
        <CardStats card={card} showsGrades={showsGrades} />
        <AppText variant="footnote" color="primary" maxScale={1.35}>
          Desk Posture Habit · {tagline}
        </AppText>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: {
    width: CARD.width,
    height: CARD.height,
    padding: CARD.padding,
    paddingBottom: SPACING.large,
    gap: SPACING.margin,
    backgroundColor: CARD.backgroundColor,
    overflow: 'hidden',
  },
  portrait: { position: 'absolute', top: 62, right: -48 },
  totals: { flexGrow: 1, justifyContent: 'center', paddingBottom: SPACING.gap },
});
