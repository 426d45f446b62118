import { describeFakeDevice } from '../../drivers/support/connectFakeDevice';
import { FAKE_PHONE_ADDRESS } from '../../fakes/fakeNetwork';
import { createFakeRenderer } from '../../fakes/fakeRenderer';

const LEASE_MS = 300000;

async function subscribeToVolume(options) {
  const context = await describeFakeDevice(createFakeRenderer(options));
  const onEvent = jest.fn();
  const unsubscribe = context.upnpClient.subscribe(
    context.description.services.RenderingControl,
    onEvent,
  );
  await jest.advanceTimersByTimeAsync(0);
  return { ...context, onEvent, unsubscribe };
}

async function expectVolumeEvent({ device, onEvent }) {
  device.updateAudio({ volume: 55 });
  await jest.advanceTimersByTimeAsync(0);
  expect(onEvent).toHaveBeenLastCalledWith(
    expect.objectContaining({ Volume: '55' }),
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('delivers the initial event', async () => {
  const { onEvent } = await subscribeToVolume({ volume: 12 });
  expect(onEvent).toHaveBeenCalledWith(
    expect.objectContaining({ Volume: '12' }),
  );
});

test('renews a short lease under the same SID', async () => {
  const { device } = await subscribeToVolume({ subscriptionTimeoutSec: 30 });
  const [{ sid }] = device.getSubscriptions();
  await jest.advanceTimersByTimeAsync(LEASE_MS);
  expect(device.getSubscriptions()).toMatchObject([{ sid }]);
});

test('subscribes again after the device restarts', async () => {
  const context = await subscribeToVolume();
  context.device.restart();
  await jest.advanceTimersByTimeAsync(LEASE_MS / 2);
  await expectVolumeEvent(context);
});

test('retries a refused subscription', async () => {
  const context = await subscribeToVolume({ supportsEvents: false });
  context.device.setOptions({ supportsEvents: true });
  await jest.advanceTimersByTimeAsync(30000);
  await expectVolumeEvent(context);
});

test('subscribes again when the HTTP server returns after the lease expired', async () => {
  const context = await subscribeToVolume();
  await context.httpServer.close();
  await jest.advanceTimersByTimeAsync(2 * LEASE_MS);
  await context.httpServer.listen(FAKE_PHONE_ADDRESS);
  await jest.advanceTimersByTimeAsync(0);
  await expectVolumeEvent(context);
});

test('refuses a NOTIFY with another SID', async () => {
  const { device, network, onEvent } = await subscribeToVolume();
  onEvent.mockClear();
  const [{ callbackUrl }] = device.getSubscriptions();
  const { status } = await network.request({
    url: callbackUrl,
    method: 'NOTIFY',
    headers: { sid: 'uuid:previous' },
    body: '<e:propertyset/>',
  });
  expect([status, onEvent.mock.calls]).toEqual([412, []]);
});

test('unsubscribing ends the subscription and its timer', async () => {
  const { device, unsubscribe } = await subscribeToVolume();
  unsubscribe();
  await jest.advanceTimersByTimeAsync(0);
  expect([device.getSubscriptions(), jest.getTimerCount()]).toEqual([[], 0]);
});
