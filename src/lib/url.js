// React Native's own URL misresolves relative paths. This WHATWG implementation
// imports nothing from React Native, so it also runs in the CLI.
import { URL } from 'whatwg-url-minimum';

/**
 * Parses `text`, resolved against `baseUrl` when given. Returns null unless the
 * result is a valid http or https URL.
 */
export function parseHttpUrl(text, baseUrl) {
  const url = URL.parse(text, baseUrl);
  return url?.protocol === 'http:' || url?.protocol === 'https:' ? url : null;
}
