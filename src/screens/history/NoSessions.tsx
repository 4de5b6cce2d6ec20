import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';

import { DeskScene } from '../../components/figure/DeskScene';
import { useIllustrationSize } from '../../components/figure/useIllustrationSize';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import { useTimeFormatter } from '../../theme/useTimeFormatter';
import { useStores } from '../appContext';
import { EmptyStateButton } from './EmptyStateButton';

export function NoSessions(): ReactElement {
  const { settings, session } = useStores();
  const { startMinute, intervalMinutes } = useSnapshot(settings.state).schedule;
  const firstSlotTime = useTimeFormatter()(startMinute + intervalMinutes);
  return (
    <IllustratedMessage
      illustration={<DeskScene size={useIllustrationSize(234)} />}
      title={`No sessions yet — your first reset starts at ${firstSlotTime}`}
      titleVariant="heading"
    >
      <EmptyStateButton label="Start reset now" onPress={() => session.start(null)} />
    </IllustratedMessage>
  );
}
