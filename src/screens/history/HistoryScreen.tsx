import type { Route } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useLayoutEffect, useState } from 'react';
import { useSnapshot } from 'valtio';

import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useStores } from '../appContext';
import { CheckList } from './CheckList';
import { SessionList } from './SessionList';

const TABS = [
  { value: 'sessions', label: 'Sessions' },
  { value: 'checks', label: 'Posture checks' },
] as const;

interface HistoryScreenProps {
  readonly route: Route<'History', ReactNavigation.RootParamList['History']>;
}

export function HistoryScreen({ route }: HistoryScreenProps): ReactElement {
  const { history } = useStores();
  const [tab, setTab] = useState(route.params?.tab ?? 'sessions');
  const [isEditing, setIsEditing] = useState(false);
  const sessions = useSnapshot(history.sessions.state).result?.rows;
  const checks = useSnapshot(history.checks.state).result?.rows;
  const hasRows = Boolean((tab === 'sessions' ? sessions : checks)?.length);
  if (isEditing && !hasRows) setIsEditing(false);

  useLayoutEffect(() => history.open(), [history]);

  const editButton = (
    <IconButton
      label={isEditing ? 'Done editing' : 'Edit list'}
      icon={isEditing ? Check : Pencil}
      onPress={() => setIsEditing(!isEditing)}
    />
  );
  return (
    <Screen
      hasOwnScrollView
      header={
        <>
          <ScreenHeader title="History" action={hasRows && editButton} />
          <SegmentedControl segments={TABS} selectedValue={tab} onSelect={setTab} />
        </>
      }
    >
      {tab === 'sessions' && sessions && <SessionList sessions={sessions} isEditing={isEditing} />}
      {tab === 'checks' && checks && <CheckList checks={checks} isEditing={isEditing} />}
    </Screen>
  );
}
