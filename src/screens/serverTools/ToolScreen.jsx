import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ServerOff from 'lucide-react-native/icons/server-off';
import Unplug from 'lucide-react-native/icons/unplug';
import { StyleSheet } from 'react-native';
import { PageTitle } from '../../components/screen/PageTitle';
import { Screen } from '../../components/screen/Screen';
import { ScreenScrollView } from '../../components/screen/ScreenScrollView';
import { Banner } from '../../components/ui/Banner';
import { EmptyState } from '../../components/ui/EmptyState';
import {
  LoadingPlaceholder,
  PlaceholderBlock,
  PlaceholderRow,
} from '../../components/ui/LoadingPlaceholder';
import { isConnectionError } from '../../devices/deviceErrors';
import { useLayout } from '../../hooks/useLayout';
import { describeError } from '../../messages/describeError';
import { isJobRunning } from '../../serverTools/jobs';
import { radii, sizes } from '../../theme/tokens';
import { ServerChip } from './ServerChip';

/** A Banner below the header, as wide as the form beneath it. */
export function ToolBanner(props) {
  const { contentWidth } = useLayout();
  const width = Math.min(contentWidth, sizes.maxFormWidth);
  return <Banner style={[styles.banner, { width }]} {...props} />;
}

export function ToolPlaceholder() {
  return (
    <LoadingPlaceholder>
      <PlaceholderBlock
        width="100%"
        height={150}
        radius={radii.card}
        style={styles.placeholderCard}
      />
      <PlaceholderRow />
      <PlaceholderRow />
      <PlaceholderRow />
    </LoadingPlaceholder>
  );
}

/** The frame of a screen that acts on one server. */
export function ServerScreen({ serverId, banner = null, ...props }) {
  return (
    <Screen
      wifiRequirement="always"
      chip={<ServerChip serverId={serverId} />}
      banner={banner}
      {...props}
    />
  );
}

function describeStatusError({ errorCode, serverName, job }) {
  const error = { code: errorCode };
  if (!isConnectionError(error)) {
    return {
      title: 'Couldn’t load this',
      message: describeError(error, serverName),
    };
  }
  return {
    title: `Can’t reach ${serverName}`,
    message: isJobRunning(job)
      ? `Reconnecting. The ${job.kind} doesn’t need your phone.`
      : 'Check that it’s switched on and on the same network.',
  };
}

/**
 * A server tool around the `status` of useServerStatus. Until that has loaded,
 * a placeholder or the error replaces `children` and `footer`.
 */
export function ToolScreen({
  status,
  title,
  heading = title,
  eyebrow,
  footer,
  children,
}) {
  const { serverId, isLoaded, errorCode, refresh } = status;
  const retry = { label: 'Retry', onPress: refresh };
  const error = errorCode && describeStatusError(status);
  return (
    <ServerScreen
      serverId={serverId}
      title={title}
      footer={isLoaded && footer}
      banner={
        isLoaded &&
        error && <ToolBanner icon={Unplug} action={retry} {...error} />
      }
    >
      <ScreenScrollView isForm>
        <PageTitle
          eyebrow={(isLoaded && eyebrow) || status.serverName}
          title={heading}
        />
        {isLoaded && children}
        {!isLoaded && !error && <ToolPlaceholder />}
        {!isLoaded && error && (
          <EmptyState
            icon={ServerOff}
            action={{ ...retry, icon: RefreshCw }}
            {...error}
          />
        )}
      </ScreenScrollView>
    </ServerScreen>
  );
}

const styles = StyleSheet.create({
  banner: { alignSelf: 'center', marginTop: 12 },
  placeholderCard: { marginBottom: 12 },
});
