const CONTROL_KEYS_BY_CAPABILITY = {
  output: ['output'],
  deviceQueue: ['deviceQueue'],
  volume: ['volume'],
  tone: ['tone'],
  usb: ['usb'],
  cd: ['cd'],
  power: ['power'],
  inputs: ['inputs'],
  setup: ['settings'],
  streamingService: ['streaming'],
  hiResFormat: ['format'],
  roomTuning: ['roomTuning'],
  serverTools: ['tagEditing', 'rip', 'import', 'usbAudio', 'serverSettings'],
};

/** Returns the names of the capabilities that `controls` supply. */
export function getCapabilities(controls) {
  return Object.keys(CONTROL_KEYS_BY_CAPABILITY).filter(capability =>
    CONTROL_KEYS_BY_CAPABILITY[capability].some(key => controls[key]),
  );
}

/** `device` may be null. */
export function hasCapability(device, capability) {
  return device?.capabilities.includes(capability) ?? false;
}

/** Returns the facts about `controls` that screens need without a request. */
export function describeControls({ output, tone, settings, streaming }) {
  return {
    canPreloadTrack: Boolean(output?.preloadTrack),
    toneBands: tone?.bands ?? [],
    maxNameBytes: settings?.maxNameBytes ?? null,
    canRenameDevice: Boolean(settings?.setDeviceName),
    canRenameInputs: Boolean(settings?.setInputName),
    streamingServiceName: streaming?.serviceName ?? null,
  };
}
