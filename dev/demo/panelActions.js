const KNOB_STEP = 5;

function listRendererActions(device, { musicServer }) {
  const { options, audio } = device;
  const turnKnob = offset =>
    device.updateAudio({
      volume: Math.max(
        0,
        Math.min(audio.volume + offset, options.volumeRange.maximum),
      ),
    });
  return [
    {
      label: 'Another app plays',
      run: () =>
        device.otherController.playTrack(musicServer.getTrack('Foxglove')),
    },
    ...(options.hasVolume
      ? [
          { label: 'Knob up', run: () => turnKnob(KNOB_STEP) },
          { label: 'Knob down', run: () => turnKnob(-KNOB_STEP) },
        ]
      : []),
  ];
}

const listPowerActions = device => [
  {
    label: 'Power button',
    run: () => device.setPower(device.state.power === 'on' ? 'standby' : 'on'),
  },
];

const listInputActions = (device, media) => [
  { label: 'Select Bluetooth', run: () => device.selectInput('bluetooth') },
  {
    label: 'Start streaming',
    run: () => device.startStreaming(media.streamingTracks),
  },
  { label: 'Insert stick', run: () => device.insertUsbStick(media.usbStick) },
  { label: 'Eject stick', run: device.ejectUsbStick },
];

const listDiscActions = (device, media) => [
  { label: 'Insert disc', run: () => device.insertDisc(media.disc) },
  { label: 'Eject disc', run: device.ejectDisc },
  { label: 'Open tray', run: () => device.setTrayOpen(true) },
];

/** Gives each device the panel buttons that its hardware allows. */
export function addPanelActions({ network, devices, media }) {
  for (const device of Object.values(devices)) {
    const { inputIds } = device.options;
    device.panelActions.push(
      ...(device.otherController ? listRendererActions(device, devices) : []),
      ...(device.setPower ? listPowerActions(device) : []),
      ...(inputIds ? listInputActions(device, media) : []),
      ...(inputIds?.includes('cd') ? listDiscActions(device, media) : []),
      ...(device.rebuildDatabase
        ? [{ label: 'Rebuild database', run: device.rebuildDatabase }]
        : []),
      {
        label: 'Restart at a new address',
        run: () => device.restart({ address: network.allocateAddress() }),
      },
    );
  }
}
