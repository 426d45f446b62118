import { useSelector } from 'react-redux';
import { PageTitle } from '../../components/screen/PageTitle';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import {
  selectActiveDevice,
  selectActiveSource,
} from '../../devices/deviceSelectors';
import { selectTone } from '../../devices/toneSelectors';
import { ToneContent } from './ToneContent';

function selectEyebrow(state) {
  const device = selectActiveDevice(state);
  const source = selectActiveSource(state);
  const { target } = selectTone(state);
  if (target && target.id !== device.id) {
    return `Amplifier · ${target.name}`;
  }
  return source ? `Source · ${source.name}` : device?.name;
}

/** The scrolling page, as a screen and inside the tablet's pane. */
export function TonePage() {
  const eyebrow = useSelector(selectEyebrow);
  return (
    <ScreenScrollView isForm>
      <PageTitle eyebrow={eyebrow} title="Tone" />
      <ToneContent />
    </ScreenScrollView>
  );
}

export function ToneScreen() {
  return (
    <Screen title="Tone">
      <TonePage />
    </Screen>
  );
}
