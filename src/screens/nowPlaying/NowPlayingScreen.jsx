import { useIsFocused } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useEffect } from 'react';
import { useParentRoutes } from '../../components/screen/routeTitles';
import { IconButton } from '../../components/ui/IconButton';
import { useLayout } from '../../hooks/useLayout';
import { Player } from './Player';
import { useReportPlayerVisible } from './useReportPlayerVisible';

export function NowPlayingScreen({ navigation }) {
  const isFocused = useIsFocused();
  const { isTwoPane } = useLayout();
  useParentRoutes('Now Playing');
  useReportPlayerVisible(isFocused && !isTwoPane);

  // A window that becomes wide enough shows the player in its pane instead.
  useEffect(() => {
    if (isTwoPane && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, isTwoPane, navigation]);

  return (
    <Player
      leadingButton={
        <IconButton
          icon={ChevronDown}
          label="Close Now Playing"
          variant="surface"
          size={44}
          onPress={() => navigation.goBack()}
        />
      }
      onOpenView={routeName => navigation.navigate(routeName)}
    />
  );
}
