import { formatTrackMetadata } from '../upnp/didl';
import { UpnpFault } from '../upnp/soap';
import { formatTime, parseTime } from '../upnp/time';
import { createUpnpService, formatLastChange } from '../upnp/upnpService';

const NOT_IMPLEMENTED = 'NOT_IMPLEMENTED';
const UNKNOWN_COUNT = 2147483647;

const TRANSPORT_ACTIONS = {
  NO_MEDIA_PRESENT: '',
  STOPPED: 'Play',
  TRANSITIONING: 'Stop',
  PLAYING: 'Pause,Stop,Seek',
  PAUSED_PLAYBACK: 'Play,Stop,Seek',
};

const POSITION_FORMATTERS = {
  seconds: seconds => formatTime(seconds),
  milliseconds: seconds => formatTime(seconds, { hasFraction: true }),
  zero: () => formatTime(0),
  notImplemented: () => NOT_IMPLEMENTED,
};

const METADATA_FORMATTERS = {
  kept: media => media.metadata,
  fromFile: ({ item, metadata }) =>
    item ? formatTrackMetadata(item) : metadata,
  malformed: media => media.metadata.slice(0, media.metadata.length / 2),
  notImplemented: () => NOT_IMPLEMENTED,
};

/** Returns the values of all output arguments, by name. */
function getOutputValues(transport, options) {
  const { state, hasError, media, nextMedia, positionSec, durationSec } =
    transport.getSnapshot();
  const duration = formatTime(options.reportsDuration ? durationSec : 0);
  const metadata = media
    ? METADATA_FORMATTERS[options.metadataBehavior](media)
    : '';
  return {
    CurrentTransportState: state,
    CurrentTransportStatus: hasError ? 'ERROR_OCCURRED' : 'OK',
    CurrentSpeed: 1,
    Track: media ? 1 : 0,
    TrackDuration: duration,
    TrackMetaData: metadata,
    TrackURI: media?.uri ?? '',
    RelTime: POSITION_FORMATTERS[options.positionFormat](positionSec),
    AbsTime: NOT_IMPLEMENTED,
    RelCount: UNKNOWN_COUNT,
    AbsCount: UNKNOWN_COUNT,
    NrTracks: media ? 1 : 0,
    MediaDuration: duration,
    CurrentURI: media?.uri,
    CurrentURIMetaData: metadata,
    NextURI: nextMedia?.uri ?? '',
    NextURIMetaData: nextMedia?.metadata,
    PlayMedium: 'NETWORK',
    RecordMedium: NOT_IMPLEMENTED,
    WriteStatus: NOT_IMPLEMENTED,
    Actions: options.transportActions ?? TRANSPORT_ACTIONS[state],
  };
}

const createCommand = (inputs, handle) => ({
  inputs: ['InstanceID', ...inputs],
  handle,
});

const createRefusal = (inputs, faultCode, description) =>
  createCommand(inputs, () => {
    throw new UpnpFault(faultCode, description);
  });

export function createAvTransportService({ options, transport }) {
  const createQuery = outputs => ({
    inputs: ['InstanceID'],
    outputs,
    handle: () => getOutputValues(transport, options),
  });
  const skipRefusal =
    options.advertisesNext && createRefusal([], 711, 'Illegal seek target');

  function seek({ Unit, Target }) {
    if (Unit !== 'REL_TIME') {
      throw new UpnpFault(710, 'Seek mode not supported');
    }
    transport.seek(parseTime(Target));
  }

  function getEventProperties() {
    const values = getOutputValues(transport, options);
    return {
      LastChange: formatLastChange('AVT', {
        TransportState: values.CurrentTransportState,
        TransportStatus: values.CurrentTransportStatus,
        AVTransportURI: values.TrackURI,
        CurrentTrackURI: values.TrackURI,
        CurrentTrackDuration: values.TrackDuration,
        CurrentTrackMetaData: values.TrackMetaData,
        NextAVTransportURI: values.NextURI,
      }),
    };
  }

  return createUpnpService({
    name: 'AVTransport',
    version: options.serviceVersion,
    unknownActionFaultCode: options.unknownActionFaultCode,
    getEventProperties,
    reset: transport.reset,
    stateVariables: {
      A_ARG_TYPE_SeekMode: {
        allowedValues: ['REL_TIME', 'TRACK_NR'],
        argumentNames: ['Unit'],
      },
    },
    actions: {
      SetAVTransportURI: createCommand(
        ['CurrentURI', 'CurrentURIMetaData'],
        args => transport.setUri(args.CurrentURI, args.CurrentURIMetaData),
      ),
      SetNextAVTransportURI:
        options.supportsNextUri &&
        createCommand(['NextURI', 'NextURIMetaData'], args =>
          transport.setNextUri(args.NextURI, args.NextURIMetaData),
        ),
      Play: createCommand(['Speed'], transport.play),
      Pause: options.supportsPause && createCommand([], transport.pause),
      Stop: createCommand([], transport.stop),
      Seek: options.supportsSeek && createCommand(['Unit', 'Target'], seek),
      Next: skipRefusal,
      Previous: skipRefusal,
      SetPlayMode:
        options.advertisesNext &&
        createRefusal(['NewPlayMode'], 712, 'Play mode not supported'),
      GetTransportInfo: createQuery([
        'CurrentTransportState',
        'CurrentTransportStatus',
        'CurrentSpeed',
      ]),
      GetPositionInfo: createQuery([
        'Track',
        'TrackDuration',
        'TrackMetaData',
        'TrackURI',
        'RelTime',
        'AbsTime',
        'RelCount',
        'AbsCount',
      ]),
      GetMediaInfo: createQuery([
        'NrTracks',
        'MediaDuration',
        'CurrentURI',
        'CurrentURIMetaData',
        'NextURI',
        'NextURIMetaData',
        'PlayMedium',
        'RecordMedium',
        'WriteStatus',
      ]),
      GetCurrentTransportActions: createQuery(['Actions']),
    },
  });
}
