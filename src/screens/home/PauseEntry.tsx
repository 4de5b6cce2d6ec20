import Moon from 'lucide-react-native/icons/moon';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSnapshot } from 'valtio';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { SIZES, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useStores } from '../appContext';
import { PauseSheet } from './PauseSheet';

const LABEL = 'Pause or take today off';

/** Hidden on a day without slots, where there is nothing to pause. */
export function PauseEntry(): ReactElement {
  const hasSlots = useSnapshot(useStores().progress.state).slotMarks.length > 0;
  const { hasLargeText } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {hasSlots && (
        <Touchable label={LABEL} onPress={() => setIsOpen(true)} style={styles.entry}>
          {!hasLargeText && <Icon icon={Moon} color="secondaryText" size={16} />}
          <AppText variant="captionStrong" color="secondaryText" isCentered style={styles.label}>
            {LABEL}
          </AppText>
        </Touchable>
      )}
      {isOpen && <PauseSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  entry: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    marginTop: -SPACING.small,
  },
  label: { flexShrink: 1 },
});
