import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';

import { StatTile } from '../../components/StatTile';
import { TileRow } from '../../components/TileRow';
import { splitCount } from '../../domain/formatting';
import { useStores } from '../appContext';

export function SessionTotals({ totalMinutes }: { readonly totalMinutes: number }): ReactElement {
  const { best } = useSnapshot(useStores().progress.state).streaks;
  return (
    <TileRow>
      <StatTile
        title="Best streak"
        {...splitCount(best, 'workday')}
        valueVariant="heading"
        icon={Trophy}
        iconColor="accent"
      />
      <StatTile
        title="Total time"
        {...splitCount(totalMinutes, 'minute')}
        valueVariant="heading"
        icon={Timer}
        iconColor="success"
      />
    </TileRow>
  );
}
