import { Screen } from '../../components/screen/Screen';
import { QueueContent } from './QueueContent';

export function QueueScreen() {
  return (
    <Screen title="Queue" wifiRequirement="never">
      <QueueContent />
    </Screen>
  );
}
