/** Returns a listener predicate that holds when any of `selectors` yields a new value. */
export const createChangePredicate =
  (...selectors) =>
  (action, state, previousState) =>
    selectors.some(select => select(state) !== select(previousState));
