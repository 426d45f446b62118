import { ScrollView } from 'react-native';
import { Modal } from 'react-native-paper';
import { useClosingContent } from '../../hooks/useClosingContent';
import { radii, sizes } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Text } from '../ui/Text';
import { Overlay } from './OverlayHost';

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
    width: '100%',
    maxWidth: 400,
    maxHeight: '100%',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { padding: sizes.pageMargin, gap: 8 },
  inert: { pointerEvents: 'none' },
  buttons: { marginTop: 14 },
}));
