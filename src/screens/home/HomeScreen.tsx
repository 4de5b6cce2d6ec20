import type { ReactElement } from 'react';

import { Screen } from '../../components/Screen';
import { HomeHeader } from './HomeHeader';
import { HomeLinks } from './HomeLinks';
import { NextResetCard } from './NextResetCard';
import { PauseEntry } from './PauseEntry';
import { PostureCheckCard } from './PostureCheckCard';
import { ReminderBanner } from './ReminderBanner';
import { StatTiles } from './StatTiles';
import { TodayCard } from './TodayCard';

export function HomeScreen(): ReactElement {
  return (
    <Screen>
      <HomeHeader />
      <ReminderBanner />
      <NextResetCard />
      <TodayCard />
      <StatTiles />
      <PostureCheckCard />
      <HomeLinks />
      <PauseEntry />
    </Screen>
  );
}
