import { PANEL_STYLES } from './panelStyles';

const BEHAVIOR_LABELS = {
  normal: 'Normal',
  fault: 'Fault',
  hang: 'Hang',
  offline: 'Offline',
};
const STATUS_INTERVAL_MS = 1000;

function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

function createCheckbox(label, onChange) {
  const input = createElement('input', {
    type: 'checkbox',
    onchange: () => onChange(input.checked),
  });
  return createElement('label', {}, input, label);
}

/** Returns a row with a button for each `{label, run}`, and its error line. */
function createActionButtons(actions, onSettled) {
  const failure = createElement('p', { role: 'alert' });

  async function runAction({ label, run }) {
    failure.textContent = '';
    try {
      await run();
    } catch (error) {
      failure.textContent = `${label} failed: ${error.message}`;
    }
    onSettled?.();
  }

  const buttons = actions.map(action =>
    createElement('button', { onclick: () => runAction(action) }, action.label),
  );
  return [createElement('div', { className: 'actions' }, ...buttons), failure];
}

function createEnvironmentCard({ demoNetwork, platform, seedPlaylists }) {
  return createElement(
    'div',
    { className: 'card' },
    createCheckbox('Empty network', demoNetwork.setEmpty),
    createCheckbox('Block multicast', demoNetwork.network.setMulticastBlocked),
    createCheckbox('Wi-Fi off', isOff => platform.setWifiConnected(!isOff)),
    createCheckbox('Deny local network permission', isDenied =>
      platform.setLocalNetworkPermission(isDenied ? 'denied' : 'granted'),
    ),
    createCheckbox('App in background', isInBackground =>
      platform.setAppState(isInBackground ? 'background' : 'active'),
    ),
    ...createActionButtons([
      { label: 'Add demo playlists', run: seedPlaylists },
    ]),
  );
}

function describeDevice(device) {
  const lastEntry = device.history?.at(-1);
  return [
    device.options.modelName,
    device.descriptionUrl,
    device.state?.power,
    device.state?.inputId,
    device.options.hasVolume && `volume ${device.audio.volume}`,
    lastEntry?.endedAtMs === null && lastEntry.title,
  ]
    .filter(Boolean)
    .join(' · ');
}

function createDeviceCard(device) {
  const name = createElement('span');
  const status = createElement('p');
  const behavior = createElement(
    'select',
    {
      ariaLabel: `${device.name} behavior`,
      onchange: () => device.setBehavior(behavior.value),
    },
    ...Object.entries(BEHAVIOR_LABELS).map(([value, label]) =>
      createElement('option', { value }, label),
    ),
  );

  function updateStatus() {
    name.textContent = device.name;
    status.textContent = describeDevice(device);
    if (behavior.value !== device.behavior) {
      behavior.value = device.behavior;
    }
  }

  updateStatus();
  setInterval(updateStatus, STATUS_INTERVAL_MS);
  return createElement(
    'details',
    { className: 'card', ariaLabel: device.name },
    createElement('summary', {}, name, behavior),
    status,
    ...createActionButtons(device.panelActions, updateStatus),
  );
}

/**
 * Fills `element` with controls for the demo network and the fake phone. A
 * device's buttons are its `panelActions`.
 */
export function mountPanel(element, preview) {
  element.classList.add('panel');
  element.replaceChildren(
    createElement('style', {}, PANEL_STYLES),
    createElement('h2', {}, 'Phone and network'),
    createEnvironmentCard(preview),
    createElement('h2', {}, 'Equipment'),
    ...Object.values(preview.demoNetwork.devices).map(createDeviceCard),
  );
}
