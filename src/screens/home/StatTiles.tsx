import { useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import MoveRight from 'lucide-react-native/icons/move-right';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';

import { StatTile } from '../../components/StatTile';
import { TileRow } from '../../components/TileRow';
import { formatDate, splitCount } from '../../domain/formatting';
import { describeScoreChange, getScoreDirection } from '../../domain/posture/scoreChange';
import { useStores } from '../appContext';

const TREND_ICONS = {
  up: { icon: TrendingUp, iconColor: 'success' },
  same: { icon: MoveRight, iconColor: 'secondaryText' },
  down: { icon: TrendingDown, iconColor: 'secondaryText' },
  none: { icon: PersonStanding, iconColor: 'secondaryText' },
} as const;

function StreakTile(): ReactElement {
  const navigation = useNavigation();
  const streak = useSnapshot(useStores().progress.state).streaks.current;
  return (
    <StatTile
      title="Streak"
      {...splitCount(streak, 'workday')}
      icon={Flame}
      iconColor={streak > 0 ? 'accent' : 'secondaryText'}
      onPress={() => navigation.navigate('History', { tab: 'sessions' })}
    />
  );
}

function GradeTile(): ReactElement {
  const navigation = useNavigation();
  const { latestCheck: latest, previousCheck: previous } = useSnapshot(useStores().progress.state);
  const detail = latest ? formatDate(latest.localDate, 'short') : 'None yet';
  const direction = latest && previous ? getScoreDirection(previous.score, latest.score) : 'none';
  const change = latest && previous && describeScoreChange(previous.score, latest.score);
  return (
    <StatTile
      title="Latest grade"
      value={latest?.letter ?? '—'}
      suffix={detail}
      spokenValue={[latest?.letter, detail, change].filter(Boolean).join(', ')}
      {...TREND_ICONS[direction]}
      onPress={() => navigation.navigate('History', { tab: 'checks' })}
    />
  );
}

export function StatTiles(): ReactElement {
  return (
    <TileRow>
      <StreakTile />
      <GradeTile />
    </TileRow>
  );
}
