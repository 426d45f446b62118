import {
  formatDeviceDescription,
  formatSearchResponses,
  getServicePath,
} from './deviceDocuments';
import { createEventPublisher } from './eventPublisher';
import {
  UpnpFault,
  createFaultResponse,
  createSoapResponse,
  parseSoapRequest,
} from './soap';
import { waitForDelay, waitForever } from './time';
import { createXmlResponse } from './xml';

const DEFAULT_OPTIONS = {
  manufacturer: 'Example Audio',
  modelName: 'Network device',
  port: 49152,
  extraPorts: [],
  descriptionPath: '/description.xml',
  answersSearch: true,
  searchDelayMs: 0,
  responseDelayMs: 0,
  supportsEvents: true,
  /** Accepts subscriptions but sends no event. */
  dropsEvents: false,
  eventDelayMs: 0,
  subscriptionTimeoutSec: 300,
  /** Bounds `requests`, for long simulations and the preview. */
  maxRequestCount: Infinity,
  /** Rewrites a response, to produce malformed XML: `(response, request) => response`. */
  transformResponse: response => response,
};

function createUdn(seed) {
  const hash = [...seed].reduce(
    (total, character) => (total * 131 + character.codePointAt(0)) % 2 ** 44,
    7,
  );
  return `uuid:fa4e0000-0000-4000-8000-${hash.toString(16).padStart(12, '0')}`;
}

/**
 * The base of every fake device: SSDP, description, SOAP, GENA, a request log
 * and failure injection. `options` is live, so `setOptions` takes effect at once
 * unless the option decides which actions a service has.
 */
export function createUpnpDevice(deviceOptions) {
  const options = {
    ...DEFAULT_OPTIONS,
    udn: createUdn(deviceOptions.deviceType + deviceOptions.name),
    ...deviceOptions,
  };
  const services = [];
  const routes = new Map();
  const actionOverrides = new Map();
  const resetListeners = [];
  let network = null;

  const sendRequest = request =>
    network.request({ ...request, localAddress: device.address });
  const eventPublisher = createEventPublisher({ options, sendRequest });

  /** Runs `createResponse` under the override for `actionName`, if there is one. */
  async function runAction(actionName, createResponse, createFault) {
    const override = actionOverrides.get(actionName) ?? {};
    if (override.count !== undefined && --override.count === 0) {
      actionOverrides.delete(actionName);
    }
    if (override.hangs) {
      return waitForever();
    }
    await waitForDelay(override.delayMs);
    if (override.faultCode || device.behavior === 'fault') {
      return createFault(override.faultCode);
    }
    const response = await createResponse();
    return override.dropsResponse ? waitForever() : response;
  }

  function handleControlRequest(service, request) {
    const { serviceType, actionName, args, isWellFormed } = request;
    async function invokeAction() {
      if (!isWellFormed || serviceType !== service.serviceType) {
        return createFaultResponse(new UpnpFault(401, 'Invalid Action'));
      }
      try {
        const values = await service.invokeAction(actionName, args);
        return createSoapResponse(serviceType, actionName, values);
      } catch (error) {
        if (error instanceof UpnpFault) {
          return createFaultResponse(error);
        }
        throw error;
      }
    }
    return runAction(actionName, invokeAction, (faultCode = 501) =>
      createFaultResponse(new UpnpFault(faultCode)),
    );
  }

  /** Resolves with a response, or with null while the device is offline. */
  async function handleRequest(httpRequest) {
    if (device.behavior === 'offline') {
      return null;
    }
    const [, route] =
      [...routes].find(([prefix]) => httpRequest.path.startsWith(prefix)) ?? [];
    const request = {
      ...httpRequest,
      ...route?.parseRequest?.(httpRequest),
      receivedAtMs: Date.now(),
    };
    if (device.requests.push(request) > options.maxRequestCount) {
      device.requests.shift();
    }
    if (device.behavior === 'hang') {
      return waitForever();
    }
    await waitForDelay(options.responseDelayMs);
    const response = route ? await route.handle(request) : { status: 404 };
    return options.transformResponse(response, request);
  }

  /** `parseRequest` adds fields, such as `actionName`, to the logged request. */
  function addRoute(pathPrefix, handle, parseRequest) {
    routes.set(pathPrefix, { handle, parseRequest });
  }

  function addService(service) {
    services.push(service);
    service.addChangeListener(() => eventPublisher.publishChange(service));
    addRoute(getServicePath(service, 'scpd.xml'), () =>
      createXmlResponse(service.formatDescription()),
    );
    addRoute(getServicePath(service, 'event'), request =>
      eventPublisher.handleRequest(service, request),
    );
    addRoute(
      getServicePath(service, 'control'),
      request => handleControlRequest(service, request),
      request => ({ serviceName: service.name, ...parseSoapRequest(request) }),
    );
    return service;
  }

  const device = {
    options,
    address: options.address,
    port: options.port,
    behavior: 'normal',
    /** Every HTTP request; control requests also have `actionName` and `args`. */
    requests: [],
    /** `{label, run}` entries that the preview's panel shows as buttons. */
    panelActions: [],
    get name() {
      return options.name;
    },
    get udn() {
      return options.udn;
    },
    get baseUrl() {
      return `http://${device.address}:${device.port}`;
    },
    get descriptionUrl() {
      return device.baseUrl + options.descriptionPath;
    },
    addRoute,
    addService,
    handleRequest,
    runAction,
    sendRequest,
    getSubscriptions: eventPublisher.getSubscriptions,
    addResetListener: listener => resetListeners.push(listener),

    setOptions(changes) {
      Object.assign(options, changes);
    },

    /** Returns the logged control requests, optionally of one action. */
    getActions: actionName =>
      device.requests.filter(request =>
        actionName ? request.actionName === actionName : request.actionName,
      ),

    clearRequests() {
      device.requests.length = 0;
    },

    /**
     * 'fault' fails every action; 'hang' never answers HTTP; 'offline' refuses
     * connections and ignores SSDP. Playback continues; `restart` ends it.
     */
    setBehavior(behavior) {
      device.behavior = behavior;
    },

    /**
     * Overrides one action, for `count` requests or until `override` is null.
     * `dropsResponse` performs the action and never answers.
     *
     * @param {{faultCode?, hangs?, delayMs?, dropsResponse?, count?}|null} override
     */
    overrideAction(actionName, override) {
      actionOverrides.set(actionName, { ...override });
    },

    /** Discards playback and subscriptions, and comes back online. */
    restart({ address = device.address, port = device.port, udn } = {}) {
      device.reset();
      Object.assign(device, { address, port, behavior: 'normal' });
      options.udn = udn ?? options.udn;
    },

    reset() {
      eventPublisher.clearSubscriptions();
      services.forEach(service => service.reset());
      resetListeners.forEach(listener => listener());
    },

    attach(attachment) {
      network = attachment.network;
      device.address = attachment.address;
      device.port = attachment.port;
    },

    async answerSearch(searchTarget) {
      await waitForDelay(options.searchDelayMs);
      return options.answersSearch && device.behavior !== 'offline'
        ? formatSearchResponses(device, services, searchTarget)
        : [];
    },
  };

  addRoute(options.descriptionPath, () =>
    createXmlResponse(formatDeviceDescription(options, services)),
  );
  options.extraServices?.forEach(addService);
  return device;
}
