import {
  createContainer,
  createTrack,
  ROOT_OBJECT_ID,
} from '../../lib/mediaObjects';
import { UpnpRefusedError } from '../../upnp/errors';
import { createUsbNavigator, LIST_PAGE_SIZE } from './createUsbNavigator';
import { createMediaOutput, createPlayerCommands } from './playerCommands';
import {
  buildTrackUri,
  convertPlayInfo,
  getTagKey,
  IDLE_STATUS,
  parseApiText,
  resolveArtUrl,
} from './playInfo';

const ENTERABLE_ATTRIBUTE = 2;
const PLAYABLE_ATTRIBUTE = 4;

function hasAttribute(row, mask) {
  // eslint-disable-next-line no-bitwise -- `attribute` is a bit field.
  return (row?.attribute & mask) !== 0;
}

// An object ID is the root's ID followed by one row index per layer: "0/2/5".
function parsePath(objectId) {
  return objectId.split('/').slice(1).map(Number);
}

function buildObjectId(path) {
  return [ROOT_OBJECT_ID, ...path].join('/');
}

function getPageStart(index) {
  return index - (index % LIST_PAGE_SIZE);
}

/** @returns {MediaControl} */
export function createUsbControl(api, features, deviceId) {
  const { runInDirectory, isListing } = createUsbNavigator(api, features);
  const readPlayInfo = () => api.read('netusb/getPlayInfo');
  // The row that is playing, and the tags that the device reports for it.
  let playingRow = null;

  function convertRow(row, directoryPath, index) {
    const objectId = buildObjectId([...directoryPath, index]);
    const fields = {
      sourceType: 'usb',
      serverId: deviceId,
      objectId,
      parentId: buildObjectId(directoryPath),
      title: parseApiText(row?.text),
      artUrl: resolveArtUrl(api, row?.thumbnail),
    };
    if (hasAttribute(row, ENTERABLE_ATTRIBUTE)) {
      return createContainer(fields);
    }
    return hasAttribute(row, PLAYABLE_ATTRIBUTE)
      ? createTrack({ ...fields, uri: buildTrackUri('usb', objectId) })
      : null;
  }

  function browse({
    objectId,
    startingIndex = 0,
    requestedCount = LIST_PAGE_SIZE,
    signal,
  }) {
    const path = parsePath(objectId);
    return runInDirectory(path, async ({ firstList, readRows }) => {
      const totalCount = Number(firstList.max_line) || 0;
      const endIndex = Math.min(totalCount, startingIndex + requestedCount);
      const entries = [];
      let index = startingIndex;
      while (index < endIndex && !signal?.aborted) {
        const pageStart = getPageStart(index);
        const rows = (await readRows(pageStart)).slice(
          index - pageStart,
          endIndex - pageStart,
        );
        if (rows.length === 0) {
          break;
        }
        for (const row of rows) {
          entries.push(convertRow(row, path, index));
          index += 1;
        }
      }
      return {
        objects: entries.filter(Boolean),
        returnedCount: entries.length,
        totalCount,
        updateId: null,
      };
    });
  }

  function startTrack(track) {
    const directoryPath = parsePath(track.objectId);
    const index = directoryPath.pop();
    return runInDirectory(directoryPath, async ({ readRows }) => {
      const row = (await readRows(getPageStart(index)))[index % LIST_PAGE_SIZE];
      // The same index path exists on other sticks.
      if (convertRow(row, directoryPath, index)?.title !== track.title) {
        throw new UpnpRefusedError(
          `USB objectId=${track.objectId} is no longer title=${track.title}`,
        );
      }
      await api.write('netusb/setListControl', {
        list_id: 'main',
        type: 'play',
        index,
        zone: 'main',
      });
      playingRow = { directoryPath, index, tagKey: null };
    });
  }

  /** Follows the device when it moves on to another row by itself. */
  async function updatePlayingRow(tagKey) {
    const row = playingRow;
    if (!row || row.tagKey === tagKey) {
      return;
    }
    const index = row.tagKey
      ? await runInDirectory(
          row.directoryPath,
          ({ firstList }) => firstList.playing_index,
        )
      : row.index;
    if (playingRow === row) {
      playingRow = index >= 0 ? { ...row, index, tagKey } : null;
    }
  }

  async function readStatus() {
    const playInfo = await readPlayInfo();
    if (playInfo.input !== 'usb') {
      playingRow = null;
      return IDLE_STATUS;
    }
    const tagKey = getTagKey(playInfo);
    if (playInfo.playback !== 'stop') {
      await updatePlayingRow(tagKey);
    } else if (!playingRow) {
      return IDLE_STATUS;
    }
    const objectId = playingRow
      ? buildObjectId([...playingRow.directoryPath, playingRow.index])
      : tagKey;
    return convertPlayInfo(api, playInfo, {
      sourceType: 'usb',
      serverId: deviceId,
      objectId,
    });
  }

  return {
    async getMediaStatus() {
      const { usb_devicetype: deviceType } = await readPlayInfo();
      return deviceType === 'unknown' ? 'noMedia' : 'ready';
    },
    browse,
    isListing,
    output: createMediaOutput({
      commands: createPlayerCommands(api, 'netusb'),
      startTrack,
      readStatus,
    }),
  };
}
