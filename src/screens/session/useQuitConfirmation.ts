import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { useStores } from '../appContext';

interface QuitConfirmation {
  readonly isVisible: boolean;
  readonly cancelLabel: string;
  readonly show: () => void;
  readonly cancel: () => void;
}

/** Pauses the session while the confirmation shows. Android back and the iOS gesture also show it. */
export function useQuitConfirmation(isPaused: boolean): QuitConfirmation {
  const { session } = useStores();
  const [request, setRequest] = useState<{ wasPaused: boolean } | null>(null);

  function show(): void {
    setRequest((current) => current ?? { wasPaused: isPaused });
    session.pause();
  }

  function cancel(): void {
    if (request?.wasPaused === false) session.resume();
    setRequest(null);
  }

  usePreventRemove(true, show);

  const cancelLabel = request?.wasPaused ? 'Stay paused' : 'Keep going';
  return { isVisible: request !== null, cancelLabel, show, cancel };
}
