import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Play from 'lucide-react-native/icons/play';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { useLayout } from '../../hooks/useLayout';
import { playContainer } from '../../playback/containers/containerThunks';

const MIN_WIDTH_FOR_SHUFFLE_LABEL = 310;

/** Play all, Shuffle and the menu of `container`, for a parent that is a row. */
export function PlayButtons({ container, onShowActions }) {
  const dispatch = useDispatch();
  const { contentWidth } = useLayout();
  const ShuffleButton =
    contentWidth < MIN_WIDTH_FOR_SHUFFLE_LABEL ? IconButton : Button;
  return (
    <>
      <Button
        variant="primary"
        label="Play all"
        icon={Play}
        isIconFilled
        onPress={() => dispatch(playContainer(container))}
      />
      <ShuffleButton
        variant="outline"
        label="Shuffle"
        icon={Shuffle}
        onPress={() => dispatch(playContainer(container, { shuffle: true }))}
      />
      <IconButton
        variant="outline"
        icon={Ellipsis}
        label={`More actions for ${container.title}`}
        style={styles.menu}
        onPress={onShowActions}
      />
    </>
  );
}

const styles = StyleSheet.create({
  menu: { marginLeft: 'auto' },
});
