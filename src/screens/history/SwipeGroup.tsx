import { createContext, type PropsWithChildren, type ReactElement, use, useRef } from 'react';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

type OpenRowSetter = (row: SwipeableMethods | null) => void;

const SwipeGroupContext = createContext<OpenRowSetter>(() => undefined);

/** Returns a function that records which row is swiped open and closes the one before it. */
export function useSetOpenRow(): OpenRowSetter {
  return use(SwipeGroupContext);
}

/** Keeps at most one of its rows swiped open. */
export function SwipeGroup({ children }: PropsWithChildren): ReactElement {
  const openRowRef = useRef<SwipeableMethods>(null);

  function setOpenRow(row: SwipeableMethods | null): void {
    if (openRowRef.current !== row) openRowRef.current?.close();
    openRowRef.current = row;
  }

  return <SwipeGroupContext value={setOpenRow}>{children}</SwipeGroupContext>;
}
