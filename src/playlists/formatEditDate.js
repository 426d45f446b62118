const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(
  ' ',
);

/** Formats a local date as `today`, `yesterday`, `4 Jan` or `28 Dec 2024`. */
export function formatEditDate(timeMs, nowMs = Date.now()) {
  const date = new Date(timeMs);
  const now = new Date(nowMs);
  const [year, month, day] = [now.getFullYear(), now.getMonth(), now.getDate()];
  if (date.toDateString() === now.toDateString()) {
    return 'today';
  }
  if (date.toDateString() === new Date(year, month, day - 1).toDateString()) {
    return 'yesterday';
  }
  const dayAndMonth = `${date.getDate()} ${MONTH_NAMES[date.getMonth()]}`;
  const isWithinYear = date > new Date(year, month - 11, 1) && date < now;
  return isWithinYear ? dayAndMonth : `${dayAndMonth} ${date.getFullYear()}`;
}
