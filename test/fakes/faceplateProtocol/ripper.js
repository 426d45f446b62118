import { formatElements, formatParent } from '../upnp/xml';
import { addFaceplateService, assertOrFault } from './faceplateService';

const TAGS_BY_FORMAT = {
  flac: { mimeType: 'audio/flac' },
  wav: { mimeType: 'audio/wav' },
  mp3: { mimeType: 'audio/mpeg', bitDepth: null },
};

function formatAlbum({ tracks, isIdentified }) {
  const { album, artist, year, artUrl } = tracks[0];
  const formatTrack = ({ title, durationSec }) =>
    formatParent(
      'track',
      formatElements({ title: isIdentified ? title : null, durationSec }),
    );
  return formatParent('album', [
    isIdentified ? formatElements({ title: album, artist, year, artUrl }) : '',
    ...tracks.map(formatTrack),
  ]);
}

const createUntaggedTrack = ({ durationSec }, index) => ({
  title: `Track ${index + 1}`,
  artist: 'Unknown artist',
  album: 'Unknown album',
  genre: null,
  year: null,
  trackNumber: index + 1,
  durationSec,
});

/** Adds the Ripper service to `server`, and returns the controls of its drive. */
export function addRipper(server, jobRunner, options) {
  const ripDefaults = { format: options.defaultFormat, ejectsWhenDone: false };
  let disc = null;
  let discCount = 0;

  const isDiscReady = () => disc !== null && Date.now() >= disc.readyAtMs;

  function ejectDisc() {
    disc = null;
    if (jobRunner.getJob()?.kind === 'rip') {
      jobRunner.failJob('discEjected');
    }
  }

  function insertDisc(tracks, { isIdentified = true, readMs = 0 } = {}) {
    ejectDisc();
    discCount += 1;
    const readyAtMs = Date.now() + readMs;
    disc = { id: `disc-${discCount}`, tracks, isIdentified, readyAtMs };
  }

  function describeDisc() {
    if (!isDiscReady()) {
      return { Status: disc ? 'reading' : 'noDisc', Identified: 0 };
    }
    return {
      Status: 'ready',
      DiscID: disc.id,
      Identified: Number(disc.isIdentified),
      Album: formatAlbum(disc),
    };
  }

  function startRip({ RequestID, DiscID, Format }) {
    assertOrFault(Format in TAGS_BY_FORMAT, 'invalidValue');
    assertOrFault(!jobRunner.isBusy(), 'busy');
    assertOrFault(isDiscReady() && disc.id === DiscID, 'noMedia');
    const tracks = disc.isIdentified
      ? disc.tracks
      : disc.tracks.map(createUntaggedTrack);
    return jobRunner.startJob({
      kind: 'rip',
      requestId: RequestID,
      format: Format,
      tracks: tracks.map(track => ({ ...track, ...TAGS_BY_FORMAT[Format] })),
      trackMs: options.ripTrackMs,
      subject: formatAlbum(disc),
      onDone: () => ripDefaults.ejectsWhenDone && ejectDisc(),
    });
  }

  function setRipDefaults({ Format, EjectWhenDone }) {
    assertOrFault(Format in TAGS_BY_FORMAT, 'invalidValue');
    ripDefaults.format = Format;
    ripDefaults.ejectsWhenDone = EjectWhenDone === '1';
  }

  addFaceplateService(server, {
    name: 'Ripper',
    actions: {
      GetDisc: {
        outputs: ['Status', 'DiscID', 'Identified', 'Album'],
        handle: describeDisc,
      },
      StartRip: {
        inputs: ['RequestID', 'DiscID', 'Format'],
        outputs: ['JobID'],
        handle: startRip,
      },
      GetRipDefaults: {
        outputs: ['Format', 'EjectWhenDone'],
        handle: () => ({
          Format: ripDefaults.format,
          EjectWhenDone: Number(ripDefaults.ejectsWhenDone),
        }),
      },
      SetRipDefaults: {
        inputs: ['Format', 'EjectWhenDone'],
        handle: setRipDefaults,
      },
    },
  });

  if (options.disc) {
    insertDisc(options.disc);
  }
  return {
    ripDefaults,
    insertDisc,
    ejectDisc,
    startOtherControllerRip: () =>
      startRip({ RequestID: 'other', DiscID: disc?.id, Format: 'flac' }),
    canStartRip: () => isDiscReady() && !jobRunner.isBusy(),
  };
}
