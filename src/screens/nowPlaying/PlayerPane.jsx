import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { HeaderBar, HeaderTitle } from '../../components/screen/HeaderBar';
import { ScreenFrame } from '../../components/screen/ScreenFrame';
import { IconButton } from '../../components/ui/IconButton';
import { useBackHandler } from '../../hooks/useBackHandler';
import { sizes } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { QueueContent } from '../queue/QueueContent';
import { TonePage } from '../tone/ToneScreen';
import { Player } from './Player';
import { useReportPlayerVisible } from './useReportPlayerVisible';

const VIEWS = { Queue: QueueContent, Tone: TonePage };

/** The tablet's right-hand pane. Queue and Tone open inside it. */
export function PlayerPane({ isExpanded, onExpandedChange }) {
  const styles = useStyles();
  const [viewName, setViewName] = useState(null);
  const closeView = useCallback(() => setViewName(null), []);
  const collapse = useCallback(
    () => onExpandedChange(false),
    [onExpandedChange],
  );
  const ViewContent = VIEWS[viewName];
  useReportPlayerVisible(true);
  useBackHandler(viewName !== null, closeView);
  useBackHandler(isExpanded, collapse);

  function openView(name) {
    collapse();
    setViewName(name);
  }

  const renderHeader = isScrolled => (
    <HeaderBar onBack={closeView}>
      <HeaderTitle>{isScrolled ? viewName : 'Now Playing'}</HeaderTitle>
    </HeaderBar>
  );

  return (
    <View style={isExpanded ? styles.expanded : styles.pane}>
      {ViewContent ? (
        <ScreenFrame renderHeader={renderHeader}>
          <ViewContent />
        </ScreenFrame>
      ) : (
        <Player
          hasBanners={isExpanded}
          leadingButton={
            <IconButton
              icon={isExpanded ? Minimize2 : Maximize2}
              iconSize={18}
              label={isExpanded ? 'Leave full screen' : 'Full screen'}
              variant="surface"
              size={44}
              onPress={() => onExpandedChange(!isExpanded)}
            />
          }
          onOpenView={openView}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  pane: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: sizes.playerPaneWidth,
    borderLeftWidth: 1,
    borderColor: colors.divider,
  },
  expanded: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
}));
