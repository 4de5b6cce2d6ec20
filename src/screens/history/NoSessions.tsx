import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';

import { DeskScene } from '../../components/figure/DeskScene';
import { useIllustrationSize } from '../../components/figure/useIllustrationSize';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import { listSlotMinutes } from '../../domain/schedule/schedule';
import { useTimeFormatter } from '../../theme/useTimeFormatter';
import { useStores } from '../appContext';
import { EmptyStateButton } from './EmptyStateButton';

export function NoSessions(): ReactElement {
  const { settings, session } = useStores();
  const { schedule } = useSnapshot(settings.state);
  const [firstSlotTime = ''] = listSlotMinutes(schedule).map(useTimeFormatter());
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
