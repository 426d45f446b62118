import Play from 'lucide-react-native/icons/play';
import Volume1 from 'lucide-react-native/icons/volume-1';
import X from 'lucide-react-native/icons/x';
import { useDispatch, useSelector } from 'react-redux';
import { selectAmplifierPrompt } from '../../devices/deviceSelectors';
import { answerAmplifierPrompt } from '../../devices/amplifier/amplifierThunks';
import { BottomSheet } from '../sheets/BottomSheet';
import { SheetRow } from '../sheets/SheetRow';
import { Text } from '../ui/Text';

/** Asks before Play reaches a paired amplifier that is above its volume limit. */
export function AmplifierVolumeDialog() {
  const dispatch = useDispatch();
  const prompt = useSelector(selectAmplifierPrompt);
  const { amplifierName, level, limit } = prompt ?? {};
  const answer = choice => dispatch(answerAmplifierPrompt(choice));
  return (
    <BottomSheet
      isVisible={prompt !== null}
      title={`${amplifierName} is turned up`}
      header={
        <Text color="textSecondary">
          Its volume is {level}, above your limit of {limit}.
        </Text>
      }
      onClose={() => answer('cancel')}
    >
      <SheetRow
        icon={Volume1}
        label={`Lower to ${limit} and play`}
        onPress={() => answer('lower')}
      />
      <SheetRow
        icon={Play}
        label={`Play at ${level}`}
        onPress={() => answer('keep')}
      />
      <SheetRow icon={X} label="Cancel" onPress={() => answer('cancel')} />
    </BottomSheet>
  );
}
