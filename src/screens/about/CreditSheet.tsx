import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Sheet } from '../../components/Sheet';
import { SPACING } from '../../theme/metrics';
import type { Credit, LicenseId } from './credits';
import LICENSE_TEXTS from './licenseTexts.json';

const LICENSE_TITLES: Record<LicenseId, string> = {
  'Apache-2.0': 'Apache License 2.0',
  ISC: 'ISC License',
  MIT: 'MIT License',
  'OFL-1.1': 'SIL Open Font License 1.1',
};

interface CreditSheetProps {
  readonly credit: Credit;
  readonly onClose: () => void;
}

/** The notices of a credited work, each followed by the full text of its license. */
export function CreditSheet({ credit, onClose }: CreditSheetProps): ReactElement {
  return (
    <Sheet
      title={credit.name}
      onDismiss={onClose}
      footer={<Button label="Close" variant="outline" onPress={onClose} />}
    >
      {credit.attributions.map(({ licenseId, notices }) => (
        <Fragment key={licenseId}>
          <Card style={styles.notices}>
            {notices.map((notice) => (
              <AppText key={notice} variant="caption">
                {notice}
              </AppText>
            ))}
          </Card>
          <AppText role="heading" variant="bodyStrong">
            {LICENSE_TITLES[licenseId]}
          </AppText>
          {LICENSE_TEXTS[licenseId].map((paragraph) => (
            <AppText key={paragraph} variant="caption" color="secondaryText" maxScale={1.7}>
              {paragraph}
            </AppText>
          ))}
        </Fragment>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.gap },
});
