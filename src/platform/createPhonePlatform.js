import { Platform } from 'react-native';
import 'react-native-get-random-values';
import net from 'react-native-tcp-socket';
import dgram from 'react-native-udp';
import { createAudioPlayer } from './audio/createAudioPlayer';
import { createAppState } from './createAppState';
import { createFilePicker } from './createFilePicker';
import { createFileSystem } from './createFileSystem';
import { createHttpClient } from './createHttpClient';
import { createKeyValueStore } from './createKeyValueStore';
import { createLinking } from './createLinking';
import { createMusicPermission } from './createMusicPermission';
import { createNetwork } from './createNetwork';
import { createSharing } from './createSharing';
import { createTcp } from './createTcp';
import { createUdp } from './createUdp';
import { createPhoneDatabase } from './database';
import { startXhrRequest } from './xhrTransport';

/** @returns {import('./platformTypes').Platform} */
export function createPhonePlatform() {
  const os = Platform.OS;
  const fileSystem = createFileSystem(os);
  const files = {
    ...fileSystem,
    ...createMusicPermission({ os, osVersion: Platform.Version }),
    ...createFilePicker({ os, fileSystem }),
  };

  return {
    os,
    http: createHttpClient(startXhrRequest),
    udp: createUdp(dgram),
    tcp: createTcp(net),
    network: createNetwork(os),
    appState: createAppState(),
    files,
    sharing: createSharing(files),
    linking: createLinking(),
    audioPlayer: createAudioPlayer(os),
    keyValueStore: createKeyValueStore({ dataDirectory: files.dataDirectory }),
    database: createPhoneDatabase({ os, files }),
    getRandomBytes: byteCount =>
      global.crypto.getRandomValues(new Uint8Array(byteCount)),
  };
}
