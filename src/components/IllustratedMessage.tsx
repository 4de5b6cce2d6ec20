import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';

interface IllustratedMessageProps extends PropsWithChildren {
  readonly illustration: ReactNode;
  readonly title: string;
  /** `heading` suits a title that is a whole sentence. */
  readonly titleVariant?: 'title' | 'heading';
  readonly message?: string;
}

/** A centered picture and message, for empty, error and result states. `children` follow the text. */
export function IllustratedMessage({
  illustration,
  title,
  titleVariant = 'title',
  message,
  children,
}: IllustratedMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>{illustration}</View>
      <AppText role="heading" variant={titleVariant} isCentered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="lead" color="secondaryText" isCentered>
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.gap,
    paddingVertical: SPACING.gap,
  },
  illustration: { alignItems: 'center', marginBottom: SPACING.small },
});
