const padNumber = (value, length) => String(value).padStart(length, '0');

/** Formats seconds as `H:MM:SS`, or `H:MM:SS.mmm` with `hasFraction`. */
export function formatTime(seconds, { hasFraction = false } = {}) {
  const totalMs = Math.round(seconds * 1000);
  const totalSec = Math.floor(totalMs / 1000);
  const text = [
    Math.floor(totalSec / 3600),
    padNumber(Math.floor(totalSec / 60) % 60, 2),
    padNumber(totalSec % 60, 2),
  ].join(':');
  return hasFraction ? `${text}.${padNumber(totalMs % 1000, 3)}` : text;
}

/** Parses `H:MM:SS[.fraction]` into seconds, or returns null. */
export function parseTime(text) {
  const match = /^(\d+):(\d\d):(\d\d(?:\.\d+)?)$/.exec(text ?? '');
  return match && match[1] * 3600 + match[2] * 60 + Number(match[3]);
}

/** Resolves after `delayMs`, and without a timer when it is 0. */
export async function waitForDelay(delayMs) {
  if (delayMs > 0) {
    await new Promise(resolve => setTimeout(resolve, delayMs));
  }
}

export const waitForever = () => new Promise(() => {});
