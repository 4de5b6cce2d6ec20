import Trash from 'lucide-react-native/icons/trash';
import { type PropsWithChildren, type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useSetOpenRow } from './SwipeGroup';

interface DeletableRowProps extends PropsWithChildren {
  readonly label: string;
  readonly deleteLabel: string;
  /** Shows the delete button without a swipe. */
  readonly isEditing: boolean;
  readonly onPress?: () => void;
  readonly onDelete: () => void;
}

const DELETE_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** A row that offers deletion by a swipe, by a button and by a screen reader action. */
export function DeletableRow(props: DeletableRowProps): ReactElement {
  const { label, deleteLabel, isEditing, onPress, onDelete, children } = props;
  const { colors } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const setOpenRow = useSetOpenRow();
  // True from the start of a swipe until the row is closed again, so a swipe is never a press.
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    if (isEditing && isOpen) swipeableRef.current?.close();
  }, [isEditing, isOpen]);

  const renderDeleteAction = (): ReactElement => (
    <Touchable
      label={deleteLabel}
      aria-hidden={!isOpen}
      disabled={!isOpen}
      onPress={() => {
        setOpenRow(null);
        onDelete();
      }}
      style={[styles.swipeAction, { backgroundColor: colors.accentText }]}
    >
      <Icon icon={Trash} color="onPrimary" size={18} />
      <AppText variant="captionStrong" color="onPrimary" maxScale={1.3}>
        Delete
      </AppText>
    </Touchable>
  );
  const contentProps = {
    accessibilityActions: DELETE_ACTIONS,
    onAccessibilityAction: onDelete,
    style: styles.content,
    children,
  };
  return (
    <Swipeable
      ref={swipeableRef}
      enabled={!isEditing}
      overshootRight={false}
      // A closed row leaves a drag to the right to the stack's back gesture.
      dragOffsetFromLeftEdge={isOpen ? undefined : windowWidth}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => {
        setOpenRow(swipeableRef);
        setIsOpen(true);
      }}
      onSwipeableClose={() => setIsOpen(false)}
      childrenContainerStyle={[styles.row, { backgroundColor: colors.surface }]}
    >
      {onPress ? (
        <Touchable label={label} onPress={isOpen ? undefined : onPress} {...contentProps} />
      ) : (
        <View accessible role="listitem" aria-label={label} {...contentProps} />
      )}
      {isEditing && (
        <IconButton label={deleteLabel} icon={Trash} fill="peachTint" onPress={onDelete} />
      )}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.medium,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingVertical: 10,
  },
  swipeAction: { width: 88, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
