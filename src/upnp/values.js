// Devices report an unimplemented counter as the largest 32-bit integer.
const UNIMPLEMENTED_COUNTER = 2147483647;
const DURATION_PATTERN = /^\+?(?:(\d+):)?(\d+):(\d+(?:\.\d+)?)(\/\d+)?$/;

/** Returns trimmed `text`, or null if it is empty or NOT_IMPLEMENTED. */
export function parseText(text) {
  const trimmedText = text?.trim();
  return !trimmedText || trimmedText === 'NOT_IMPLEMENTED' ? null : trimmedText;
}

export function parseInteger(text) {
  const value = parseInt(text, 10);
  return Number.isNaN(value) || value === UNIMPLEMENTED_COUNTER ? null : value;
}

/** For quantities where devices send zero or -1 to mean unknown. */
export function parsePositiveInteger(text) {
  const value = parseInteger(text);
  return value > 0 ? value : null;
}

export function parseBoolean(text) {
  return /^\s*(1|true|yes)\s*$/i.test(text);
}

export function parseCommaSeparatedList(text) {
  return (parseText(text) ?? '')
    .split(',')
    .map(entry => entry.trim())
    .filter(Boolean);
}

/**
 * Converts `H+:MM:SS[.F+]` or `H+:MM:SS.F0/F1` to seconds. A bare integer has
 * no defined unit and gives null.
 */
export function parseDuration(text) {
  const match = text ? DURATION_PATTERN.exec(text.trim()) : null;
  if (!match) {
    return null;
  }
  const seconds = match[4] ? parseInt(match[3], 10) : Number(match[3]);
  return Number(match[1] ?? 0) * 3600 + Number(match[2]) * 60 + seconds;
}

/** Formats `durationSec` as `H:MM:SS`, the one form that every renderer reads. */
export function formatUpnpDuration(durationSec) {
  const wholeSeconds = Math.max(0, Math.floor(durationSec));
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = String(Math.floor(wholeSeconds / 60) % 60).padStart(2, '0');
  const seconds = String(wholeSeconds % 60).padStart(2, '0');
  return `${hours}:${minutes}:${seconds}`;
}

/** Converts "44100", "44.1" or "44.1 kHz" to hertz. */
export function parseSampleRate(text) {
  const value = parseFloat(text);
  if (!(value > 0)) {
    return null;
  }
  return Math.round(value < 1000 ? value * 1000 : value);
}
