import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet, SheetSection } from '../../components/sheets/BottomSheet';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { Icon } from '../../components/ui/Icon';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { formatCount, formatNumber, joinDetails } from '../../lib/formatting';

const PROBLEM_PAGE_SIZE = 50;

const TITLES_BY_PHASE = {
  reading: 'Reading your backup',
  matching: 'Looking for your tracks',
  saving: 'Saving',
};

function getTitle({ progress, errorText, restoredCount, playlistId, name }) {
  if (progress) {
    return TITLES_BY_PHASE[progress.phase];
  }
  if (errorText) {
    return 'Nothing was imported';
  }
  if (restoredCount !== undefined) {
    return restoredCount > 0 ? 'Backup restored' : 'Nothing to restore';
  }
  return playlistId ? `Imported “${name}”` : 'No tracks found';
}

function describeResult({
  playlistId,
  totalCount,
  problems,
  offlineServerNames,
}) {
  const foundCount = formatNumber(totalCount - problems.length);
  const total = formatCount(totalCount, 'track');
  let summary = `Nothing in this file is on your servers or this phone, so no playlist was made.`;
  if (playlistId) {
    summary =
      problems.length === 0
        ? `${total} added.`
        : `Found ${foundCount} of ${total}.`;
  }
  return problems.length > 0 && offlineServerNames.length > 0
    ? `${summary} Not searched because offline: ${offlineServerNames.join(', ')}.`
    : summary;
}

function describeProblem({ lineNumber, status, isKept }) {
  const notFoundText = isKept ? 'Not found, kept in the playlist' : 'Not found';
  return joinDetails(
    `Line ${formatNumber(lineNumber)}`,
    status === 'ambiguous' ? 'Choose its match in the playlist' : notFoundText,
  );
}

/**
 * Shows `state`: `{progress}`, or the result of `importPlaylist` or
 * `restorePlaylists`. Null hides it; closing it cancels one that is running.
 */
export function ImportSheet({ state, onOpenPlaylist, onClose }) {
  return (
    <BottomSheet
      isVisible={state !== null}
      title={state && getTitle(state)}
      onClose={onClose}
    >
      {state?.progress && <Progress {...state.progress} onCancel={onClose} />}
      {state && !state.progress && (
        <SheetSection>
          <Text color="textSecondary">
            {state.errorText ?? state.summaryText ?? describeResult(state)}
          </Text>
          <ButtonRow>
            <Button label="Done" onPress={onClose} />
            {state.playlistId && (
              <Button
                variant="primary"
                label="Open playlist"
                onPress={() => onOpenPlaylist(state.playlistId)}
              />
            )}
          </ButtonRow>
          {state.problems?.length > 0 && <Problems problems={state.problems} />}
        </SheetSection>
      )}
    </BottomSheet>
  );
}

function Progress({ phase, completedCount, totalCount, onCancel }) {
  return (
    <SheetSection>
      <Text color="textSecondary">
        {phase === 'reading'
          ? 'A large backup can take a moment.'
          : `${formatNumber(completedCount)} of ${formatCount(totalCount, 'track')}`}
      </Text>
      <ProgressBar
        label="Import progress"
        fraction={completedCount / Math.max(1, totalCount)}
      />
      <Button
        label="Cancel"
        isDisabled={phase === 'saving'}
        onPress={onCancel}
      />
    </SheetSection>
  );
}

function Problems({ problems }) {
  const [visibleCount, setVisibleCount] = useState(PROBLEM_PAGE_SIZE);
  return (
    <>
      <Text
        role="heading"
        variant="label"
        color="textSecondary"
        style={styles.heading}
      >
        {formatCount(problems.length, 'track')} to look at
      </Text>
      {problems.slice(0, visibleCount).map(problem => (
        <View key={problem.lineNumber} accessible style={styles.problem}>
          <Icon
            icon={problem.status === 'ambiguous' ? CircleQuestionMark : SearchX}
            color="textSecondary"
          />
          <View style={styles.problemText}>
            <Text variant="titleSmall" numberOfLines={3}>
              {problem.text}
            </Text>
            <Text variant="caption" color="textSecondary">
              {describeProblem(problem)}
            </Text>
          </View>
        </View>
      ))}
      {problems.length > visibleCount && (
        <Button
          label="Show more"
          onPress={() => setVisibleCount(visibleCount + PROBLEM_PAGE_SIZE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 8 },
  problem: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  problemText: { flex: 1 },
});
