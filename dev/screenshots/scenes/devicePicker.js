import { playDemoAlbum } from '../../preview/playDemoAlbum';

const emptyNetwork = ({ demoNetwork }) => demoNetwork.setEmpty(true);

async function openForgetSheet({ startWithDevice, evaluate, tap }) {
  await startWithDevice();
  await evaluate(({ demoNetwork: { devices }, platform }) => {
    devices.kitchen.setBehavior('offline');
    devices.studyServer.setBehavior('offline');
    // Restarts the running scan, which has already seen both.
    platform.setWifiConnected(false);
    platform.setWifiConnected(true);
  });
  await tap('Change device', 'Forget old equipment');
}

export const scenes = [
  { name: 'picker-forget-list', run: openForgetSheet },
  {
    name: 'picker-forget-question',
    async run(preview) {
      await openForgetSheet(preview);
      await preview.tap('Forget Kitchen');
    },
  },
  {
    name: 'picker-list',
    async run({ start, getButton }) {
      await start();
      await getButton('Scan again').waitFor();
    },
  },
  {
    name: 'picker-scanning',
    async run({ start, getText }) {
      await start(({ demoNetwork, platform }) => {
        demoNetwork.setEmpty(true);
        // Holds the scan open for as long as the pictures take.
        platform.udp.openSocket = () => new Promise(() => {});
      });
      await getText('Looking for equipment').waitFor();
    },
  },
  {
    name: 'picker-empty',
    async run({ start, getText }) {
      await start(emptyNetwork);
      await getText('No equipment found').waitFor();
    },
  },
  {
    name: 'picker-denied',
    async run({ start, getButton }) {
      await start(({ platform }) =>
        platform.setLocalNetworkPermission('denied'),
      );
      await getButton('Open Settings').waitFor();
    },
  },
  {
    name: 'picker-wifi-off',
    async run({ start, getText }) {
      await start(({ platform }) => platform.setWifiConnected(false));
      await getText('Wi-Fi is off').waitFor();
    },
  },
  {
    name: 'picker-reconnecting',
    async run({ startWithDevice, evaluate, tap, getText }) {
      await startWithDevice();
      await evaluate(({ demoNetwork }) =>
        demoNetwork.devices.livingRoom.setBehavior('offline'),
      );
      await getText('Can’t reach').waitFor();
      await tap('Change device');
    },
  },
  {
    name: 'picker-invalid-address',
    async run({ start, tap, page, getText }) {
      await start();
      await tap('Add by address');
      await page.getByRole('textbox').fill('192.168.1');
      await tap(/^Add$/);
      await getText('Enter an IP address').waitFor();
    },
  },
  {
    name: 'picker-move-queue',
    async run(preview) {
      await playDemoAlbum(preview);
      await preview.tap('Change device', /^Bedroom/);
      await preview.getButton('Move the music here').waitFor();
    },
  },
];
