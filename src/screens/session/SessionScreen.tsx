import { type ReactElement, useEffect } from 'react';
import { useSnapshot } from 'valtio';

import { useStores } from '../appContext';
import { Player } from './Player';
import { Summary } from './Summary';

export function SessionScreen(): ReactElement | null {
  const { session } = useStores();
  const { player, summary } = useSnapshot(session.state);

  // Dismissing on unmount covers every way to leave, and keeps the summary drawn as it slides out.
  useEffect(() => session.dismissSummary, [session]);

  if (player) return <Player key={player.sessionId} player={player} />;
  return summary && <Summary summary={summary} />;
}
