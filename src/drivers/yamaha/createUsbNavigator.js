import { createSerialQueue, sleep } from '../../lib/async';
import { UpnpInvalidResponseError, UpnpRefusedError } from '../../upnp/errors';
import { prepareInputChange } from './createInputControl';

export const LIST_PAGE_SIZE = 8;
// The device can take this long to list a directory, and blocks meanwhile.
const LIST_TIMEOUT_MS = 30000;
const MAX_MENU_LAYER = 32;
const LAYER_RETRY_COUNT = 10;
const LAYER_RETRY_DELAY_MS = 200;

function getListSignature(list) {
  return JSON.stringify([
    list.menu_layer,
    list.menu_name,
    list.max_line,
    list.list_info[0]?.text,
  ]);
}

function countCommonIndexes(firstPath, secondPath) {
  const count = firstPath.findIndex(
    (rowIndex, layer) => rowIndex !== secondPath[layer],
  );
  return count === -1 ? firstPath.length : count;
}

/**
 * Moves the device's one list cursor, which every controller shares. A
 * directory's path is the row index in each layer from the root.
 */
export function createUsbNavigator(api, features) {
  const runTask = createSerialQueue();
  let cursor = null;
  let isListing = false;

  async function readList(index) {
    const list = await api.sendApiRequest(
      'netusb/getListInfo',
      { input: 'usb', index, size: LIST_PAGE_SIZE },
      { timeoutMs: LIST_TIMEOUT_MS },
    );
    if (!(list.menu_layer >= 0 && list.menu_layer <= MAX_MENU_LAYER)) {
      throw new UpnpInvalidResponseError(
        `USB list has menu_layer=${list.menu_layer}`,
      );
    }
    return {
      ...list,
      list_info: Array.isArray(list.list_info) ? list.list_info : [],
    };
  }

  async function moveCursor(parameters, expectedLayer) {
    await api.write('netusb/setListControl', {
      list_id: 'main',
      ...parameters,
    });
    // The list can briefly be that of the previous layer.
    for (let attempt = 0; attempt < LAYER_RETRY_COUNT; attempt += 1) {
      const list = await readList(0);
      if (list.menu_layer === expectedLayer) {
        return list;
      }
      await sleep(LAYER_RETRY_DELAY_MS);
    }
    throw new UpnpRefusedError(
      `USB list did not reach menu_layer=${expectedLayer}`,
    );
  }

  async function openDirectory(path) {
    if (!cursor) {
      await prepareInputChange(api, features, 'usb');
    }
    const previousCursor = cursor;
    cursor = null;
    let list = await readList(0);
    const isCursorUnmoved =
      previousCursor?.signature === getListSignature(list);
    const commonLayer = isCursorUnmoved
      ? countCommonIndexes(previousCursor.path, path)
      : 0;
    while (list.menu_layer > commonLayer) {
      list = await moveCursor({ type: 'return' }, list.menu_layer - 1);
    }
    for (const index of path.slice(commonLayer)) {
      list = await moveCursor({ type: 'select', index }, list.menu_layer + 1);
    }
    cursor = { path, signature: getListSignature(list) };
    return list;
  }

  /**
   * Opens `path` and runs `task({firstList, readRows})` before any other use of
   * the cursor. `readRows(index)` gives the page of rows that starts at `index`,
   * a multiple of `LIST_PAGE_SIZE`.
   */
  function runInDirectory(path, task) {
    return runTask(async () => {
      isListing = true;
      try {
        const firstList = await openDirectory(path);
        const readRows = async index =>
          (index === 0 ? firstList : await readList(index)).list_info;
        return await task({ firstList, readRows });
      } finally {
        isListing = false;
      }
    });
  }

  return { runInDirectory, isListing: () => isListing };
}
