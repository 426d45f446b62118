function adjustTone({ demoNetwork }) {
  const { livingRoom, studio } = demoNetwork.devices;
  livingRoom.updateAudio({ bass: 4, mid: -2, treble: 3 });
  studio.updateAudio({ bass: 5, treble: -3 });
}

const createToneScene = (name, deviceName, ...buttonNames) => ({
  name,
  async run({ startWithDevice, tap, navigate, getText }) {
    await startWithDevice(deviceName, adjustTone);
    await tap(...buttonNames);
    await navigate('Tone');
    await getText('Treble').waitFor();
  },
});

export const scenes = [
  createToneScene('tone-adjusted', 'Living room'),
  createToneScene('tone-bluetooth', 'Living room', 'Bluetooth'),
  createToneScene('tone-two-bands', 'Studio'),
  createToneScene('tone-standby', 'Kitchen'),
  createToneScene('tone-unsupported', 'Workshop'),
];
