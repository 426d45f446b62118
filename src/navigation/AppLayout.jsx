import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AmplifierVolumeDialog } from '../components/device/AmplifierVolumeDialog';
import { RouteTitlesProvider } from '../components/screen/routeTitles';
import { OverlayHost } from '../components/sheets/OverlayHost';
import { useLayout } from '../hooks/useLayout';
import { ToastHost } from '../overlays/ToastHost';
import { PlayerPane } from '../screens/nowPlaying/PlayerPane';
import { createThemedStyles } from '../theme/useTheme';
import { RootStack } from './RootStack';

const TOAST_PLACEMENTS = { NowPlaying: 'top', Queue: 'bottom' };

/** The stack, the tablet's player pane beside it, and the overlays above. */
export function AppLayout() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isTwoPane, stackWidth } = useLayout();
  const insets = useSafeAreaInsets();
  const [isPaneExpanded, setIsPaneExpanded] = useState(false);
  const [routeName, setRouteName] = useState(null);

  useEffect(
    () =>
      navigation.addListener('state', () => {
        setIsPaneExpanded(false);
        setRouteName(navigation.getCurrentRoute()?.name);
      }),
    [navigation],
  );

  return (
    <OverlayHost
      renderAbove={hasOpenOverlay => (
        <ToastHost
          placement={hasOpenOverlay ? 'top' : TOAST_PLACEMENTS[routeName]}
        />
      )}
    >
      <View style={styles.window}>
        <View
          collapsable={false}
          aria-hidden={isTwoPane && isPaneExpanded}
          style={[
            styles.stack,
            isTwoPane && { width: stackWidth, marginLeft: insets.left },
          ]}
        >
          <RouteTitlesProvider>
            <RootStack />
          </RouteTitlesProvider>
        </View>
        {isTwoPane && (
          <PlayerPane
            isExpanded={isPaneExpanded}
            onExpandedChange={setIsPaneExpanded}
          />
        )}
      </View>
      <AmplifierVolumeDialog />
    </OverlayHost>
  );
}

const useStyles = createThemedStyles(colors => ({
  window: { flex: 1, backgroundColor: colors.background },
  stack: { flex: 1 },
}));
