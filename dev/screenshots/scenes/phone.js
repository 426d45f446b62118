// `prepare` functions run in the page, so they can use only their argument.

async function openPhoneMusic({ startWithDevice, tap }, prepare) {
  await startWithDevice('Living room', prepare);
  await tap(/^This phone$/);
}

async function playPhoneAlbum(preview) {
  await openPhoneMusic(preview);
  await preview.tap(/^Felt & Wire/, /^Soft Pedal/, /^Now playing/);
  await preview.getText(/^Keep Faceplate open$/).waitFor();
  await preview.getText(/^0:0[2-9]$/).waitFor();
}

function createStateScene(name, os, text, prepare) {
  return {
    name,
    os,
    async run(preview) {
      await openPhoneMusic(preview, prepare);
      await preview.getText(text).waitFor();
    },
  };
}

export const scenes = [
  createStateScene('phone-albums', 'ios', 'Felt & Wire'),
  createStateScene(
    'phone-permission',
    'android',
    'Allow access',
    ({ platform }) => platform.files.setMusicPermission('denied'),
  ),
  createStateScene(
    'phone-empty-android',
    'android',
    'No music yet',
    ({ platform }) => platform.files.removeFile('/music'),
  ),
  createStateScene('phone-empty-ios', 'ios', 'No music yet', ({ platform }) =>
    platform.files.removeFile('/music'),
  ),
  createStateScene('phone-failed', 'ios', 'Retry', ({ platform }) => {
    platform.files.getMusicPermission = () =>
      Promise.reject(new Error('Scene failure'));
  }),
  createStateScene(
    'phone-indexing',
    'ios',
    /^7 of/,
    ({ platform: { files } }) => {
      const { readBase64 } = files;
      const paths = new Set();
      // Each read takes 250 ms, and the eighth file's never finishes.
      files.readBase64 = (path, range) =>
        new Promise(resolve => {
          if (paths.add(path).size < 8) {
            setTimeout(() => resolve(readBase64(path, range)), 250);
          }
        });
    },
  ),
  {
    name: 'phone-permission-blocked',
    os: 'android',
    async run(preview) {
      await openPhoneMusic(preview, ({ platform }) =>
        platform.files.setMusicPermission('denied', 'blocked'),
      );
      await preview.tap('Allow access');
      await preview.getText('Open Settings').waitFor();
    },
  },
  {
    name: 'phone-rescan',
    async run(preview) {
      await openPhoneMusic(preview);
      await preview.getText('Felt & Wire').waitFor();
      await preview.evaluate(({ platform }) => {
        platform.files.addFile('/music/New.flac', 'audio');
        platform.files.readBase64 = () => new Promise(() => {});
        platform.setAppState('active');
      });
      await preview.getText('Adding new music').waitFor();
    },
  },
  { name: 'phone-playback-warning', run: playPhoneAlbum },
  {
    name: 'phone-playback-stopped',
    async run(preview) {
      await playPhoneAlbum(preview);
      await preview.evaluate(({ platform, demoNetwork }) => {
        platform.setAppState('background');
        demoNetwork.devices.livingRoom.otherController.stop();
        platform.setAppState('active');
      });
      await preview.getText('The music stopped').waitFor();
    },
  },
];
