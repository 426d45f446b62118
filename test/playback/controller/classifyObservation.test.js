import { classifyObservation } from '../../../src/playback/controller/polling/classifyObservation';
import {
  createDeviceItem,
  createSession,
} from '../../../src/playback/controller/session';

const preload = createDeviceItem('2', { uri: 'http://127.0.0.1/2.flac' });

test.each([
  ['just after the start of a 2-second track', 2, 0.3, 'advanced'],
  ['2 s before the end of a track', 60, 58, 'advanced'],
  ['in mid-track', 60, 30, 'takenOver'],
])('the preloaded URI %s', (name, durationSec, positionSec, expectedType) => {
  const track = { uri: 'http://127.0.0.1/1.flac', durationSec };
  const session = createSession(
    createDeviceItem('1', track),
    'networkServer',
    0,
    {
      status: 'playing',
      hasPlayed: true,
      positionSec,
      reportedDurationSec: durationSec,
    },
  );
  const observation = { status: 'playing', uri: preload.uris[0], atMs: 0 };

  const verdict = classifyObservation(session, observation, {
    upcoming: [preload],
    others: [],
  });

  expect(verdict.type).toBe(expectedType);
});

test("an early seek to the end advances despite the previous track's duration", () => {
  const track = { uri: 'http://127.0.0.1/1.flac', durationSec: 8 };
  const session = createSession(
    createDeviceItem('1', track),
    'networkServer',
    0,
    {
      status: 'playing',
      hasPlayed: true,
      isConfirmed: true,
      positionSec: 7,
      observedAtMs: 300,
      reportedDurationSec: 40,
    },
  );
  const observation = { status: 'playing', uri: preload.uris[0], atMs: 400 };

  const verdict = classifyObservation(session, observation, {
    upcoming: [preload],
    others: [],
  });

  expect(verdict.type).toBe('advanced');
});
