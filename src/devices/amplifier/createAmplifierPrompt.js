import { isShallowEqual } from '../../lib/isShallowEqual';
import { amplifierPromptChanged } from '../deviceActions';

/** Holds the one open question about the amplifier's volume. */
export function createAmplifierPrompt({ dispatch }) {
  let openQuestion = null;
  let acceptedPrompt = null;

  /** Closes the question with 'lower', 'keep' or 'cancel'. */
  function answer(choice) {
    if (openQuestion) {
      const { prompt, resolve } = openQuestion;
      openQuestion = null;
      acceptedPrompt = choice === 'keep' ? prompt : null;
      resolve(choice);
      dispatch(amplifierPromptChanged(null));
    }
  }

  /** Resolves with the answer, at once if the same `prompt` was accepted last. */
  async function ask(prompt) {
    answer('cancel');
    if (isShallowEqual(prompt, acceptedPrompt)) {
      return 'keep';
    }
    return new Promise(resolve => {
      openQuestion = { prompt, resolve };
      dispatch(amplifierPromptChanged(prompt));
    });
  }

  /** Cancels the open question and discards the accepted level. */
  function reset() {
    answer('cancel');
    acceptedPrompt = null;
  }

  return { ask, answer, reset };
}
