import AudioLines from 'lucide-react-native/icons/audio-lines';
import { formatAudioFormat, isHighResolution } from '../../lib/formatting';
import { Badge } from '../ui/Badge';

/** Shows the known parts of `{format, sampleRateHz, bitDepth}`, if any. */
export function FormatBadge({ audioFormat, style }) {
  const label = audioFormat && formatAudioFormat(audioFormat);
  if (!label) {
    return null;
  }
  return isHighResolution(audioFormat) ? (
    <Badge
      label={`Hi-Res ${label}`}
      icon={AudioLines}
      isAccented
      style={style}
    />
  ) : (
    <Badge label={label} style={style} />
  );
}
