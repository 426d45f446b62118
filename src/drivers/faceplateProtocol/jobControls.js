import { resolveMediaUrl } from '../../upnp/urls';
import {
  parseBoolean,
  parsePositiveInteger,
  parseText,
} from '../../upnp/values';
import { findChild, findChildren, getChildText } from '../../upnp/xml/elements';
import { parseXml } from '../../upnp/xml/parseXml';
import { parseCount, readEnum } from './outputValues';

const JOB_STATUSES = [
  'idle',
  'reading',
  'ripping',
  'done',
  'cancelled',
  'failed',
];
const RIP_FORMATS = ['flac', 'wav', 'mp3'];
const SOURCE_TYPES = ['usb', 'backup'];
const MAX_DISC_TRACK_COUNT = 99;

const parseRoot = (xml, name) => findChild(parseXml(xml ?? ''), name);
const readInteger = (element, name) =>
  parsePositiveInteger(getChildText(element, name));

/** @returns {?DiscAlbum} */
function parseAlbum(xml, baseUrl) {
  const album = parseRoot(xml, 'album');
  return (
    album && {
      title: getChildText(album, 'title'),
      artist: getChildText(album, 'artist'),
      year: readInteger(album, 'year'),
      artUrl: resolveMediaUrl(getChildText(album, 'artUrl'), baseUrl),
      tracks: findChildren(album, 'track')
        .slice(0, MAX_DISC_TRACK_COUNT)
        .map(track => ({
          title: getChildText(track, 'title'),
          durationSec: readInteger(track, 'durationSec'),
        })),
    }
  );
}

/** @returns {ImportSource} */
function parseSource(source) {
  return {
    id: getChildText(source, 'id'),
    type: getChildText(source, 'type'),
    name: getChildText(source, 'name'),
    fileCount: readInteger(source, 'fileCount'),
    sizeBytes: readInteger(source, 'sizeBytes'),
  };
}

const isUsableSource = ({ id, type, name }) =>
  Boolean(id && name) && SOURCE_TYPES.includes(type);

/** @returns {JobsControl} */
export function createJobsControl(invoke, baseUrl) {
  return {
    async getJob() {
      const outputs = await invoke('GetJob');
      const status = readEnum(outputs, 'Status', JOB_STATUSES);
      if (status === 'idle') {
        return null;
      }
      const kind = readEnum(outputs, 'Kind', ['rip', 'import']);
      const totalCount = parseCount(outputs.TotalCount);
      const doneCount = parseCount(outputs.DoneCount, totalCount);
      const source = parseRoot(outputs.Subject, 'source');
      return {
        id: parseText(outputs.JobID),
        requestId: parseText(outputs.RequestID),
        kind,
        status,
        doneCount,
        totalCount,
        skippedCount: parseCount(outputs.SkippedCount, doneCount),
        currentPercent: parseCount(outputs.CurrentPercent, 100),
        currentName: parseText(outputs.CurrentName),
        failureCause: parseText(outputs.FailureCause),
        format:
          kind === 'rip' ? readEnum(outputs, 'Format', RIP_FORMATS) : null,
        album: parseAlbum(outputs.Subject, baseUrl),
        source: source && parseSource(source),
      };
    },
    cancelJob: jobId => invoke('CancelJob', { JobID: jobId }),
  };
}

/** @returns {RipControl} */
export function createRipControl(invoke, baseUrl) {
  return {
    async getDisc() {
      const outputs = await invoke('GetDisc');
      const status = readEnum(outputs, 'Status', [
        'noDisc',
        'reading',
        'ready',
      ]);
      if (status !== 'ready') {
        return { status };
      }
      return {
        status,
        id: parseText(outputs.DiscID),
        isIdentified: parseBoolean(outputs.Identified),
        album: parseAlbum(outputs.Album, baseUrl),
      };
    },
    async getDefaults() {
      const outputs = await invoke('GetRipDefaults');
      return {
        format: readEnum(outputs, 'Format', RIP_FORMATS),
        ejectsWhenDone: parseBoolean(outputs.EjectWhenDone),
      };
    },
    setDefaults: ({ format, ejectsWhenDone }) =>
      invoke('SetRipDefaults', {
        Format: format,
        EjectWhenDone: ejectsWhenDone,
      }),
    start: ({ requestId, discId, format }) =>
      invoke('StartRip', {
        RequestID: requestId,
        DiscID: discId,
        Format: format,
      }),
  };
}

/** @returns {ImportControl} */
export function createImportControl(invoke) {
  return {
    async listSources() {
      const outputs = await invoke('ListSources');
      return findChildren(parseRoot(outputs.Sources, 'sources'), 'source')
        .map(parseSource)
        .filter(isUsableSource);
    },
    start: ({ requestId, sourceId }) =>
      invoke('StartImport', { RequestID: requestId, SourceID: sourceId }),
  };
}
