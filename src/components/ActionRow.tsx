import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface ActionRowProps extends RowContentProps {
  readonly onPress: () => void;
  /** False for a row that acts at once instead of opening something. */
  readonly hasChevron?: boolean;
  /** Shows a spinner and ignores presses. */
  readonly isBusy?: boolean;
}

export function ActionRow({
  onPress,
  hasChevron = true,
  isBusy = false,
  ...content
}: ActionRowProps): ReactElement {
  const { colors } = useTheme();
  const label = [content.title, content.value, content.description].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={onPress} disabled={isBusy} aria-busy={isBusy}>
      <RowContent {...content}>
        {isBusy && <ActivityIndicator aria-hidden color={colors.secondaryText} />}
        {hasChevron && !isBusy && <Icon icon={ChevronRight} color="secondaryText" size={18} />}
      </RowContent>
    </Touchable>
  );
}
