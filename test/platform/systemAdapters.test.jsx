import { AppState, Linking, PermissionsAndroid } from 'react-native';
import { createAppState } from '../../src/platform/createAppState';
import { createLinking } from '../../src/platform/createLinking';
import { createMusicPermission } from '../../src/platform/createMusicPermission';

describe('app state', () => {
  function getReportedStates(systemStates) {
    const reportedStates = [];
    AppState.currentState = 'active';
    createAppState().subscribe(state => reportedStates.push(state));
    const [, handleChange] = AppState.addEventListener.mock.lastCall;
    systemStates.forEach(state => handleChange(state));
    return reportedStates;
  }

  test('stays active under a system prompt', () => {
    expect(getReportedStates(['inactive', 'active'])).toEqual([]);
  });

  test('reports leaving and returning once each', () => {
    expect(
      getReportedStates(['inactive', 'background', 'inactive', 'active']),
    ).toEqual(['background', 'active']);
  });
});

describe('linking', () => {
  test('returns true when an app opens the URL', async () => {
    Linking.openURL.mockResolvedValue();
    expect(await createLinking().openUrl('music:')).toBe(true);
  });

  test('returns false when no app handles the URL', async () => {
    Linking.openURL.mockRejectedValue(new Error('No Activity found'));
    expect(await createLinking().openUrl('music:')).toBe(false);
  });
});

describe('music permission', () => {
  const requestPermission = osVersion =>
    createMusicPermission({
      os: 'android',
      osVersion,
    }).requestMusicPermission();

  test.each([
    [32, 'android.permission.READ_EXTERNAL_STORAGE'],
    [33, 'android.permission.READ_MEDIA_AUDIO'],
  ])('on API level %i requests %s', async (osVersion, expectedPermission) => {
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
    await requestPermission(osVersion);
    expect(PermissionsAndroid.request).toHaveBeenLastCalledWith(
      expectedPermission,
    );
  });

  test('is blocked when Android no longer prompts', async () => {
    jest
      .spyOn(PermissionsAndroid, 'request')
      .mockResolvedValue('never_ask_again');
    expect(await requestPermission(33)).toBe('blocked');
  });
});
