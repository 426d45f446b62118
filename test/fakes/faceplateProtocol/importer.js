import { formatElements, formatParent } from '../upnp/xml';
import { addFaceplateService, assertOrFault } from './faceplateService';

const BYTES_PER_SECOND = 110000;

export const getTotalBytes = tracks =>
  tracks.reduce(
    (total, track) => total + (track.durationSec ?? 180) * BYTES_PER_SECOND,
    0,
  );

const formatSource = ({ id, type, name, tracks }) =>
  formatParent(
    'source',
    formatElements({
      id,
      type,
      name,
      fileCount: tracks.length,
      sizeBytes: getTotalBytes(tracks),
    }),
  );

/** Adds the Importer service to `server`. A source is `{id, type, name, tracks}`. */
export function addImporter(server, jobRunner, options) {
  let sources = options.importSources;

  function startImport({ RequestID, SourceID }) {
    const source = sources.find(({ id }) => id === SourceID);
    assertOrFault(!jobRunner.isBusy(), 'busy');
    assertOrFault(source?.tracks.length > 0, 'noMedia');
    return jobRunner.startJob({
      kind: 'import',
      requestId: RequestID,
      sourceId: source.id,
      tracks: source.tracks,
      trackMs: options.importFileMs,
      subject: formatSource(source),
    });
  }

  addFaceplateService(server, {
    name: 'Importer',
    actions: {
      ListSources: {
        outputs: ['Sources'],
        handle: () => ({
          Sources: formatParent('sources', sources.map(formatSource)),
        }),
      },
      StartImport: {
        inputs: ['RequestID', 'SourceID'],
        outputs: ['JobID'],
        handle: startImport,
      },
    },
  });

  return {
    /** Replaces the sources. An import from a removed one fails. */
    setImportSources(newSources) {
      sources = newSources;
      const sourceId = jobRunner.getJob()?.sourceId;
      if (sourceId && !sources.some(({ id }) => id === sourceId)) {
        jobRunner.failJob('sourceRemoved');
      }
    },
  };
}
