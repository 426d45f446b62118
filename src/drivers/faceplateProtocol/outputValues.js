import { UpnpInvalidResponseError } from '../../upnp/errors';
import { parseInteger, parseText } from '../../upnp/values';

/** Returns the output argument `name`, which must be one of `allowedValues`. */
export function readEnum(outputs, name, allowedValues) {
  const value = parseText(outputs[name]);
  if (!allowedValues.includes(value)) {
    throw new UpnpInvalidResponseError(
      `${name}=${value} is not one of ${allowedValues.join(', ')}`,
    );
  }
  return value;
}

/** Converts `text` to an integer from 0 to `max`; unreadable text gives 0. */
export function parseCount(text, max = Number.MAX_SAFE_INTEGER) {
  return Math.min(Math.max(parseInteger(text) ?? 0, 0), max);
}
