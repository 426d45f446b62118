import { AppState } from 'react-native';

// iOS is 'inactive' under a system prompt or Control Centre, and keeps running.
const normalizeState = state =>
  state === 'background' ? 'background' : 'active';

const getCurrent = () => normalizeState(AppState.currentState);

function subscribe(listener) {
  let reportedState = getCurrent();
  const subscription = AppState.addEventListener('change', systemState => {
    const state = normalizeState(systemState);
    if (state !== reportedState) {
      reportedState = state;
      listener(state);
    }
  });
  return () => subscription.remove();
}

/** @returns {import('./platformTypes').AppState} */
export function createAppState() {
  return { getCurrent, subscribe };
}
