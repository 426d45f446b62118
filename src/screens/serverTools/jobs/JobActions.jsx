import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ConfirmDialog } from '../../../components/sheets/ConfirmDialog';
import { Button } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { getSourceRoot } from '../../../library/sourceRoot';
import { isJobRunning } from '../../../serverTools/jobs';
import { cancelJob, dismissJob } from '../../../serverTools/jobThunks';
import { selectIsStartPending } from '../../../serverTools/serverToolsSlice';
import { usePendingCommand } from '../usePendingCommand';

export function StartJobButton({ status, label, isDisabled, ...props }) {
  const isPending = useSelector(state =>
    selectIsStartPending(state, status.serverId),
  );
  return (
    <Button
      variant="primary"
      label={isPending ? 'Starting' : label}
      isBusy={isPending}
      isDisabled={!isPending && (isDisabled || status.errorCode !== null)}
      {...props}
    />
  );
}

function CancelJobButton({ job, serverId }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const [isCancelling = false, runCommand] = usePendingCommand();

  function confirmCancel() {
    setIsConfirming(false);
    runCommand(true, cancelJob(serverId, job.id));
  }

  return (
    <>
      <Button
        variant="danger"
        label={`Cancel ${job.kind}`}
        isBusy={isCancelling}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={`Cancel this ${job.kind}?`}
        message="Finished tracks stay in your library. The rest won’t be added."
        cancelLabel="Continue"
        confirmLabel={`Stop ${job.kind}`}
        isDestructive
        onConfirm={confirmCancel}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

/** Cancel while `job` runs, and the ways on from its result. */
export function JobActions({ job, status: { serverId, serverName } }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  if (isJobRunning(job)) {
    return <CancelJobButton key={job.id} job={job} serverId={serverId} />;
  }
  const dismissResult = () => dispatch(dismissJob(serverId, job.id));
  if (job.status !== 'done') {
    return (
      <Button variant="primary" label="Start over" onPress={dismissResult} />
    );
  }

  function openLibrary() {
    const root = { sourceType: 'networkServer', serverId, title: serverName };
    navigation.push('Browse', { container: getSourceRoot(root) });
  }

  return (
    <ButtonRow>
      <Button label="Open library" onPress={openLibrary} />
      <Button
        variant="primary"
        label={job.kind === 'rip' ? 'Rip another' : 'Import more'}
        onPress={dismissResult}
      />
    </ButtonRow>
  );
}
