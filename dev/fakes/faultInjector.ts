/** Makes a chosen database or file write fail, as on a full disk. */
export interface FaultInjector {
  /** Fails one write, after `skipCount` writes have succeeded. */
  failNextWrite: (skipCount?: number) => void;
  /** True from `failNextWrite` until that write is attempted or `disarm` is called. */
  isArmed: () => boolean;
  disarm: () => void;
  /** Each fake calls this before a write. It throws when that write is the chosen one. */
  checkWrite: (description: string) => void;
}

export function createFaultInjector(): FaultInjector {
  let remainingCount = -1;
  return {
    failNextWrite: (skipCount = 0) => void (remainingCount = skipCount),
    isArmed: () => remainingCount >= 0,
    disarm: () => void (remainingCount = -1),
    checkWrite(description) {
      if (remainingCount >= 0 && remainingCount-- === 0) {
        throw new Error(`Injected write failure: ${description}`);
      }
    },
  };
}
