import { parseHttpUrl } from '../lib/url';

const HTTP_URL_PATTERN = /^https?:\/\//i;

export function isHttpUrl(text) {
  return HTTP_URL_PATTERN.test(text);
}

/** Resolves `reference` against `baseUrl`; null unless the result is HTTP(S). */
export function resolveHttpUrl(reference, baseUrl) {
  return parseHttpUrl(reference, baseUrl)?.href ?? null;
}

/**
 * Like `resolveHttpUrl`, but leaves an absolute URL exactly as the server spelt
 * it. That also keeps URL parsing, which is slow, out of large Browse results.
 */
export function resolveMediaUrl(reference, baseUrl) {
  if (!reference) {
    return null;
  }
  return isHttpUrl(reference) ? reference : resolveHttpUrl(reference, baseUrl);
}

export function getHost(url) {
  return parseHttpUrl(url).hostname;
}

export function replaceHost(url, host) {
  const parsedUrl = parseHttpUrl(url);
  parsedUrl.hostname = host;
  return parsedUrl.href;
}
