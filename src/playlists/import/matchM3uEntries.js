import { sleep } from '../../lib/async';
import { adoptSnapshot } from './adoptSnapshot';
import { buildEntryHints } from './buildEntryHints';
import { createCandidateSources } from './createCandidateSources';
import { selectEntryMatch } from './selectEntryMatch';
import { createUndecidedTrack } from './undecidedTrack';

const ENTRIES_PER_YIELD = 100;

/**
 * An entry of the file that does not play yet.
 *
 * @typedef {object} ImportProblem
 * @property {number} lineNumber
 * @property {string} text The entry's label or location.
 * @property {'notFound'|'ambiguous'} status
 * @property {boolean} isKept Whether the playlist holds a marked entry for it.
 */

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
  for (const [index, m3uEntry] of m3uEntries.entries()) {
    if ((index + 1) % ENTRIES_PER_YIELD === 0) {
      // Matching in memory never waits, which would block drawing and Cancel.
      await sleep(0, signal);
    }
    if (signal?.aborted) {
      break;
    }
    onProgress?.({ completedCount: index, totalCount: m3uEntries.length });
    const entry = m3uEntry.snapshot
      ? await adoptSnapshot(m3uEntry.snapshot, options)
      : await matchForeignEntry(m3uEntry, sources);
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
  }
  const offlineServerNames = [...(sources?.offlineServerNames ?? [])];
  return { entries, problems, offlineServerNames };
}
