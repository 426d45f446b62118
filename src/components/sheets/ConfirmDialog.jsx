import { ScrollView, useWindowDimensions } from 'react-native';
import { Modal } from 'react-native-paper';
import { useClosingContent } from '../../hooks/useClosingContent';
import { useLayout } from '../../hooks/useLayout';
import { radii, sizes } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Text } from '../ui/Text';
import { Overlay } from './OverlayHost';

const MAX_WIDTH = 400;

/**
 * Returns `{width, maxHeight}` in points. On iOS, Paper gives `width` and
 * `maxWidth` to different views, so percentages with limits do not work.
 */
function useDialogSize() {
  const { width, height } = useWindowDimensions();
  const { topInset, bottomInset } = useLayout();
  const marginSize = 2 * sizes.pageMargin;
  return {
    width: Math.min(MAX_WIDTH, width - marginSize),
    maxHeight: height - topInset - bottomInset - marginSize,
  };
}

/** Asks before an action. The caller hides it in both callbacks. */
export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
}) {
  const styles = useStyles();
  const dialogSize = useDialogSize();
  const text = useClosingContent(isVisible, { title, message, confirmLabel });
  if (text === null) {
    return null;
  }
  return (
    <Overlay isOpen={isVisible}>
      <Modal
        visible={isVisible}
        onDismiss={onCancel}
        overlayAccessibilityLabel="Close"
        style={styles.backdrop}
        contentContainerStyle={styles.dialog}
      >
        <ScrollView
          role="alertdialog"
          aria-hidden={!isVisible}
          alwaysBounceVertical={false}
          style={dialogSize}
          contentContainerStyle={[styles.content, !isVisible && styles.inert]}
        >
          <Text role="heading" variant="titleLarge">
            {text.title}
          </Text>
          <Text color="textSecondary">{text.message}</Text>
          <ButtonRow style={styles.buttons}>
            <Button label={cancelLabel} onPress={onCancel} />
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={text.confirmLabel}
              onPress={onConfirm}
            />
          </ButtonRow>
        </ScrollView>
      </Modal>
    </Overlay>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: { alignItems: 'center', padding: sizes.pageMargin },
  dialog: {
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surface,
  },
  content: { padding: sizes.pageMargin, gap: 8 },
  inert: { pointerEvents: 'none' },
  buttons: { marginTop: 14 },
}));
