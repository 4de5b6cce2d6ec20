import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { SPACING } from '../../theme/metrics';

interface EmptyStateButtonProps {
  readonly label: string;
  readonly onPress: () => void;
}

export function EmptyStateButton(props: EmptyStateButtonProps): ReactElement {
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', minWidth: 220, maxWidth: '100%', marginTop: SPACING.small },
});
