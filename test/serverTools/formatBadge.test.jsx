import { createEquipmentPlatform } from '../devices/support/createEquipmentPlatform';
import { addAudioFormat } from '../fakes/faceplateProtocol/addAudioFormat';
import { createFakeMediaServer } from '../fakes/fakeMediaServer';
import { createFakeRenderer } from '../fakes/fakeRenderer';
import { findText, renderAppWithDevice, tap } from '../support/renderApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('an MQA report shows the Hi-Res badge for a 16/44.1 FLAC file', async () => {
  const platform = createEquipmentPlatform([
    addAudioFormat(createFakeRenderer({ name: 'Workshop' })),
    createFakeMediaServer({
      name: 'Attic server',
      tracks: [{ title: 'Thin Air', album: 'Altitude', codec: 'MQA' }],
    }),
  ]);
  const { navigate } = await renderAppWithDevice(platform, 'Workshop');
  await tap(/^Network server/, /^Attic server/, /^Altitude/, 'Play all');

  await navigate('NowPlaying');

  expect(await findText('Hi-Res MQA 16/44.1')).toBeOnTheScreen();
});
