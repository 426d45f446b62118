import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { MediaArtwork } from '../../../components/library/MediaArtwork';
import { PageTitle } from '../../../components/screen/PageTitle';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { useLayout } from '../../../hooks/useLayout';
import {
  formatAudioFormat,
  formatCount,
  formatDuration,
  joinDetails,
} from '../../../lib/formatting';
import { showMessage } from '../../../messages/messagesSlice';
import { ALBUM_TAG_NAMES, TRACK_TAG_NAMES } from '../../../serverTools/tagForm';
import {
  EmptyContainerState,
  ListingErrorState,
} from '../../browse/ListingStates';
import { ServerScreen, ToolPlaceholder } from '../ToolScreen';
import { useServerName } from '../useServerStatus';
import { AlbumTrackList } from './AlbumTrackList';
import { DiscardGuard } from './DiscardGuard';
import { FailedTrackList, SaveFailureBanner } from './SaveFailures';
import { TagFields } from './TagFields';
import { useEditedTracks } from './useEditedTracks';
import { useFormScroll } from './useFormScroll';
import { useTagForm } from './useTagForm';

const TITLE = 'Edit tags';
const MIN_WIDTH_FOR_FULL_LABEL = 310;

function describeScope({ kind, trackNumber }, tracks) {
  if (kind === 'track') {
    return trackNumber ? `Track ${trackNumber}` : 'Track';
  }
  return joinDetails('Album', tracks && formatCount(tracks.length, 'track'));
}

function ObjectSummary({ object, firstTrack }) {
  const isTrack = object.kind === 'track';
  return (
    <View style={styles.summary}>
      <MediaArtwork object={object.artUrl ? object : firstTrack} size={64} />
      <View style={styles.summaryText}>
        <Text variant="titleMedium" numberOfLines={2}>
          {object.title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {isTrack
            ? joinDetails(
                formatAudioFormat(object),
                formatDuration(object.durationSec),
              )
            : 'Changes apply to every track'}
        </Text>
      </View>
    </View>
  );
}

function SaveProgress({ progress: { doneCount, totalCount } }) {
  return (
    <View style={styles.progress}>
      <Text variant="caption" color="textSecondary" aria-live="polite">
        Saving track {Math.min(doneCount + 1, totalCount)} of {totalCount}
      </Text>
      <ProgressBar fraction={doneCount / totalCount} label="Tracks saved" />
    </View>
  );
}

/** A server groups albums by name and artist, so a change removes the container. */
function countRoutesToClose(navigation, object, edits) {
  const previousRoute = navigation.getState().routes.at(-2);
  const isShownBeneath = previousRoute?.params?.container?.id === object.id;
  const isRegrouped = edits.some(
    ({ tags }) => 'album' in tags || 'artist' in tags,
  );
  return isShownBeneath && isRegrouped ? 2 : 1;
}

function TagForm({ object, initialTracks, navigation }) {
  const dispatch = useDispatch();
  const serverName = useServerName(object.serverId);
  const form = useTagForm(initialTracks);
  const { contentWidth } = useLayout();
  const { scrollRef, inputsRef, onFieldsLayout, revealResult } =
    useFormScroll();
  const [closingRouteCount, setClosingRouteCount] = useState(0);
  const isAlbum = object.kind !== 'track';
  const tagNames = isAlbum ? ALBUM_TAG_NAMES : TRACK_TAG_NAMES;
  const hasFailures = form.failures.length > 0 && form.progress === null;

  // Runs after the render in which DiscardGuard stops blocking.
  useEffect(() => {
    if (closingRouteCount > 0) {
      navigation.pop(closingRouteCount);
    }
  }, [closingRouteCount, navigation]);

  async function submitForm() {
    revealResult(tagNames.find(name => form.invalidTagNames.includes(name)));
    if (await form.saveEdits()) {
      dispatch(showMessage({ text: `Saved to ${serverName}` }));
      setClosingRouteCount(countRoutesToClose(navigation, object, form.edits));
    }
  }

  const idleLabel =
    contentWidth < MIN_WIDTH_FOR_FULL_LABEL ? 'Save' : 'Save to server';
  const saveLabel = isAlbum && hasFailures ? 'Retry' : idleLabel;
  const footer = (
    <>
      {isAlbum && form.progress && <SaveProgress progress={form.progress} />}
      <ButtonRow>
        <Button label="Cancel" onPress={() => navigation.goBack()} />
        <Button
          variant="primary"
          label={form.progress ? 'Saving' : saveLabel}
          isDisabled={!form.isDirty}
          isBusy={form.progress !== null}
          onPress={submitForm}
        />
      </ButtonRow>
    </>
  );

  return (
    <>
      <ServerScreen
        serverId={object.serverId}
        title={object.title}
        footer={footer}
        banner={
          hasFailures && (
            <SaveFailureBanner form={form} serverName={serverName} />
          )
        }
      >
        <ScreenScrollView ref={scrollRef} isForm>
          <PageTitle
            eyebrow={describeScope(object, form.tracks)}
            title={TITLE}
          />
          {isAlbum && hasFailures && (
            <FailedTrackList form={form} serverName={serverName} />
          )}
          <ObjectSummary object={object} firstTrack={form.tracks[0]} />
          <TagFields
            form={form}
            tagNames={tagNames}
            inputsRef={inputsRef}
            onLayout={onFieldsLayout}
          />
          {isAlbum && (
            <AlbumTrackList
              tracks={form.tracks}
              isDisabled={form.progress !== null}
            />
          )}
        </ScreenScrollView>
      </ServerScreen>
      <DiscardGuard
        isActive={form.isDirty}
        isPartlySaved={form.progress !== null || (isAlbum && hasFailures)}
      />
    </>
  );
}

/** Edits `route.params.object`: a Track, or every track of an album. */
export function TagEditorScreen({ route, navigation }) {
  const { object } = route.params;
  const { tracks, error, retry } = useEditedTracks(object);
  if (tracks?.length > 0) {
    return (
      <TagForm object={object} initialTracks={tracks} navigation={navigation} />
    );
  }
  return (
    <ServerScreen serverId={object.serverId} title={object.title}>
      <ScreenScrollView isForm>
        <PageTitle eyebrow={describeScope(object)} title={TITLE} />
        {error && (
          <ListingErrorState container={object} error={error} onRetry={retry} />
        )}
        {!error && tracks && <EmptyContainerState onRefresh={retry} />}
        {!error && !tracks && <ToolPlaceholder />}
      </ScreenScrollView>
    </ServerScreen>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    marginBottom: 12,
  },
  summaryText: { flex: 1, gap: 2 },
  progress: { gap: 6, marginBottom: 12 },
});
