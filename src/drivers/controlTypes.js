/**
 * The interfaces that drivers implement. Every method returns a promise unless
 * its type says otherwise, and rejects with an error that has a string `code`.
 */

/**
 * @typedef {object} DriverContext
 * @property {Description} description
 * @property {Description[]} relatedDescriptions The other devices of the same
 *   description document.
 * @property {UpnpClient} upnpClient
 * @property {object} http The platform's HTTP client.
 */

/**
 * @callback Driver
 * @param {DriverContext} context
 * @returns {Promise<?{modelClass?: string, controls: Controls}>} Null when the
 *   device does not speak the protocol.
 */

/**
 * Each control is optional.
 *
 * @typedef {object} Controls
 * @property {Output} [output]
 * @property {DeviceQueue} [deviceQueue]
 * @property {VolumeControl} [volume]
 * @property {ToneControl} [tone]
 * @property {{getPower: () => Promise<'on'|'standby'>, setPower: Function}} [power]
 * @property {InputControl} [inputs]
 * @property {MediaControl} [usb]
 * @property {MediaControl} [cd]
 * @property {StreamingControl} [streaming]
 * @property {{getFormat: () => Promise<?{format: ?string, sampleRateHz: ?number, bitDepth: ?number}>}} [format]
 * @property {{minuteOptions: number[], getMinutes: Function, setMinutes: Function}} [sleepTimer]
 *   Zero minutes is off.
 * @property {SettingsControl} [settings]
 * @property {RoomTuningControl} [roomTuning]
 * @property {TagEditingControl} [tagEditing] From here on, see serverControlTypes.js.
 * @property {JobsControl} [jobs]
 * @property {RipControl} [rip]
 * @property {ImportControl} [import]
 * @property {UsbAudioControl} [usbAudio]
 * @property {ServerSettingsControl} [serverSettings]
 */

/**
 * @typedef {object} OutputStatus
 * @property {'stopped'|'playing'|'paused'|'transitioning'} status
 * @property {?string} uri Changes when the device moves to another track.
 * @property {?number} positionSec
 * @property {?number} durationSec
 * @property {?Track} track The device's own metadata.
 * @property {?number} [entryId] The current entry of a DeviceQueue.
 */

/**
 * Plays one track, and knows nothing of the queue, repeat or shuffle.
 *
 * @typedef {object} Output
 * @property {(track: Track) => Promise<{uri: string}>} [loadTrack] `uri` is
 *   what `getStatus` reports for the track. Absent on a streaming source and
 *   beside a DeviceQueue.
 * @property {(track: ?Track) => Promise<{uri: ?string}>} [preloadTrack] Null clears.
 * @property {() => Promise<?string>} [getNextUri]
 * @property {Function} play
 * @property {Function} pause
 * @property {Function} stop
 * @property {(positionSec: number) => Promise} [seek]
 * @property {Function} [skipNext] For media that something else started.
 * @property {Function} [skipPrevious]
 * @property {() => Promise<OutputStatus>} getStatus
 * @property {(onChange: () => void) => () => void} [subscribe] `onChange` is a
 *   hint to read the status now. Returns the unsubscribe function.
 */

/**
 * A queue stored on the device. Entry IDs are positive integers.
 *
 * @typedef {object} DeviceQueue
 * @property {() => Promise<number>} getMaxTrackCount
 * @property {() => Promise<number[]>} getEntryIds
 * @property {(ids: number[]) => Promise<{id: number, uri: string, track: Track}[]>} readEntries
 * @property {(entry: {afterId: ?number, track: Track}) => Promise<{id: number, uri: string}>} insertTrack
 *   An `afterId` of null or zero prepends.
 * @property {(id: number) => Promise} deleteEntry
 * @property {Function} deleteAll
 * @property {(id: number) => Promise} playEntry
 * @property {() => Promise<?number>} getCurrentEntryId
 * @property {(isEnabled: boolean) => Promise} setRepeat
 * @property {(isEnabled: boolean) => Promise} setShuffle
 */

/**
 * @typedef {object} VolumeControl
 * @property {() => Promise<{level: ?number, isMuted: boolean}>} getVolume
 *   `level` is 0 to 100, or null when the reading is unusable.
 * @property {(level: number) => Promise} setLevel
 * @property {(isMuted: boolean) => Promise} setMuted
 * @property {() => ?number} [getLevelBeforeMute] The level that `setMuted` has
 *   reset to 0, as a side effect on some devices.
 * @property {number} stepSize The smallest change of level that the device follows.
 * @property {(onChange: () => void) => () => void} [subscribe]
 */

/**
 * Values are -10 to +10; a band that the device lacks reads null.
 *
 * @typedef {object} ToneControl
 * @property {('bass'|'mid'|'treble')[]} bands
 * @property {() => Promise<{bass: ?number, mid: ?number, treble: ?number}>} getTone
 * @property {(band: string, value: number) => Promise} setBand
 */

/**
 * @typedef {object} Input
 * @property {string} id
 * @property {string} name
 * @property {'network'|'usb'|'cd'|'bluetooth'|'streaming'|'analog'|'digital'|'tuner'|'other'} type
 *   The 'network' input is the one on which `output` plays.
 * @property {boolean} canRename
 */

/**
 * @typedef {object} InputControl
 * @property {() => Promise<Input[]>} listInputs
 * @property {() => Promise<string>} getActiveInputId
 * @property {(id: string) => Promise} selectInput
 */

/**
 * USB memory or a CD.
 *
 * @typedef {object} MediaControl
 * @property {() => Promise<'ready'|'noMedia'|'trayOpen'|'reading'>} getMediaStatus
 * @property {(request: {objectId: string, startingIndex: number, requestedCount: number}) => Promise<Page>} browse
 * @property {Output} output
 * @property {() => boolean} [isListing] While true, the device may answer no
 *   other request, so a failed poll does not mean that it is offline.
 */

/**
 * @typedef {object} StreamingControl
 * @property {string} serviceName
 * @property {string} appUrl
 * @property {() => Promise<'linked'|'notLinked'|'unknown'>} getLinkStatus
 * @property {Output} output
 */

/**
 * A setter exists only when the device has that setting.
 *
 * @typedef {object} SettingsControl
 * @property {() => Promise<object>} getSettings Any of
 *   `standbyMode` and `standbyModes` ('off', 'on', 'auto'), `isAutoOffEnabled`,
 *   `brightness` and `brightnessRange` (`{min, max, step}`; -1 is automatic).
 * @property {number} maxNameBytes
 * @property {() => Promise<?string>} [getDeviceName] Read on every poll.
 * @property {(name: string) => Promise} [setDeviceName]
 * @property {(id: string, name: string) => Promise} [setInputName]
 * @property {(mode: string) => Promise} [setStandbyMode]
 * @property {(isEnabled: boolean) => Promise} [setAutoOff]
 * @property {(brightness: number) => Promise} [setBrightness]
 */

/**
 * @typedef {object} RoomTuningControl
 * @property {() => Promise<{mode: string, hasMeasurement: boolean, measurement: {status: string, progressPercent: number, failureCause: ?string}}>} getStatus
 * @property {(mode: 'off'|'freeStanding'|'nearWall'|'corner'|'measured') => Promise} setMode
 * @property {Function} startMeasurement
 * @property {Function} cancelMeasurement
 */

export {};
