export const REQUEST_TIMEOUT_MS = 5000;
export const MAX_RESPONSE_BYTES = 16 * 1024 * 1024;
export const MAX_XML_DEPTH = 64;
