import { forEachEntry } from '../forEachEntry';
import { adoptSnapshot } from './adoptSnapshot';
import { buildEntryHints } from './buildEntryHints';
import { createCandidateSources } from './createCandidateSources';
import { selectEntryMatch } from './selectEntryMatch';
import { createUndecidedTrack } from './undecidedTrack';

/**
 * An entry of the file that does not play yet.
 *
 * @typedef {object} ImportProblem
 * @property {number} lineNumber
 * @property {string} text The entry's label or location.
 * @property {'notFound'|'ambiguous'} status
 * @property {boolean} isKept Whether the playlist holds a marked entry for it.
 */

// The next entry is searched for while the containers of earlier ones are read.
const LOOKAHEAD_ENTRY_COUNT = 3;

async function matchForeignEntry(m3uEntry, sources) {
  const hints = buildEntryHints(m3uEntry);
  const candidates = await sources.findCandidates(hints);
  const { status, track } = selectEntryMatch(hints, candidates);
  return {
    track: status === 'ambiguous' ? createUndecidedTrack(track) : track,
    resolutionStatus: status,
  };
}

/**
 * Matches `m3uEntries` against the known sources, in order. Stops early when
 * `signal` aborts.
 *
 * @returns {Promise<{entries: object[], problems: ImportProblem[], offlineServerNames: string[]}>}
 */
export async function matchM3uEntries(m3uEntries, options) {
  const { signal, onProgress } = options;
  const sources = m3uEntries.every(({ snapshot }) => snapshot)
    ? null
    : await createCandidateSources(options);
  const entries = [];
  const problems = [];
  const totalCount = m3uEntries.length;
  const matchesByEntry = new Map();

  function startMatch(m3uEntry) {
    if (!matchesByEntry.has(m3uEntry)) {
      const match = m3uEntry.snapshot
        ? adoptSnapshot(m3uEntry.snapshot, options)
        : matchForeignEntry(m3uEntry, sources);
      // After a cancellation or a failure, a match ahead is never awaited.
      match.catch(() => {});
      matchesByEntry.set(m3uEntry, match);
    }
  }

  await forEachEntry(m3uEntries, signal, async (m3uEntry, index) => {
    onProgress?.({ phase: 'matching', completedCount: index, totalCount });
    m3uEntries
      .slice(index, index + 1 + LOOKAHEAD_ENTRY_COUNT)
      .forEach(startMatch);
    const entry = await matchesByEntry.get(m3uEntry);
    if (entry.track) {
      entries.push(entry);
    }
    if (entry.resolutionStatus !== 'resolved') {
      problems.push({
        lineNumber: m3uEntry.lineNumber,
        text: m3uEntry.label ?? m3uEntry.location,
        status: entry.resolutionStatus,
        isKept: Boolean(entry.track),
      });
    }
  });
  const offlineServerNames = [...(sources?.offlineServerNames ?? [])];
  return { entries, problems, offlineServerNames };
}
