import { assertNotAborted, createLibraryError } from '../libraryErrors';

/** The USB memory or the CD (`sourceType`) of the device `deviceId`. */
export function createDeviceMediaSource({
  deviceRegistry,
  deviceId,
  sourceType,
}) {
  function getControl() {
    const control = deviceRegistry.getControls(deviceId)?.[sourceType];
    if (!control) {
      throw createLibraryError(
        'unreachable',
        `deviceId=${deviceId} has no connected ${sourceType} control`,
      );
    }
    return control;
  }

  async function browse(request) {
    const { containerTitlePath, startingIndex, signal } = request;
    const control = getControl();
    if (startingIndex === 0) {
      const mediaStatus = await control.getMediaStatus();
      if (mediaStatus !== 'ready') {
        throw createLibraryError(
          mediaStatus,
          `${sourceType} of deviceId=${deviceId} has mediaStatus=${mediaStatus}`,
        );
      }
    }
    assertNotAborted(signal);
    const page = await control.browse(request);
    return {
      ...page,
      objects: page.objects.map(object => ({ ...object, containerTitlePath })),
    };
  }

  /** The content changes when the medium is inserted or removed. */
  async function getUpdateId() {
    return getControl().getMediaStatus();
  }

  return { browse, getUpdateId };
}
