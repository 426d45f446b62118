import { DeviceSettingsScreen } from './DeviceSettingsScreen';

export const deviceSettingsRoutes = { DeviceSettings: DeviceSettingsScreen };
