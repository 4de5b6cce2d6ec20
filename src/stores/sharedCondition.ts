/** A condition that several callers can make true independently. */
export interface SharedCondition {
  /** Holds the condition whenever `predicate` is true, until the returned function is called. */
  holdWhile: (predicate: () => boolean) => () => void;
  isHeld: () => boolean;
}

export function createSharedCondition(): SharedCondition {
  const predicates = new Set<() => boolean>();
  return {
    holdWhile(predicate) {
      predicates.add(predicate);
      return () => void predicates.delete(predicate);
    },
    isHeld: () => [...predicates].some((predicate) => predicate()),
  };
}
