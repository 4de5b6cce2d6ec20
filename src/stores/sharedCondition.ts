/** A condition that several callers can make true independently. */
export interface SharedCondition {
  /** Holds the condition whenever `predicate` is true, until the returned function is called. */
  holdWhile: (predicate: () => boolean) => () => void;
  /** Holds the condition until the returned function is called. */
  hold: () => () => void;
  isHeld: () => boolean;
}

export function createSharedCondition(): SharedCondition {
  const predicates = new Set<() => boolean>();

  function holdWhile(predicate: () => boolean): () => void {
    predicates.add(predicate);
    return () => void predicates.delete(predicate);
  }

  return {
    holdWhile,
    hold: () => holdWhile(() => true),
    isHeld: () => [...predicates].some((predicate) => predicate()),
  };
}
