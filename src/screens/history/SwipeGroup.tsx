import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type RefObject,
  use,
  useRef,
} from 'react';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

/** A row is identified by its ref, because the library recreates the methods. */
type RowRef = RefObject<SwipeableMethods | null>;
type OpenRowSetter = (row: RowRef | null) => void;

const SwipeGroupContext = createContext<OpenRowSetter>(() => undefined);

/** Returns a function that records which row is swiped open and closes the one before it. */
export function useSetOpenRow(): OpenRowSetter {
  return use(SwipeGroupContext);
}

/** Keeps at most one of its rows swiped open. */
export function SwipeGroup({ children }: PropsWithChildren): ReactElement {
  const openRowRef = useRef<RowRef>(null);

  function setOpenRow(row: RowRef | null): void {
    if (openRowRef.current !== row) openRowRef.current?.current?.close();
    openRowRef.current = row;
  }

  return <SwipeGroupContext value={setOpenRow}>{children}</SwipeGroupContext>;
}
