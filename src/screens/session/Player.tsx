import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { type ReactElement, useEffect } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Screen } from '../../components/Screen';
import type { MoveKey } from '../../domain/session/moves';
import type { PlayerState } from '../../stores/session/sessionRun';
import type { ColorName } from '../../theme/colors';
import { useServices, useStores } from '../appContext';
import { MoveGuide } from './MoveGuide';
import { PlayerHeader } from './PlayerHeader';
import { useQuitConfirmation } from './useQuitConfirmation';
import { useTimelinePosition } from './useTimelinePosition';

const MOVE_TINTS: Record<MoveKey, ColorName> = {
  chin_tuck: 'peachTint',
  chest_opener: 'mintTint',
  hip_flexor: 'skyTint',
};

export function Player({ player }: { readonly player: PlayerState }): ReactElement {
  const { session } = useStores();
  const { system } = useServices();
  const { isPaused } = player;
  const positionMs = useTimelinePosition(player);
  const quitConfirmation = useQuitConfirmation(isPaused);

  useEffect(() => (isPaused ? undefined : system.keepScreenAwake()), [isPaused, system]);

  return (
    <Screen
      fill={MOVE_TINTS[player.move.key]}
      hasOwnScrollView
      header={
        <PlayerHeader player={player} positionMs={positionMs} onQuit={quitConfirmation.show} />
      }
      footer={
        <ButtonRow>
          <Button
            label={isPaused ? 'Resume' : 'Pause'}
            icon={isPaused ? Play : Pause}
            onPress={isPaused ? session.resume : session.pause}
          />
          <Button
            label="Skip move"
            variant="surface"
            icon={SkipForward}
            onPress={session.skipMove}
          />
        </ButtonRow>
      }
    >
      <MoveGuide key={player.move.key} player={player} positionMs={positionMs} />
      {quitConfirmation.isVisible && (
        <ConfirmSheet
          title="Quit this reset?"
          message="What you've done is saved, but only a full reset counts for your streak."
          confirmLabel="Quit reset"
          cancelLabel={quitConfirmation.cancelLabel}
          onConfirm={session.quit}
          onCancel={quitConfirmation.cancel}
        />
      )}
    </Screen>
  );
}
