/**
 * Yields each entry after `index` once, wrapping to the start under repeat
 * all. The entry at `index` itself is not yielded.
 */
export function* iterateFollowingEntries(queue, index) {
  const { entries, repeat } = queue;
  const endIndex = repeat === 'all' ? index + entries.length : entries.length;
  for (let nextIndex = index + 1; nextIndex < endIndex; nextIndex += 1) {
    yield entries[nextIndex % entries.length];
  }
}

/** Returns the entry that the Next button selects, or null. */
export function getNextEntry(queue) {
  const { entries, currentIndex, repeat } = queue;
  const wrappedEntry = repeat === 'off' ? null : entries[0];
  return entries[currentIndex + 1] ?? wrappedEntry ?? null;
}

/** Returns the entry that the Previous button selects, or null. */
export function getPreviousEntry(queue) {
  const { entries, currentIndex, repeat } = queue;
  const wrappedEntry = repeat === 'all' ? entries[entries.length - 1] : null;
  return entries[currentIndex - 1] ?? wrappedEntry ?? null;
}

/** Returns the entry that plays when the current one ends, or null. */
export function getSuccessorEntry(queue) {
  return queue.repeat === 'one'
    ? (queue.entries[queue.currentIndex] ?? null)
    : getNextEntry(queue);
}
