import { DevicePickerScreen } from './DevicePickerScreen';

export const devicePickerRoutes = { DevicePicker: DevicePickerScreen };
