import { Buffer } from 'buffer';
import { UpnpInvalidResponseError } from '../errors';
import { sendCheckedRequest } from '../sendRequest';
import { parseEvent } from './parseEvent';

const REQUESTED_LEASE_SEC = 300;
const MIN_LEASE_SEC = 10;
const RETRY_DELAY_MS = 30000;
const TOKEN_BYTE_COUNT = 12;
const PRECONDITION_FAILED = 412;

function getRenewalDelayMs(timeoutHeader) {
  const grantedSec = Number(/\d+/.exec(timeoutHeader)?.[0] ?? Infinity);
  const leaseSec = Math.min(
    Math.max(grantedSec, MIN_LEASE_SEC),
    REQUESTED_LEASE_SEC,
  );
  return (leaseSec * 1000) / 2;
}

/**
 * Keeps a GENA subscription to `service` alive and calls `onEvent(variables)`
 * for each notification. Events only shorten the wait for the next poll, so a
 * failure is retried and never reported.
 *
 * @returns {() => void} Ends the subscription.
 */
export function subscribeToService(
  { http, httpServer, getRandomBytes },
  service,
  onEvent,
) {
  const token = Buffer.from(getRandomBytes(TOKEN_BYTE_COUNT)).toString('hex');
  const callbackPath = `/events/${token}`;
  const leaseHeaders = { TIMEOUT: `Second-${REQUESTED_LEASE_SEC}` };
  let subscription = null;
  let pendingUpdate = Promise.resolve();
  let updateTimer = null;
  let isClosed = false;

  function sendEventRequest(method, headers) {
    return sendCheckedRequest(http, { url: service.eventUrl, method, headers });
  }

  function cancelSubscription() {
    if (subscription) {
      // If this fails, the lease expires on its own.
      sendEventRequest('UNSUBSCRIBE', { SID: subscription.sid }).catch(
        () => {},
      );
      subscription = null;
    }
  }

  async function createSubscription(baseUrl) {
    const { headers } = await sendEventRequest('SUBSCRIBE', {
      CALLBACK: `<${baseUrl}${callbackPath}>`,
      NT: 'upnp:event',
      ...leaseHeaders,
    });
    if (!headers.sid) {
      throw new UpnpInvalidResponseError(`${service.eventUrl} returned no SID`);
    }
    subscription = { sid: headers.sid, baseUrl };
    return headers;
  }

  async function renewSubscription() {
    const { sid, baseUrl } = subscription;
    try {
      return (
        await sendEventRequest('SUBSCRIBE', { SID: sid, ...leaseHeaders })
      ).headers;
    } catch (error) {
      if (error.code !== 'httpStatus') {
        throw error;
      }
      // The device restarted, or the lease expired.
      subscription = null;
      return createSubscription(baseUrl);
    }
  }

  async function updateSubscription() {
    clearTimeout(updateTimer);
    const baseUrl = httpServer.getBaseUrl();
    if (isClosed || !baseUrl) {
      return;
    }
    if (subscription?.baseUrl !== baseUrl) {
      cancelSubscription();
    }
    const request = subscription
      ? renewSubscription()
      : createSubscription(baseUrl);
    const delayMs = await request.then(
      headers => getRenewalDelayMs(headers.timeout),
      () => RETRY_DELAY_MS,
    );
    if (isClosed) {
      cancelSubscription();
    } else {
      updateTimer = setTimeout(enqueueUpdate, delayMs);
    }
  }

  function enqueueUpdate() {
    pendingUpdate = pendingUpdate.then(updateSubscription);
  }

  function isCurrentSid(sid) {
    return subscription !== null && sid === subscription.sid;
  }

  async function handleNotification(request, response) {
    if (!isCurrentSid(request.headers.sid)) {
      // The first NOTIFY can arrive before the response that carries its SID.
      await pendingUpdate;
    }
    if (request.method !== 'NOTIFY' || !isCurrentSid(request.headers.sid)) {
      return response.send({ status: PRECONDITION_FAILED });
    }
    onEvent(parseEvent(request.body.toString('utf8')));
    return response.send({ status: 200 });
  }

  const removeRoute = httpServer.addRoute(callbackPath, handleNotification);
  const removeListener = httpServer.onListening(enqueueUpdate);
  enqueueUpdate();

  return () => {
    isClosed = true;
    clearTimeout(updateTimer);
    removeRoute();
    removeListener();
    cancelSubscription();
  };
}
