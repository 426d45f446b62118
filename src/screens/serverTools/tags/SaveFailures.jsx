import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet } from 'react-native';
import { RowCard } from '../../../components/ui/Card';
import { CardRow } from '../../../components/ui/CardRow';
import { isConnectionError } from '../../../devices/deviceErrors';
import { formatCount } from '../../../lib/formatting';
import { describeError } from '../../../messages/describeError';
import { ToolBanner } from '../ToolScreen';
import { MAX_LISTED_TRACK_COUNT } from './AlbumTrackList';
import { TAG_LABELS } from './TagFields';

function describeConflict({ currentTrack, conflictingNames }) {
  if (!currentTrack) {
    return 'Someone else has edited this. Save again to use your changes.';
  }
  const values = conflictingNames.map(
    name =>
      `${TAG_LABELS[name].toLowerCase()} ${currentTrack[name] ? `“${currentTrack[name]}”` : 'empty'}`,
  );
  return `It now has ${values.join(', ')}. Save again to use your changes.`;
}

/** Returns a short `title` and a full `message` for the error of one track. */
function describeSaveError(error, { serverName, tags }) {
  switch (error.reason) {
    case 'conflict':
      return {
        title: 'Changed on the server',
        message: describeConflict(error),
      };
    case 'readOnly':
      return {
        title: 'Read-only on the server',
        message: `${serverName} doesn’t allow this change. Allow editing or uploads in its own settings, then save again.`,
      };
    case 'invalidValue':
      return {
        title: 'Not accepted',
        message:
          tags.year === null
            ? `${serverName} can’t remove a year. Enter one and save again.`
            : `${serverName} refused one of these values. Change it and save again.`,
      };
    case 'notFound':
      return {
        title: 'Moved or changed',
        message: `This has changed on ${serverName}. Go back and open it again.`,
      };
    default:
      return {
        title: isConnectionError(error) ? 'No reply' : 'Couldn’t save',
        message: describeError(error, serverName),
      };
  }
}

/** Explains the first failure of the last save, and counts them for an album. */
export function SaveFailureBanner({ form, serverName }) {
  const { failures, tracks, tags } = form;
  const { title, message } = describeSaveError(failures[0].error, {
    serverName,
    tags,
  });
  const countText = `${failures.length} of ${formatCount(tracks.length, 'track')} not saved`;
  return (
    <ToolBanner
      icon={CircleAlert}
      title={tracks.length > 1 ? countText : title}
      message={message}
    />
  );
}

export function FailedTrackList({ form: { failures, tags }, serverName }) {
  return (
    <RowCard style={styles.list}>
      {failures.slice(0, MAX_LISTED_TRACK_COUNT).map(({ track, error }) => (
        <CardRow
          key={track.id}
          label={track.title}
          value={describeSaveError(error, { serverName, tags }).title}
        />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  list: { marginBottom: 14 },
});
