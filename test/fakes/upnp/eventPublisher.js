import { waitForDelay } from './time';
import { XML_DECLARATION, formatElement, formatParent } from './xml';

const formatPropertySet = properties =>
  XML_DECLARATION +
  formatParent(
    'e:propertyset',
    Object.entries(properties).map(([name, value]) =>
      formatParent('e:property', formatElement(name, value)),
    ),
    { 'xmlns:e': 'urn:schemas-upnp-org:event-1-0' },
  );

/** The GENA side of one device: subscriptions, renewal, expiry and NOTIFY. */
export function createEventPublisher({ options, sendRequest }) {
  const subscriptions = new Map();
  const pendingServices = new Set();
  let subscriptionCount = 0;

  function getSubscriptions() {
    return [...subscriptions.values()].filter(
      ({ expiresAtMs }) => expiresAtMs > Date.now(),
    );
  }

  function sendEvent(subscription) {
    // As on real devices, an unreachable subscriber only misses the event.
    return sendRequest({
      url: subscription.callbackUrl,
      method: 'NOTIFY',
      headers: {
        'content-type': 'text/xml; charset="utf-8"',
        nt: 'upnp:event',
        nts: 'upnp:propchange',
        sid: subscription.sid,
        seq: subscription.sequenceNumber++,
      },
      body: formatPropertySet(subscription.service.getEventProperties()),
    }).catch(() => {});
  }

  /** Sends one event for all changes to `service` within `eventDelayMs`. */
  async function publishChange(service) {
    const getSubscribers = () =>
      getSubscriptions().filter(entry => entry.service === service);
    if (pendingServices.has(service) || getSubscribers().length === 0) {
      return;
    }
    pendingServices.add(service);
    await waitForDelay(options.eventDelayMs);
    pendingServices.delete(service);
    if (!options.dropsEvents) {
      getSubscribers().forEach(sendEvent);
    }
  }

  function addSubscription(service, headers) {
    const [, callbackUrl] = /^<(.+?)>/.exec(headers.callback ?? '') ?? [];
    if (!callbackUrl || headers.nt !== 'upnp:event') {
      return null;
    }
    const sid = `${options.udn}-subscription-${++subscriptionCount}`;
    const subscription = { sid, service, callbackUrl, sequenceNumber: 0 };
    subscriptions.set(sid, subscription);
    return subscription;
  }

  function handleRequest(service, { method, headers }) {
    if (!options.supportsEvents) {
      return { status: 501 };
    }
    if (method === 'UNSUBSCRIBE') {
      return { status: subscriptions.delete(headers.sid) ? 200 : 412 };
    }
    const subscription = headers.sid
      ? getSubscriptions().find(({ sid }) => sid === headers.sid)
      : addSubscription(service, headers);
    if (!subscription) {
      return { status: 412 };
    }
    const timeoutSec = options.subscriptionTimeoutSec;
    subscription.expiresAtMs = Date.now() + timeoutSec * 1000;
    if (!headers.sid) {
      publishChange(service);
    }
    return {
      status: 200,
      headers: { sid: subscription.sid, timeout: `Second-${timeoutSec}` },
    };
  }

  return {
    handleRequest,
    publishChange,
    getSubscriptions,
    clearSubscriptions: () => subscriptions.clear(),
  };
}
