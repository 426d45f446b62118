import { UpnpFault } from './soap';
import { formatElement, formatElements, formatParent } from './xml';

/**
 * @typedef {object} Action
 * @property {string[]} [inputs] Argument names, in order. A request without one gets fault 402.
 * @property {string[]} [outputs]
 * @property {(args: Record<string, string>) => object|void|Promise} handle
 *   Returns the output values, or throws `UpnpFault`.
 *
 * @typedef {object} StateVariable
 * @property {string} [dataType]
 * @property {{minimum: number, maximum: number, step?: number}} [range]
 * @property {string[]} [allowedValues]
 * @property {string[]} [argumentNames] The action arguments that refer to it.
 */

function formatStateVariable([name, variable], isEvented) {
  const { dataType = 'string', range, allowedValues } = variable;
  const values = allowedValues?.map(v => formatElement('allowedValue', v));
  return formatParent(
    'stateVariable',
    [
      formatElements({ name, dataType }),
      range ? formatParent('allowedValueRange', formatElements(range)) : '',
      values ? formatParent('allowedValueList', values) : '',
    ],
    { sendEvents: isEvented ? 'yes' : 'no' },
  );
}

function formatServiceDescription(actions, stateVariables, eventedNames) {
  const variables = { ...stateVariables };
  eventedNames.forEach(name => (variables[name] ??= {}));

  function formatArgument(name, direction) {
    const relatedStateVariable =
      Object.keys(stateVariables).find(key =>
        stateVariables[key].argumentNames?.includes(name),
      ) ?? `A_ARG_TYPE_${name}`;
    variables[relatedStateVariable] ??= {};
    return formatParent(
      'argument',
      formatElements({ name, direction, relatedStateVariable }),
    );
  }

  const actionElements = Object.entries(actions).map(
    ([name, { inputs = [], outputs = [] }]) =>
      formatParent('action', [
        formatElement('name', name),
        formatParent('argumentList', [
          ...inputs.map(input => formatArgument(input, 'in')),
          ...outputs.map(output => formatArgument(output, 'out')),
        ]),
      ]),
  );
  const variableElements = Object.entries(variables).map(entry =>
    formatStateVariable(entry, eventedNames.includes(entry[0])),
  );
  return formatParent(
    'scpd',
    [
      formatParent('specVersion', formatElements({ major: 1, minor: 0 })),
      formatParent('actionList', actionElements),
      formatParent('serviceStateTable', variableElements),
    ],
    { xmlns: 'urn:schemas-upnp-org:service-1-0' },
  );
}

/**
 * A UPnP service for `createUpnpDevice`, which serves its SCPD, SOAP control and
 * GENA subscriptions. Call `notifyChange()` when an evented value changes.
 *
 * @param {object} options
 * @param {string} options.name For example 'AVTransport'.
 * @param {Record<string, Action|false>} options.actions A falsy entry is not advertised.
 * @param {Record<string, StateVariable>} [options.stateVariables]
 * @param {() => object} [options.getEventProperties] The evented variables and their values.
 * @param {() => void} [options.reset] Called when the device restarts or goes offline.
 */
export function createUpnpService({
  name,
  domain = 'schemas-upnp-org',
  version = 1,
  actions: optionalActions,
  stateVariables = {},
  getEventProperties = () => ({}),
  unknownActionFaultCode = 401,
  reset = () => {},
}) {
  const actions = Object.fromEntries(
    Object.entries(optionalActions).filter(([, action]) => action),
  );
  const changeListeners = new Set();
  const idDomain = domain === 'schemas-upnp-org' ? 'upnp-org' : domain;

  async function invokeAction(actionName, args) {
    const action = actions[actionName];
    if (!action) {
      throw new UpnpFault(unknownActionFaultCode, 'Invalid Action');
    }
    const { inputs = [], outputs = [], handle } = action;
    if (inputs.some(input => !(input in args))) {
      throw new UpnpFault(402, 'Invalid Args');
    }
    const values = await handle(args);
    return Object.fromEntries(outputs.map(key => [key, values[key] ?? '']));
  }

  return {
    name,
    serviceType: `urn:${domain}:service:${name}:${version}`,
    serviceId: `urn:${idDomain}:serviceId:${name}`,
    invokeAction,
    getEventProperties,
    reset,
    formatDescription: () =>
      formatServiceDescription(
        actions,
        stateVariables,
        Object.keys(getEventProperties()),
      ),
    addChangeListener: listener => changeListeners.add(listener),
    notifyChange: () => changeListeners.forEach(listener => listener()),
  };
}

/** Formats the value of a LastChange variable. `namespace` is 'AVT' or 'RCS'. */
export function formatLastChange(namespace, values, attributes = {}) {
  const elements = Object.entries(values).map(([name, val]) =>
    formatParent(name, '', { ...attributes, val }),
  );
  return formatParent(
    'Event',
    formatParent('InstanceID', elements, { val: 0 }),
    { xmlns: `urn:schemas-upnp-org:metadata-1-0/${namespace}/` },
  );
}
