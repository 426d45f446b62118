/** Returns `closeAnd(runAction)`, a press handler that calls `onClose` first. */
export function createClosingHandler(onClose) {
  return runAction => () => {
    onClose();
    runAction();
  };
}
