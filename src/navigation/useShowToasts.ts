import { useEffect } from 'react';
import Toast from 'react-native-toast-message';
import { useSnapshot } from 'valtio';

import { useStores } from '../screens/appContext';

const VISIBILITY_MS = { success: 2500, error: 5000 };

/** Passes each toast of the toast store to the topmost `ToastHost`. */
export function useShowToasts(): void {
  const { latest } = useSnapshot(useStores().toasts.state);
  useEffect(() => {
    if (!latest) return;
    Toast.show({
      type: latest.kind,
      text1: latest.message,
      visibilityTime: VISIBILITY_MS[latest.kind],
    });
  }, [latest]);
}
