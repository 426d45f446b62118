import dgram from 'dgram';
import { once } from 'events';
import { performance } from 'perf_hooks';
import { BYTES_PER_FRAME, SAMPLE_RATE_HZ, TONE_STEP_HZ } from './audioFiles';
import { getTestAddress } from './testAddress';

// A shorter buffer, such as the last one of a file, has too few zero crossings.
const MIN_FRAME_COUNT = 1024;

function detectToneIndex(bytes) {
  let crossingCount = 0;
  for (
    let offset = BYTES_PER_FRAME;
    offset < bytes.length;
    offset += BYTES_PER_FRAME
  ) {
    const wasNegative = bytes.readInt16LE(offset - BYTES_PER_FRAME) < 0;
    const isNegative = bytes.readInt16LE(offset) < 0;
    crossingCount += Number(wasNegative !== isNegative);
  }
  const durationSec = bytes.length / BYTES_PER_FRAME / SAMPLE_RATE_HZ;
  return Math.round(crossingCount / 2 / durationSec / TONE_STEP_HZ) - 1;
}

/**
 * Receives a renderer's decoded audio through `audioSink`. `segments` lists what
 * was audible, as `{toneIndex, startedAtMs, durationSec}`, merging
 * consecutive buffers of one tone.
 */
export async function startAudioRecorder() {
  const address = getTestAddress();
  const segments = [];
  const socket = dgram.createSocket({ type: 'udp4', recvBufferSize: 2 ** 22 });

  socket.on('message', bytes => {
    const frameCount = bytes.length / BYTES_PER_FRAME;
    const toneIndex =
      frameCount < MIN_FRAME_COUNT ? -1 : detectToneIndex(bytes);
    if (toneIndex < 0) {
      return;
    }
    if (segments.at(-1)?.toneIndex !== toneIndex) {
      segments.push({ toneIndex, durationSec: 0, startedAtMs: Infinity });
    }
    const segment = segments.at(-1);
    // The least delayed datagram gives the start, so machine load does not shift it.
    segment.startedAtMs = Math.min(
      segment.startedAtMs,
      performance.now() - segment.durationSec * 1000,
    );
    segment.durationSec += frameCount / SAMPLE_RATE_HZ;
  });
  await once(socket.bind(0, address), 'listening');

  return {
    segments,
    audioSink: [
      'audioconvert',
      `audio/x-raw,format=S16LE,channels=2,rate=${SAMPLE_RATE_HZ}`,
      `udpsink host=${address} port=${socket.address().port} sync=true`,
    ].join(' ! '),
    stop: () => socket.close(),
  };
}
