import { addServerTools } from '../../test/fakes/faceplateProtocol/addServerTools';

const DAC_NAME = 'Walnut DAC 2';
const DISC_READ_MS = 3000;
const BACKUP_DUPLICATE_COUNT = 4;

const listFiles = entries =>
  entries.flatMap(entry =>
    entry.children ? listFiles(entry.children) : entry,
  );

function createImportSources({ usbStick, mainTracks, streamingTracks }) {
  return [
    {
      id: 'usb-1',
      type: 'usb',
      name: 'Concert recordings',
      tracks: listFiles(usbStick.slice(0, 1)),
    },
    {
      id: 'backup-1',
      type: 'backup',
      name: 'Weekly backup',
      tracks: [
        ...streamingTracks,
        ...mainTracks.slice(0, BACKUP_DUPLICATE_COUNT),
      ],
    },
  ];
}

function listPanelActions(server, { disc, importSources }) {
  const { tools } = server;
  const failNextTagEdit = faultCode => () =>
    server.overrideAction('UpdateObject', { faultCode, count: 1 });
  const actionsByLabel = {
    'Insert disc': () => tools.insertDisc(disc, { readMs: DISC_READ_MS }),
    'Insert unknown disc': () =>
      tools.insertDisc(disc, { readMs: DISC_READ_MS, isIdentified: false }),
    'Eject disc': tools.ejectDisc,
    'Read error': () => tools.failJob('readError'),
    'Fill or free storage': () => {
      tools.state.isStorageFull = !tools.state.isStorageFull;
    },
    'Another app rips': () =>
      tools.canStartRip() &&
      !tools.state.isStorageFull &&
      tools.startOtherControllerRip(),
    'Drop next Start reply': () =>
      ['StartRip', 'StartImport'].forEach(actionName =>
        server.overrideAction(actionName, { dropsResponse: true, count: 1 }),
      ),
    'Attach drives': () => tools.setImportSources(importSources),
    'Detach drives': () => tools.setImportSources([]),
    'Plug or unplug DAC': () => {
      tools.state.dacName = tools.state.dacName ? null : DAC_NAME;
    },
    'Next tag edit conflicts': failNextTagEdit(702),
    'Next tag edit is read-only': failNextTagEdit(713),
  };
  return Object.entries(actionsByLabel).map(([label, run]) => ({ label, run }));
}

/** Gives `server` a disc, two drives, a DAC and the panel's failure buttons. */
export function addDemoServerTools(server, media) {
  const options = {
    disc: media.disc,
    importSources: createImportSources(media),
    dacName: DAC_NAME,
    totalBytes: 8e9,
    otherBytes: 7e8,
  };
  addServerTools(server, options);
  server.panelActions.push(...listPanelActions(server, options));
}
