import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface PeriodPickerProps {
  readonly title: string;
  readonly periodName: 'week' | 'month';
  readonly hasPrevious: boolean;
  readonly hasNext: boolean;
  readonly onPrevious: () => void;
  readonly onNext: () => void;
  readonly buttonFill?: ColorName;
}

/** The title of a week or month, between buttons for the previous and the next one. */
export function PeriodPicker(props: PeriodPickerProps): ReactElement {
  const { title, periodName, hasPrevious, hasNext, onPrevious, onNext, buttonFill } = props;
  return (
    <View style={styles.row}>
      <IconButton
        label={`Previous ${periodName}`}
        icon={ChevronLeft}
        valueText={title}
        fill={buttonFill}
        isDisabled={!hasPrevious}
        onPress={onPrevious}
      />
      <AppText role="heading" variant="heading" maxScale={1.25} isCentered style={styles.title}>
        {title}
      </AppText>
      <IconButton
        label={`Next ${periodName}`}
        icon={ChevronRight}
        valueText={title}
        fill={buttonFill}
        isDisabled={!hasNext}
        onPress={onNext}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  title: { flex: 1 },
});
