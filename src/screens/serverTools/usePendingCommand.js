import { useState } from 'react';
import { useDispatch } from 'react-redux';

/**
 * Returns `[pendingValue, runCommand]`. `runCommand(value, thunk)` holds `value`
 * until the thunk settles, so that a control moves before the server answers.
 */
export function usePendingCommand() {
  const dispatch = useDispatch();
  const [pending, setPending] = useState(null);

  async function runCommand(value, thunk) {
    const command = { value };
    setPending(command);
    await dispatch(thunk);
    setPending(current => (current === command ? null : current));
  }

  return [pending?.value, runCommand];
}
