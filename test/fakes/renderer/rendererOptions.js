/** A renderer without quirks. `upnpDevice.js` lists the options of every device. */
export const DEFAULT_RENDERER_OPTIONS = {
  name: 'Renderer',
  modelName: 'Network renderer',
  deviceType: 'urn:schemas-upnp-org:device:MediaRenderer:1',
  serviceVersion: 1,
  sinkMimeTypes: ['audio/flac', 'audio/mpeg', 'audio/mp4', 'audio/wav'],

  /** False plays any URI for the duration in its metadata, without a request. */
  fetchesMedia: true,
  sendsHeadRequest: false,
  /** An unreadable URI gives 'fault' 716, a 'stall' in PLAYING at 0, or an 'error' status. */
  missingMediaBehavior: 'fault',
  /** SetAVTransportURI gives 714 without `protocolInfo`. */
  requiresProtocolInfo: false,
  /** SetAVTransportURI gives 714 for a MIME type outside `sinkMimeTypes`. */
  requiresListedMimeType: false,
  maxUriLength: Infinity,
  /** SetAVTransportURI gives 705 unless stopped. */
  requiresStopBeforeLoad: false,
  startsWithoutPlay: false,

  /** Time in TRANSITIONING after Play, during which Pause and Seek give 701. */
  transitionMs: 0,
  /** Play answers only when the transition has ended. */
  answersPlayAfterTransition: false,
  faultsOnPlayWhilePlaying: false,
  faultsOnStopWithoutMedia: false,
  /** Stop answers at once, takes this long, and discards a URI set meanwhile. */
  stopDelayMs: 0,
  supportsPause: true,
  supportsSeek: true,
  /** False omits Next, Previous and SetPlayMode; true advertises them, and they fault. */
  advertisesNext: true,
  unknownActionFaultCode: 401,

  supportsNextUri: true,
  /** SetNextAVTransportURI 'works', is 'ignored', or makes the track end 'stall'. */
  nextUriBehavior: 'works',
  /** TrackURI shows the next URI this long before it is audible. */
  nextUriLeadMs: 0,
  /** At the end of a track: 'keepUri', 'clearUri' (position kept) or 'overrun' (never stops). */
  trackEndBehavior: 'keepUri',

  /** 'seconds', 'milliseconds', 'zero' or 'notImplemented'. */
  positionFormat: 'seconds',
  reportsDuration: true,
  /** TrackMetaData is 'kept', 'fromFile', 'malformed' or 'notImplemented'. */
  metadataBehavior: 'kept',
  /** A fixed CurrentTransportActions value. */
  transportActions: null,

  hasVolume: true,
  volume: 30,
  volumeRange: { minimum: 0, maximum: 100, step: 1 },
  /** A fixed GetVolume result, for example -1. */
  reportedVolume: null,
  /** A mute sets the volume to 0, and an unmute leaves it there. */
  resetsVolumeOnMute: false,
  unmutesOnSetVolume: false,
  /** `{minimum, maximum, step}` adds bass and treble to RenderingControl. */
  toneRange: null,
};

/** Behavior measured on gmediarender 0.1 and Rygel 0.42. */
export const RENDERER_PROFILES = {
  gmediarender: {
    sinkMimeTypes: ['audio/x-flac', 'audio/mpeg', 'audio/x-wav', 'audio/x-m4a'],
    missingMediaBehavior: 'stall',
    advertisesNext: false,
    unknownActionFaultCode: 501,
    nextUriLeadMs: 1150,
    trackEndBehavior: 'clearUri',
    metadataBehavior: 'fromFile',
    unmutesOnSetVolume: true,
  },
  rygel: {
    deviceType: 'urn:schemas-upnp-org:device:MediaRenderer:2',
    serviceVersion: 2,
    sinkMimeTypes: ['audio/flac', 'audio/x-flac', 'audio/mpeg', 'audio/x-wav'],
    sendsHeadRequest: true,
    faultsOnPlayWhilePlaying: true,
    positionFormat: 'milliseconds',
    eventDelayMs: 150,
    resetsVolumeOnMute: true,
  },
};
