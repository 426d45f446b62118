const MODEL_CLASS_LABELS = {
  networkPlayer: 'Network player',
  networkAmp: 'Network amplifier',
  cdSystem: 'CD stereo system',
  cdAmp: 'CD amplifier',
  compactSystem: 'Compact system',
  musicServer: 'Music server',
  phone: 'Speaker or headphones',
};

export function getModelClassLabel(modelClass) {
  return MODEL_CLASS_LABELS[modelClass] ?? MODEL_CLASS_LABELS.networkPlayer;
}

/** Returns `{label, color}` for a device's status; `color` suits StatusDot. */
export function describePowerState({ connection, power }) {
  if (connection === 'unreachable') {
    return { label: 'No reply', color: 'danger' };
  }
  if (connection === 'connecting') {
    return { label: 'Connecting', color: undefined };
  }
  return power === 'standby'
    ? { label: 'Standby', color: undefined }
    : { label: 'On', color: 'success' };
}
