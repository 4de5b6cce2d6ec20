import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WorkHours } from '../../domain/schedule/schedule';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useTimeFormatter } from '../../theme/useTimeFormatter';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Touchable } from '../Touchable';
import { TimeWheels } from './TimeWheels';

const FIELDS = ['startMinute', 'endMinute'] as const;
const FIELD_LABELS = { startMinute: 'Start', endMinute: 'End' };

type TimeField = (typeof FIELDS)[number];

interface TimeRangePickerProps {
  readonly hours: WorkHours;
  readonly onChange: (field: TimeField, updateMinute: (minute: number) => number) => void;
}

/** The start and end times as two tabs, above the wheels that set the selected one. */
export function TimeRangePicker({ hours, onChange }: TimeRangePickerProps): ReactElement {
  const { colors } = useTheme();
  const formatTime = useTimeFormatter();
  const [selectedField, setSelectedField] = useState<TimeField>('startMinute');
  return (
    <Card style={styles.card}>
      <View role="tablist" style={styles.tabs}>
        {FIELDS.map((field) => {
          const isSelected = field === selectedField;
          const color = isSelected ? 'onPrimary' : 'text';
          return (
            <Touchable
              key={field}
              role="tab"
              label={`${FIELD_LABELS[field]}, ${formatTime(hours[field])}`}
              aria-selected={isSelected}
              onPress={() => setSelectedField(field)}
              style={[
                styles.tab,
                { backgroundColor: colors[isSelected ? 'primary' : 'background'] },
              ]}
            >
              <AppText variant="caption" color={color} maxScale={1.4}>
                {FIELD_LABELS[field]}
              </AppText>
              <AppText variant="heading" color={color} maxScale={1.15}>
                {formatTime(hours[field])}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <TimeWheels
        label={FIELD_LABELS[selectedField]}
        minute={hours[selectedField]}
        onChange={(updateMinute) => onChange(selectedField, updateMinute)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.small, gap: SPACING.tiny },
  tabs: { flexDirection: 'row', gap: SPACING.small },
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.small,
    borderRadius: RADII.card - SPACING.small,
  },
});
