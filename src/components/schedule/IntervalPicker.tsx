import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../domain/formatting';
import { INTERVAL_OPTIONS_MINUTES } from '../../domain/schedule/schedule';
import { SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { ChoiceChip } from './ChoiceChip';

interface IntervalPickerProps {
  readonly intervalMinutes: number;
  readonly onChange: (intervalMinutes: number) => void;
}

const TITLE = 'Minutes between resets';

export function IntervalPicker({ intervalMinutes, onChange }: IntervalPickerProps): ReactElement {
  return (
    <View style={styles.picker}>
      <AppText role="heading" variant="captionStrong" color="secondaryText">
        {TITLE}
      </AppText>
      <View role="radiogroup" aria-label={TITLE} style={styles.row}>
        {INTERVAL_OPTIONS_MINUTES.map((option) => (
          <ChoiceChip
            key={option}
            role="radio"
            label={formatCount(option, 'minute')}
            text={String(option)}
            isChecked={option === intervalMinutes}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.small },
  row: { flexDirection: 'row' },
});
