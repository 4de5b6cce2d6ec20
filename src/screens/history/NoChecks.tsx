import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';

import { FigurePortrait } from '../../components/figure/FigurePortrait';
import { useIllustrationSize } from '../../components/figure/useIllustrationSize';
import { IllustratedMessage } from '../../components/IllustratedMessage';
import { formatDate } from '../../domain/formatting';
import { findNextCheckDate, isCheckDate } from '../../domain/posture/checkDays';
import { useStores } from '../appContext';
import { EmptyStateButton } from './EmptyStateButton';

const BADGE = { icon: Camera, color: 'onPrimary', fill: 'primary' } as const;

export function NoChecks(): ReactElement {
  const navigation = useNavigation();
  const today = useSnapshot(useStores().clock.state).now.date;
  const size = useIllustrationSize(220);
  const isOpenToday = isCheckDate(today);
  return (
    <IllustratedMessage
      illustration={<FigurePortrait pose="standing" disc="sky" size={size} badge={BADGE} />}
      title="No posture checks yet"
      titleVariant="heading"
      message={
        isOpenToday
          ? "Today's check is open. One photo starts your trend."
          : `The next check opens on ${formatDate(findNextCheckDate(today), 'weekday')}.`
      }
    >
      {isOpenToday && (
        <EmptyStateButton label="Check my posture" onPress={() => navigation.navigate('Capture')} />
      )}
    </IllustratedMessage>
  );
}
