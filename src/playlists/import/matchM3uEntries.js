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
  await forEachEntry(m3uEntries, signal, async (m3uEntry, index) => {
    onProgress?.({ phase: 'matching', completedCount: index, totalCount });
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
  });
  const offlineServerNames = [...(sources?.offlineServerNames ?? [])];
  return { entries, problems, offlineServerNames };
}
