import { waitForDelay } from '../upnp/time';
import { assertParameter, assertState, parseChoice, parseInteger } from './api';

const PAGE_SIZE = 8;
const ENTERABLE_ATTRIBUTE = 2;
const PLAYABLE_ATTRIBUTE = 4;

/**
 * @typedef {object} UsbRow A directory if it has `children`, otherwise a track.
 * @property {string} title
 * @property {UsbRow[]} [children]
 * @property {string} [artist]
 * @property {number} [durationSec]
 */

const formatRow = row => ({
  text: row.title,
  thumbnail: row.artUrl ?? '',
  attribute: row.children ? ENTERABLE_ATTRIBUTE : PLAYABLE_ATTRIBUTE,
});

/** The USB port and its one list cursor, which every controller shares. */
export function createUsbPort({ options, state, zone, player }) {
  // The directories from the root to the cursor; empty without a stick.
  let directories = [];
  let staleDirectories = [];
  let staleReadCount = 0;

  function setStick(rows) {
    player.setTracks([]);
    directories = rows ? [{ title: 'USB', children: rows }] : [];
    staleReadCount = 0;
  }

  function moveCursor(newDirectories) {
    staleDirectories = directories;
    staleReadCount = options.staleUsbListCount;
    directories = newDirectories;
  }

  async function getListInfo({ input, index = '0', size }) {
    parseChoice(input, ['usb']);
    const rowCount = parseInteger(size, { minimum: 1, maximum: PAGE_SIZE });
    const startIndex = parseInteger(index, { minimum: 0, maximum: 64992 });
    assertParameter(startIndex % PAGE_SIZE === 0);
    await waitForDelay(options.usbListDelayMs);
    assertState(directories.length > 0);
    const path = staleReadCount-- > 0 ? staleDirectories : directories;
    const { title, children } = path[path.length - 1];
    return {
      input,
      menu_layer: path.length - 1,
      max_line: children.length,
      index: startIndex,
      playing_index: children.indexOf(player.getCurrentTrack()),
      menu_name: title,
      list_info: children
        .slice(startIndex, startIndex + rowCount)
        .map(formatRow),
    };
  }

  function playRow(row, siblingRows) {
    assertState(!row.children && state.power === 'on');
    const tracks = siblingRows.filter(sibling => !sibling.children);
    zone.selectInput('usb');
    player.setTracks(tracks);
    player.playIndex(tracks.indexOf(row));
  }

  function setListControl({ list_id: listId = 'main', type, index }) {
    parseChoice(listId, ['main']);
    parseChoice(type, ['select', 'play', 'return']);
    assertState(directories.length > 0);
    if (type === 'return') {
      assertState(directories.length > 1);
      moveCursor(directories.slice(0, -1));
      return;
    }
    const rows = directories[directories.length - 1].children;
    const row =
      rows[parseInteger(index, { minimum: 0, maximum: rows.length - 1 })];
    if (type === 'play') {
      playRow(row, rows);
    } else {
      assertState(row.children);
      moveCursor([...directories, row]);
    }
  }

  setStick(options.usbStick);
  return {
    endpoints: {
      'netusb/getListInfo': getListInfo,
      'netusb/setListControl': setListControl,
    },
    controls: {
      /** @param {UsbRow[]} rows */
      insertUsbStick: rows => setStick(rows),
      ejectUsbStick: () => setStick(null),
      hasUsbStick: () => directories.length > 0,
      /** Moves the cursor as another controller does. `indexPath` starts at the root. */
      moveUsbCursor(indexPath) {
        directories = directories.slice(0, 1);
        indexPath.forEach(index =>
          setListControl({ type: 'select', index: String(index) }),
        );
      },
    },
  };
}
