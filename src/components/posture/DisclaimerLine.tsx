import type { ReactElement } from 'react';

import { SHORT_DISCLAIMER } from '../../domain/disclaimer';
import { AppText } from '../AppText';

export function DisclaimerLine(): ReactElement {
  return (
    <AppText variant="footnote" color="secondaryText" isCentered>
      {SHORT_DISCLAIMER}
    </AppText>
  );
}
