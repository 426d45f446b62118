import {
  parseBoolean,
  parsePositiveInteger,
  parseText,
} from '../../upnp/values';
import { parseCount, readEnum } from './outputValues';

const TUNING_MODES = ['off', 'freeStanding', 'nearWall', 'corner', 'measured'];
const MEASUREMENT_STATUSES = [
  'idle',
  'measuring',
  'done',
  'failed',
  'cancelled',
];

/** @returns {RoomTuningControl} */
export function createRoomTuningControl(invoke) {
  return {
    async getStatus() {
      const outputs = await invoke('GetTuning');
      return {
        mode: readEnum(outputs, 'Mode', TUNING_MODES),
        hasMeasurement: parseBoolean(outputs.HasMeasurement),
        measurement: {
          status: readEnum(outputs, 'MeasurementStatus', MEASUREMENT_STATUSES),
          progressPercent: parseCount(outputs.ProgressPercent, 100),
          failureCause: parseText(outputs.FailureCause),
        },
      };
    },
    setMode: mode => invoke('SetTuningMode', { Mode: mode }),
    startMeasurement: () => invoke('StartMeasurement'),
    cancelMeasurement: () => invoke('CancelMeasurement'),
  };
}

export function createFormatControl(invoke) {
  return {
    async getFormat() {
      const outputs = await invoke('GetFormat');
      const format = parseText(outputs.Codec);
      return (
        format && {
          format,
          sampleRateHz: parsePositiveInteger(outputs.SampleRate),
          bitDepth: parsePositiveInteger(outputs.BitDepth),
        }
      );
    },
  };
}
