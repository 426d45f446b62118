/**
 * The controls of a music server, under the rules of controlTypes.js. An error
 * with code 'refused' may have a `reason`: 'busy', 'noMedia', 'storageFull' or
 * 'unknownJob'.
 */

/**
 * @typedef {object} DiscAlbum Tags are null for an unidentified disc.
 * @property {?string} title
 * @property {?string} artist
 * @property {?number} year
 * @property {?string} artUrl
 * @property {{title: ?string, durationSec: ?number}[]} tracks
 */

/**
 * @typedef {object} ImportSource
 * @property {string} id
 * @property {'usb'|'backup'} type
 * @property {string} name
 * @property {?number} fileCount
 * @property {?number} sizeBytes
 */

/**
 * @typedef {object} Job The counts are tracks of a rip or files of an import.
 * @property {string} id
 * @property {?string} requestId The value that its start request carried.
 * @property {'rip'|'import'} kind
 * @property {'reading'|'ripping'|'done'|'cancelled'|'failed'} status
 * @property {number} doneCount Includes `skippedCount`.
 * @property {number} totalCount
 * @property {number} skippedCount Files that the library already had.
 * @property {number} currentPercent Progress within the current track or file.
 * @property {?string} currentName
 * @property {?string} failureCause
 * @property {?('flac'|'wav'|'mp3')} format
 * @property {?DiscAlbum} album
 * @property {?ImportSource} source
 */

/**
 * @typedef {object} JobsControl Present whenever `rip` or `import` is.
 * @property {() => Promise<?Job>} getJob The running job, or else the last one.
 * @property {(jobId: string) => Promise} cancelJob
 */

/**
 * @typedef {object} RipControl
 * @property {() => Promise<{status: 'noDisc'|'reading'|'ready', id?: string, isIdentified?: boolean, album?: ?DiscAlbum}>} getDisc
 * @property {() => Promise<{format: string, ejectsWhenDone: boolean}>} getDefaults
 * @property {(defaults: {format: string, ejectsWhenDone: boolean}) => Promise} setDefaults
 * @property {(request: {requestId: string, discId: string, format: string}) => Promise} start
 */

/**
 * @typedef {object} ImportControl
 * @property {() => Promise<ImportSource[]>} listSources
 * @property {(request: {requestId: string, sourceId: string}) => Promise} start
 */

/**
 * @typedef {object} UsbAudioControl
 * @property {() => Promise<{mode: 'network'|'usbDac', dacName: ?string}>} getStatus
 * @property {(mode: string) => Promise} setMode
 */

/**
 * @typedef {object} ServerSettingsControl
 * @property {() => Promise<?{totalBytes: number, usedBytes: number, musicBytes: number}>} getStorage
 *   Null when the server does not know its capacity.
 */

/**
 * @typedef {object} TagEditingControl
 * @property {(track: Track) => Promise<string>} getOriginalObjectId An item in an
 *   album or artist view refers to the editable one, whose ID no edit changes.
 * @property {(track: Track, tags: Partial<Track>) => Promise<void>} updateTags
 *   `track` is what the user saw, optionally with its `originalObjectId`. A null
 *   tag is deleted. A refusal's `reason` is 'conflict' (with `currentTrack` and
 *   `conflictingNames` if known), 'readOnly', 'invalidValue' or 'notFound'.
 */

export {};
