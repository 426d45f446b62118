async function openSettings({ startWithDevice, tap, getText }, ...options) {
  await startWithDevice(...options);
  await tap('Menu', 'Device settings');
  await getText('Address').waitFor();
}

async function pairLibrary(preview) {
  await openSettings(preview, 'Library');
  await preview.tap('Paired amplifier');
  await preview.page.getByRole('radio', { name: 'Living room' }).click();
  await preview.page.getByRole('radio', { name: 'Phono' }).click();
}

const createTapScene = (name, deviceName, buttonName) => ({
  name,
  async run(preview) {
    await openSettings(preview, deviceName);
    await preview.tap(buttonName);
  },
});

export const scenes = [
  {
    name: 'settings-compact-system',
    run: preview => openSettings(preview, 'Bedroom'),
  },
  createTapScene('settings-room-measuring', 'Bedroom', 'Measure'),
  {
    name: 'settings-room-measured',
    async run(preview) {
      await openSettings(preview, 'Bedroom');
      await preview.tap('Measure');
      await preview.getText('Measured for this room').waitFor();
    },
  },
  {
    name: 'settings-room-failed',
    async run(preview) {
      await openSettings(preview, 'Bedroom', ({ demoNetwork }) =>
        demoNetwork.devices.bedroom.roomTuning.failNextMeasurement(),
      );
      await preview.tap('Measure');
      await preview.getText('too noisy').waitFor();
    },
  },
  {
    name: 'settings-loading',
    async run({ startWithDevice, evaluate, navigate }) {
      await startWithDevice();
      await evaluate(({ platform }) => {
        const { request } = platform.http;
        // Holds the read open for as long as the pictures take.
        platform.http.request = options =>
          options.url.includes('getFuncStatus')
            ? new Promise(() => {})
            : request(options);
      });
      await navigate('DeviceSettings');
    },
  },
  {
    name: 'settings-unreachable',
    async run(preview) {
      await openSettings(preview, 'Bedroom');
      await preview.evaluate(({ demoNetwork }) =>
        demoNetwork.devices.bedroom.setBehavior('offline'),
      );
      await preview.getText('Can’t reach').waitFor();
    },
  },
  {
    name: 'settings-plain-renderer',
    run: preview => openSettings(preview, 'Workshop'),
  },
  createTapScene('settings-standby-sheet', 'Living room', /^Standby/),
  createTapScene('settings-input-names', 'Bedroom', 'Input names'),
  createTapScene('settings-pairing', 'Library', 'Paired amplifier'),
  { name: 'settings-paired', run: pairLibrary },
  {
    name: 'settings-amplifier-question',
    async run(preview) {
      const { page, drag, evaluate, tap, getButton } = preview;
      await pairLibrary(preview);
      await drag(page.getByRole('slider', { name: 'Volume limit' }), {
        x: -10,
      });
      await evaluate(({ demoNetwork }) =>
        demoNetwork.devices.livingRoom.updateAudio({ volume: 72 }),
      );
      await tap(/^Back$/, /^Network server/, /^Attic server/);
      await page.getByRole('searchbox').last().fill('Slow Water Atlas');
      await tap(/^Slow Water Atlas/, 'Play all');
      await getButton('Play at 72').waitFor();
    },
  },
  {
    name: 'settings-invalid-name',
    async run(preview) {
      await openSettings(preview, 'Living room');
      await preview.tap('Device name');
      await preview.page.getByRole('textbox').fill('');
      await preview.tap(/^Save$/);
    },
  },
  {
    name: 'settings-error',
    run: preview =>
      openSettings(preview, 'Living room', ({ demoNetwork }) =>
        demoNetwork.devices.livingRoom.overrideAction('system/getFuncStatus', {
          faultCode: 2,
        }),
      ),
  },
];
