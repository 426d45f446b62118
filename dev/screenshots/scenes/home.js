import { playDemoAlbum } from '../../preview/playDemoAlbum';

const createDeviceScene = (name, deviceName) => ({
  name,
  run: ({ startWithDevice }) => startWithDevice(deviceName),
});

export const scenes = [
  {
    name: 'home-playing',
    async run(preview) {
      await playDemoAlbum(preview);
      await preview.evaluate(({ navigation }) =>
        navigation.navigate('Home', {}, { pop: true }),
      );
      await preview.getText('Recently played').waitFor();
    },
  },
  createDeviceScene('home-amplifier', 'Living room'),
  createDeviceScene('home-standby', 'Kitchen'),
  createDeviceScene('home-plain-renderer', 'Workshop'),
  createDeviceScene('home-phone', 'This phone'),
  {
    name: 'home-many-inputs-muted',
    async run({ startWithDevice, tap }) {
      await startWithDevice('Studio', ({ demoNetwork }) => {
        const { studio } = demoNetwork.devices;
        const extraIds = ['optical1', 'optical2', 'coaxial', 'phono', 'tuner'];
        studio.setOptions({
          inputIds: studio.options.inputIds.concat(extraIds),
        });
      });
      await tap('Mute');
    },
  },
  {
    name: 'home-menu',
    async run({ startWithDevice, tap }) {
      await startWithDevice();
      await tap('Menu');
    },
  },
  {
    name: 'home-streaming-link',
    async run({ startWithDevice, tap, getButton }) {
      await startWithDevice();
      await tap('Spotify');
      await getButton('Open Spotify').waitFor();
    },
  },
  {
    name: 'home-unreachable',
    async run({ startWithDevice, evaluate, getText }) {
      await startWithDevice();
      await evaluate(({ demoNetwork }) =>
        demoNetwork.devices.livingRoom.setBehavior('offline'),
      );
      await getText('Can’t reach').waitFor();
    },
  },
  {
    name: 'home-permission-denied',
    async run({ startWithDevice, evaluate, getButton }) {
      await startWithDevice();
      await evaluate(({ platform }) => {
        platform.setLocalNetworkPermission('denied');
        platform.setWifiConnected(false);
        platform.setWifiConnected(true);
      });
      await getButton('Open Settings').waitFor();
    },
  },
  {
    name: 'home-wifi-off',
    async run({ startWithDevice, evaluate }) {
      await startWithDevice();
      await evaluate(({ platform }) => platform.setWifiConnected(false));
    },
  },
];
