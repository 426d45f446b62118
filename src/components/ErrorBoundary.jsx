import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { ScrollView } from 'react-native';
import { sizes } from '../theme/tokens';
import { createThemedStyles } from '../theme/useTheme';
import { EmptyState } from './ui/EmptyState';

function RenderErrorState({ onRestart }) {
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        message="Faceplate couldn’t show this screen. Your playlists and your queue are safe."
        action={{ label: 'Back to Home', onPress: onRestart }}
      />
    </ScrollView>
  );
}

/** Replaces `children` after a render error, and can mount them anew. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <RenderErrorState onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

const useStyles = createThemedStyles(colors => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, padding: sizes.pageMargin },
}));
