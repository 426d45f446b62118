import { ScrollView, StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { MiniPlayer } from '../player/MiniPlayer';
import { ConnectionBanner } from './ConnectionBanner';
import { DeviceChip } from './DeviceChip';
import { MenuButton } from './MenuButton';
import { ScreenFrame } from './ScreenFrame';
import { StackHeader } from './StackHeader';
import { useIsBlockedByWifi, WifiRequiredState } from './WifiRequiredState';

/**
 * The frame of every stack route. `children` is its scrolling body: a
 * ScreenScrollView, or a list that calls useScreenScroll.
 *
 * @param {object} props
 * @param {string} props.title Shown after scrolling and by the routes above.
 * @param {'forDevice'|'always'|'never'} [props.wifiRequirement]
 * @param {React.ReactNode} [props.chip] Replaces the device chip; null hides it.
 * @param {React.ReactNode} [props.headerActions] Icon buttons after the chip.
 * @param {React.ReactNode} [props.banner] Replaces the connection banner.
 * @param {React.ReactNode} [props.backdrop] Drawn behind everything.
 * @param {React.ReactNode} [props.footer] Buttons that stay above the keyboard;
 *   they replace the mini player.
 * @param {boolean} [props.hasMenu] A tablet has the menu on every screen.
 */
export function Screen({
  title,
  wifiRequirement = 'forDevice',
  chip = <DeviceChip />,
  headerActions,
  banner,
  backdrop,
  footer,
  hasMenu = false,
  hasMiniPlayer = false,
  children,
}) {
  const { isTwoPane, pageMargin } = useLayout();
  const isBlocked = useIsBlockedByWifi(wifiRequirement);
  const connectionBanner = (
    <ConnectionBanner
      style={[styles.banner, { marginHorizontal: pageMargin }]}
    />
  );

  const renderHeader = isScrolled => (
    <>
      <StackHeader
        title={title}
        isScrolled={isScrolled}
        trailing={
          <>
            {chip}
            {headerActions}
            {(hasMenu || isTwoPane) && <MenuButton />}
          </>
        }
      />
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        scrollsToTop={false}
        style={styles.bannerArea}
      >
        {!isBlocked && (banner === undefined ? connectionBanner : banner)}
      </ScrollView>
    </>
  );

  return (
    <ScreenFrame
      renderHeader={renderHeader}
      backdrop={!isBlocked && backdrop}
      footer={!isBlocked && footer}
      miniPlayer={hasMiniPlayer && !isTwoPane && <MiniPlayer />}
    >
      {isBlocked ? <WifiRequiredState /> : children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  // At large text sizes a banner scrolls, so that the page stays usable.
  bannerArea: { flexGrow: 0, flexShrink: 0, maxHeight: '30%' },
  banner: { marginTop: 12 },
});
