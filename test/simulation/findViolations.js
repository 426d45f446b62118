// An edit that races with a track change may let the old successor sound briefly.
const MAX_RACE_MS = 2500;
// After a longer silence, only the listener may start music.
const MAX_AUTOMATIC_GAP_MS = 60000;
const CONTEXT_MS = 100000;

const isDuring = ({ startMs, endMs }, timeMs, marginMs) =>
  timeMs >= startMs && timeMs <= endMs + marginMs;

function isInterruptionExplained({ startedAtMs, endedAtMs }, events) {
  return events.some(event => {
    if (event.name.startsWith('edit')) {
      return (
        isDuring(event, endedAtMs, MAX_RACE_MS) &&
        endedAtMs - startedAtMs <= MAX_RACE_MS
      );
    }
    return (
      ['skip', 'deviceRestart'].includes(event.name) &&
      isDuring(event, endedAtMs, MAX_RACE_MS)
    );
  });
}

/**
 * Matches completed tracks to queue entries, where an abandoned entry may be
 * absent. Returns the first track that matches under no such choice, if any.
 */
function findMisplacedTrack(completedTracks, entries, abandonedEntryIds) {
  let indexes = [0];
  for (const track of completedTracks) {
    const candidates = new Set(indexes);
    for (const index of candidates) {
      if (abandonedEntryIds.has(entries[index]?.id)) {
        candidates.add(index + 1);
      }
    }
    const expectedTitle = entries[indexes[0]]?.track.title;
    indexes = [...candidates]
      .filter(index => entries[index]?.track.title === track.title)
      .map(index => index + 1);
    if (indexes.length === 0) {
      return { track, expectedTitle };
    }
  }
  return null;
}

/** Lists the entries that the app added to the queue or dropped from it by itself. */
function listUnrequestedChanges({ getQueue, expectedEntryIds }) {
  const entryIds = new Set(getQueue().entries.map(({ id }) => id));
  return [
    ...[...entryIds]
      .filter(id => !expectedEntryIds.has(id))
      .map(id => `added entry ${id}`),
    ...[...expectedEntryIds]
      .filter(id => !entryIds.has(id))
      .map(id => `dropped entry ${id}`),
  ];
}

function listUnrequestedStarts({ renderer: { history }, events }) {
  const requests = events.filter(({ name }) =>
    /^(prompt|pause|skip)/.test(name),
  );
  return history.slice(1).filter(({ startedAtMs }, previousIndex) => {
    const { endedAtMs } = history[previousIndex];
    return (
      startedAtMs - endedAtMs > MAX_AUTOMATIC_GAP_MS &&
      !requests.some(
        ({ startMs, endMs = startMs }) =>
          endMs >= endedAtMs && startMs <= startedAtMs,
      )
    );
  });
}

function describeContext({ renderer, events }, timeMs) {
  const tracks = renderer.history.map(track => ({
    startMs: track.startedAtMs,
    endMs: track.endedAtMs,
    name: `plays ${track.title} (${track.durationSec} s, ${track.endReason})`,
  }));
  return [...events, ...tracks]
    .filter(
      ({ startMs }) => startMs > timeMs - CONTEXT_MS && startMs < timeMs + 5000,
    )
    .sort((first, second) => first.startMs - second.startMs)
    .map(
      ({ startMs, endMs, name }) =>
        `${startMs - timeMs} to ${(endMs ?? startMs) - timeMs} ms: ${name}`,
    );
}

/** Compares what was audible with the queue. Each violation has its timeline. */
export function findViolations(simulation) {
  const { renderer, events, stalls, abandonedEntryIds } = simulation;
  const listTracks = reason =>
    renderer.history.filter(({ endReason }) => endReason === reason);
  const misplaced = findMisplacedTrack(
    listTracks('completed'),
    simulation.getQueue().entries,
    abandonedEntryIds,
  );
  const violations = [
    ...stalls.map(timeMs => ['stalled without a message', timeMs]),
    ...listUnrequestedChanges(simulation).map(problem => [problem, Date.now()]),
    ...listUnrequestedStarts(simulation).map(track => [
      `started ${track.title} unasked`,
      track.startedAtMs,
    ]),
    ...listTracks('interrupted')
      .filter(track => !isInterruptionExplained(track, events))
      .map(track => [`cut off ${track.title}`, track.endedAtMs]),
  ];
  if (misplaced) {
    const { track, expectedTitle } = misplaced;
    violations.push([
      `played ${track.title}, expected ${expectedTitle}`,
      track.startedAtMs,
    ]);
  }
  return violations.map(([problem, timeMs]) => ({
    problem,
    timeMs,
    timeline: describeContext(simulation, timeMs),
  }));
}
