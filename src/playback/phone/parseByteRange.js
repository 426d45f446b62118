const SINGLE_RANGE = /^bytes=[ \t]*(\d*)-(\d*)$/i;

/**
 * Interprets a Range header for a file of `sizeBytes`. As RFC 9110 allows, a
 * malformed header and a list of ranges select the whole file.
 *
 * @returns {{status: 200|206, start: number, length: number}|{status: 416}}
 */
export function parseByteRange(header, sizeBytes) {
  const [, firstText, lastText] = SINGLE_RANGE.exec(header ?? '') ?? [];
  const isReversed =
    firstText && lastText && Number(lastText) < Number(firstText);
  if ((!firstText && !lastText) || isReversed) {
    return { status: 200, start: 0, length: sizeBytes };
  }
  const start = firstText
    ? Number(firstText)
    : Math.max(0, sizeBytes - Number(lastText));
  if (start >= sizeBytes) {
    return { status: 416 };
  }
  const end =
    firstText && lastText
      ? Math.min(Number(lastText) + 1, sizeBytes)
      : sizeBytes;
  return { status: 206, start, length: end - start };
}
