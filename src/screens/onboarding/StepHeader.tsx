import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { RADII, SIZES, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

const STEP_NUMBERS = [1, 2, 3] as const;

interface StepHeaderProps {
  readonly stepNumber: (typeof STEP_NUMBERS)[number];
}

export function StepHeader({ stepNumber }: StepHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {stepNumber > 1 && (
          <IconButton label="Back" icon={ChevronLeft} onPress={() => navigation.goBack()} />
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={`Step ${stepNumber} of ${STEP_NUMBERS.length}`}
        style={styles.dots}
      >
        {STEP_NUMBERS.map((number) => (
          <View
            key={number}
            style={[
              styles.dot,
              number === stepNumber && styles.currentDot,
              { backgroundColor: number <= stepNumber ? colors.primary : colors.track },
            ]}
          />
        ))}
      </View>
      <View style={styles.side} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  side: { width: SIZES.touchTarget, height: SIZES.touchTarget },
  dots: { flexDirection: 'row', gap: SPACING.small },
  dot: { width: 7, height: 7, borderRadius: RADII.round },
  currentDot: { width: 24 },
});
