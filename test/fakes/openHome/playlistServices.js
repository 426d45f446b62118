import { Buffer } from 'buffer';
import { parseBoolean } from '../renderer/renderingControlService';
import { formatElements, formatParent } from '../upnp/xml';
import {
  createGetter,
  createOpenHomeService,
  createQuery,
  createSetter,
} from './openHomeService';

const CODEC_NAMES = {
  'audio/mpeg': 'MP3',
  'audio/mp4': 'AAC',
  'audio/wav': 'WAV',
};

function encodeIdArray(entries) {
  const bytes = Buffer.alloc(entries.length * 4);
  entries.forEach(({ id }, index) => bytes.writeUInt32BE(id, index * 4));
  return bytes.toString('base64');
}

function formatTrackList(entries, idList) {
  const elements = idList
    .split(' ')
    .map(id => entries.find(entry => entry.id === Number(id)))
    .filter(Boolean)
    .map(({ id, uri, metadata }) =>
      formatParent(
        'Entry',
        formatElements({ Id: id, Uri: uri, Metadata: metadata }),
      ),
    );
  return formatParent('TrackList', elements);
}

export function createPlaylistService({ options, playlist }) {
  const { entries, modes } = playlist;
  const getCurrentId = () => playlist.getCurrentEntry()?.id ?? 0;
  const createModeSetter = key =>
    createSetter(value => {
      modes[key] = parseBoolean(value);
      service.notifyChange();
    });

  const service = createOpenHomeService({
    name: 'Playlist',
    reset: playlist.deleteAll,
    getEventProperties: () => ({
      TransportState: playlist.getTransportState(),
      Repeat: modes.isRepeatEnabled,
      Shuffle: modes.isShuffleEnabled,
      Id: getCurrentId(),
      IdArray: encodeIdArray(entries),
      TracksMax: options.maxTrackCount,
    }),
    actions: {
      Play: { handle: playlist.play },
      Pause: { handle: playlist.pause },
      Stop: { handle: playlist.stop },
      Next: { handle: () => playlist.skipBy(1) },
      Previous: { handle: () => playlist.skipBy(-1) },
      SeekId: createSetter(playlist.playEntry),
      SeekIndex: createSetter(index => playlist.playEntry(entries[index]?.id)),
      SeekSecondAbsolute: createSetter(value => playlist.seek(Number(value))),
      TransportState: createGetter(playlist.getTransportState),
      Id: createGetter(getCurrentId),
      Repeat: createGetter(() => modes.isRepeatEnabled),
      SetRepeat: createModeSetter('isRepeatEnabled'),
      Shuffle: createGetter(() => modes.isShuffleEnabled),
      SetShuffle: createModeSetter('isShuffleEnabled'),
      TracksMax: createGetter(() => options.maxTrackCount),
      ProtocolInfo: createGetter(() =>
        options.sinkMimeTypes.map(type => `http-get:*:${type}:*`).join(','),
      ),
      Insert: {
        inputs: ['AfterId', 'Uri', 'Metadata'],
        outputs: ['NewId'],
        handle: ({ AfterId: afterId, Uri: uri, Metadata: metadata }) => ({
          NewId: playlist.insertEntry({ afterId, uri, metadata }),
        }),
      },
      DeleteId: createSetter(playlist.deleteEntry),
      DeleteAll: { handle: playlist.deleteAll },
      IdArray: createQuery(() => ({
        Token: playlist.getChangeToken(),
        Array: encodeIdArray(entries),
      })),
      IdArrayChanged: {
        inputs: ['Token'],
        outputs: ['Value'],
        handle: ({ Token }) => ({
          Value: Number(Token) !== playlist.getChangeToken(),
        }),
      },
      Read: {
        inputs: ['Id'],
        outputs: ['Uri', 'Metadata'],
        handle({ Id }) {
          const { uri, metadata } = playlist.getEntry(Id);
          return { Uri: uri, Metadata: metadata };
        },
      },
      ReadList: {
        inputs: ['IdList'],
        outputs: ['TrackList'],
        handle: ({ IdList }) => ({
          TrackList: formatTrackList(entries, IdList),
        }),
      },
    },
  });
  return service;
}

export function createInfoService(playlist) {
  function getTrack() {
    const { uri = '', metadata = '' } = playlist.getCurrentEntry() ?? {};
    return { Uri: uri, Metadata: metadata };
  }

  function getDetails() {
    const item = playlist.getAudibleItem();
    const codecName = item
      ? (item.codec ?? CODEC_NAMES[item.mimeType] ?? 'FLAC')
      : '';
    return {
      Duration: Math.floor(item?.durationSec ?? 0),
      BitRate: 2 * (item?.sampleRateHz ?? 0) * (item?.bitDepth ?? 0),
      BitDepth: item?.bitDepth ?? 0,
      SampleRate: item?.sampleRateHz ?? 0,
      Lossless: Boolean(item?.bitDepth),
      CodecName: codecName,
    };
  }

  return createOpenHomeService({
    name: 'Info',
    getEventProperties: () => ({ ...getTrack(), ...getDetails() }),
    actions: { Track: createQuery(getTrack), Details: createQuery(getDetails) },
  });
}

export function createTimeService(playlist) {
  const getTime = () => ({
    TrackCount: playlist.getStartCount(),
    Duration: Math.floor(playlist.getAudibleItem()?.durationSec ?? 0),
    Seconds: Math.floor(playlist.getPositionSec()),
  });
  return createOpenHomeService({
    name: 'Time',
    getEventProperties: getTime,
    actions: { Time: createQuery(getTime) },
  });
}
