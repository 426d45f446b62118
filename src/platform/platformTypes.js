/**
 * The platform is the one object through which the app reaches the operating
 * system. An entry point builds it and passes it to `createStore`.
 *
 * @typedef {object} Platform
 * @property {'ios'|'android'} os
 * @property {HttpClient} http
 * @property {Udp} udp
 * @property {Tcp} tcp
 * @property {Network} network
 * @property {AppState} appState
 * @property {Files} files
 * @property {Sharing} sharing
 * @property {Linking} linking
 * @property {AudioPlayer} audioPlayer
 * @property {KeyValueStore} keyValueStore
 * @property {import('./databaseSqlite').PlatformDatabase} database
 * @property {(byteCount: number) => Uint8Array} getRandomBytes Cryptographically secure.
 */

/** @typedef {() => void} Unsubscribe */
/** @typedef {{address: string, port: number}} Endpoint */

/**
 * `request` resolves for every HTTP status and follows redirects within the
 * requested host. It rejects with an Error whose `code` is 'timeout',
 * 'aborted', 'unreachable', 'responseTooLarge' or 'redirected'.
 *
 * @typedef {object} HttpClient
 * @property {(request: HttpRequest) => Promise<HttpResponse>} request
 *
 * @typedef {object} HttpRequest
 * @property {string} url
 * @property {string} [method] Defaults to GET.
 * @property {Record<string, string>} [headers] Names are sent in lowercase.
 * @property {string} [body]
 * @property {number} timeoutMs Covers the whole exchange, including the body.
 * @property {number} maxResponseBytes
 * @property {AbortSignal} [signal]
 *
 * @typedef {object} HttpResponse
 * @property {number} status
 * @property {Record<string, string>} headers Names are lowercase.
 * @property {Buffer} body
 */

/**
 * @typedef {object} Udp
 * @property {(options: {localAddress: string, onMessage: (bytes: Buffer, sender: Endpoint) => void}) => Promise<UdpSocket>} openSocket
 *   Binds an ephemeral port on `localAddress`.
 *
 * @typedef {object} UdpSocket
 * @property {(text: string, destination: Endpoint) => Promise<void>} send
 * @property {() => void} close Idempotent.
 */

/**
 * @typedef {object} Tcp
 * @property {(options: TcpListenOptions) => Promise<TcpServer>} listen
 *
 * @typedef {object} TcpListenOptions
 * @property {string} host
 * @property {number} port 0 selects an ephemeral port.
 * @property {(connection: TcpConnection) => void} onConnection
 * @property {(error: Error) => void} [onError] The server failed after it began to listen.
 *
 * @typedef {object} TcpServer
 * @property {number} port
 * @property {() => Promise<void>} close Stops accepting; open connections continue.
 *
 * @typedef {object} TcpConnection
 * @property {string} remoteAddress
 * @property {(listener: (bytes: Buffer) => void) => void} onData
 * @property {(listener: () => void) => void} onEnd The peer finished sending; writes remain possible.
 * @property {(listener: () => void) => void} onClose Called once, whichever side closed.
 * @property {(text: string, encoding: 'utf8'|'base64') => Promise<void>} write
 *   Resolves when the system has accepted the bytes. Rejects once the connection is closed.
 * @property {() => void} end Closes after the queued writes.
 * @property {() => void} destroy Closes at once and rejects the queued writes.
 */

/**
 * @typedef {object} Network
 * @property {() => Promise<NetworkState>} getState
 * @property {(listener: (state: NetworkState) => void) => Unsubscribe} subscribe
 * @property {() => Promise<'granted'|'denied'|'unknown'>} requestLocalNetworkPermission
 *
 * @typedef {object} NetworkState
 * @property {boolean} isConnected True on Wi-Fi or Ethernet, with or without internet access.
 * @property {string|null} address The IPv4 address on that network.
 */

/**
 * @typedef {object} AppState
 * @property {() => 'active'|'background'} getCurrent
 * @property {(listener: (appState: 'active'|'background') => void) => Unsubscribe} subscribe
 */

/**
 * Paths are absolute and have no scheme.
 *
 * @typedef {object} Files
 * @property {{id: string, name: string, path: string}[]} musicDirectories
 *   A directory may be absent. Its `id` is stable; its `path` can change between launches.
 * @property {string} dataDirectory Private and persistent.
 * @property {string} cacheDirectory Private; the system may empty it.
 * @property {() => Promise<MusicPermission>} getMusicPermission Never prompts.
 * @property {() => Promise<MusicPermission>} requestMusicPermission
 * @property {(path: string) => Promise<FileInfo[]>} listDirectory Rejects if the directory is absent.
 * @property {(path: string) => Promise<FileInfo|null>} getFileInfo Null if the path is absent.
 * @property {(path: string, range: {position: number, length: number}) => Promise<string>} readBase64
 *   Returns fewer bytes at the end of the file, and '' past it or for length 0.
 * @property {(path: string, data: string, encoding: 'utf8'|'base64') => Promise<void>} writeFile
 *   The parent directory must exist.
 * @property {(sourcePath: string, destinationPath: string) => Promise<void>} moveFile Replaces the destination.
 * @property {(path: string) => Promise<void>} deleteFile Recursive; resolves if the path is absent.
 * @property {(path: string) => Promise<void>} createDirectory Creates parents; resolves if it exists.
 * @property {(path: string) => string} getFileUrl For `Image` and the audio player.
 * @property {() => Promise<number>} [addMusicFiles]
 *   iOS only. Copies the files that the user picks into the music directory and returns their count.
 * @property {(options: {maxBytes: number}) => Promise<{name: string, bytes: Buffer}|null>} pickFile
 *   Null if the user cancels. Rejects with code 'fileTooLarge' above `maxBytes`.
 *
 * @typedef {'granted'|'denied'|'blocked'} MusicPermission
 *   'denied' can still prompt. Only a request returns 'blocked', which only system settings can change.
 *
 * @typedef {object} FileInfo
 * @property {string} name
 * @property {string} path
 * @property {boolean} isDirectory
 * @property {number} sizeBytes
 * @property {number} modifiedAtMs
 */

/**
 * @typedef {object} Sharing
 * @property {(file: {fileName: string, mimeType: string, text: string}) => Promise<void>} shareTextFile
 *   Also resolves if the user cancels.
 *
 * @typedef {object} Linking
 * @property {(url: string) => Promise<boolean>} openUrl False if no app handles `url`.
 * @property {() => Promise<void>} openSettings
 *
 * @typedef {object} KeyValueStore
 * @property {(key: string) => string|undefined} getString
 * @property {(key: string, text: string) => void} set
 * @property {(key: string) => void} delete
 */

/**
 * The phone's own player. Like a renderer, it holds one item and one next item.
 * Calls take effect in the order in which they are made. It pauses for a phone
 * call or unplugged headphones by itself, which shows as a status change.
 *
 * @typedef {object} AudioPlayer
 * @property {(item: AudioItem) => Promise<void>} load Replaces both items and does not start playback.
 * @property {(item: AudioItem|null) => Promise<void>} preload Sets or clears the item that follows without a command.
 * @property {() => Promise<void>} play After `stop` or the end of the item, starts from 0.
 * @property {() => Promise<void>} pause
 * @property {() => Promise<void>} stop Keeps the item loaded, at position 0.
 * @property {(positionSec: number) => Promise<void>} seek
 * @property {() => Promise<void>} unload Removes both items and the lock-screen controls.
 * @property {() => Promise<AudioStatus>} getStatus
 * @property {(listener: () => void) => Unsubscribe} subscribe The status or the item changed.
 * @property {(listener: (command: RemoteCommand) => void) => Unsubscribe} subscribeToRemoteCommands
 *   Lock-screen, notification and headset buttons. The player does not act on them itself.
 * @property {RemoteSession} [remoteSession] Android only.
 *
 * @typedef {object} AudioItem
 * @property {string} url An HTTP URL, or the result of `files.getFileUrl`.
 * @property {string} title
 * @property {string|null} [artist]
 * @property {string|null} [album]
 * @property {string|null} [artUrl]
 * @property {number|null} [durationSec]
 *
 * @typedef {object} AudioStatus
 * @property {'stopped'|'playing'|'paused'|'transitioning'|'error'} status
 *   'stopped' also after `load` and after the last item ends; 'error' if the item cannot be read or decoded.
 * @property {string|null} url
 * @property {number} positionSec
 * @property {number|null} durationSec
 *
 * @typedef {{type: 'play'|'pause'|'next'|'previous'}|{type: 'seek', positionSec: number}} RemoteCommand
 */

/**
 * Lock-screen controls for a renderer, with a foreground service that keeps
 * timers and the network running. Calls and other apps do not interrupt it.
 * `show` unloads the player's items, and `load` ends the session.
 *
 * @typedef {object} RemoteSession
 * @property {(session: RemoteSessionState) => Promise<void>} show Starts or updates the session.
 * @property {() => Promise<void>} hide
 *
 * @typedef {object} RemoteSessionState
 * @property {string} title
 * @property {string|null} artist
 * @property {string|null} album
 * @property {string|null} artUrl
 * @property {number|null} durationSec
 * @property {number} positionSec
 * @property {boolean} isPlaying
 */

export {};
