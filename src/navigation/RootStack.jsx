import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'react-redux';
import { selectActiveDeviceId } from '../devices/deviceSelectors';
import { aboutRoutes } from '../screens/about/routes';
import { browseRoutes } from '../screens/browse/routes';
import { devicePickerRoutes } from '../screens/devicePicker/routes';
import { deviceSettingsRoutes } from '../screens/deviceSettings/routes';
import { homeRoutes } from '../screens/home/routes';
import { nowPlayingRoutes } from '../screens/nowPlaying/routes';
import { playlistsRoutes } from '../screens/playlists/routes';
import { queueRoutes } from '../screens/queue/routes';
import { searchRoutes } from '../screens/search/routes';
import { serverToolsRoutes } from '../screens/serverTools/routes';
import { toneRoutes } from '../screens/tone/routes';

const Stack = createNativeStackNavigator();

/** Screen components by route name. */
const ROUTES = {
  ...aboutRoutes,
  ...browseRoutes,
  ...devicePickerRoutes,
  ...deviceSettingsRoutes,
  ...homeRoutes,
  ...nowPlayingRoutes,
  ...playlistsRoutes,
  ...queueRoutes,
  ...searchRoutes,
  ...serverToolsRoutes,
  ...toneRoutes,
};

const SCREEN_OPTIONS = {
  headerShown: false,
  // iOS 26 would start the back gesture anywhere, including on a slider.
  fullScreenGestureEnabled: false,
};

const ROUTE_OPTIONS = {
  // A native modal would cover the sheets and toasts, so this is a card.
  NowPlaying: { animation: 'slide_from_bottom', gestureEnabled: false },
};

const REDUCED_MOTION_OPTIONS = { animation: 'none' };

export function RootStack() {
  const motionOptions = useReducedMotion() ? REDUCED_MOTION_OPTIONS : null;
  const hasActiveDevice = selectActiveDeviceId(useStore().getState()) !== null;
  return (
    <Stack.Navigator
      initialRouteName={hasActiveDevice ? 'Home' : 'DevicePicker'}
      screenOptions={SCREEN_OPTIONS}
    >
      {Object.entries(ROUTES).map(([name, component]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={component}
          options={{ ...ROUTE_OPTIONS[name], ...motionOptions }}
        />
      ))}
    </Stack.Navigator>
  );
}
