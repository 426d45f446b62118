const WORK_PATTERNS = [
  /^(.{8,}?)(?::| [-–—]) ([IVX]+\. .+)$/,
  /^(.{8,}): (.+)$/,
];

/**
 * Splits `Symphony No. 9 in E minor, Op. 95: II. Largo` into `{work, part}`.
 * Returns null for a title without such a separator.
 */
export function parseWorkTitle(title) {
  const match = WORK_PATTERNS.map(pattern => pattern.exec(title)).find(Boolean);
  return match ? { work: match[1], part: match[2] } : null;
}
