import { installNativeModule } from './installNativeModule';

export const nativePicker = installNativeModule('RNDocumentPicker', {
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
});

export const nativeShare = installNativeModule('RNShare', {
  getConstants: () => ({}),
  open: jest.fn(async () => ({ success: true })),
});
