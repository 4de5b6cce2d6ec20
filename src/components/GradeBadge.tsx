import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Letter } from '../domain/posture/grade';
import { GRADE_COLORS } from '../theme/gradeColors';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';

const BADGE_SIZES = {
  small: { side: 40, variant: 'heading' },
  large: { side: 64, variant: 'title' },
} as const;

interface GradeBadgeProps {
  readonly letter: Letter;
  readonly size?: keyof typeof BADGE_SIZES;
}

export function GradeBadge({ letter, size = 'small' }: GradeBadgeProps): ReactElement {
  const { colors } = useTheme();
  const { side, variant } = BADGE_SIZES[size];
  const { text, fill } = GRADE_COLORS[letter];
  return (
    <View
      accessible
      role="img"
      aria-label={`Grade ${letter}`}
      style={[
        styles.badge,
        { width: side, height: side, borderRadius: side * 0.3, backgroundColor: colors[fill] },
      ]}
    >
      <AppText variant={variant} color={text} maxScale={1.3}>
        {letter}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
