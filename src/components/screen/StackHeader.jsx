import { StackActions, useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { sizes } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { HeaderBar, HeaderTitle } from './HeaderBar';
import { useParentRoutes } from './routeTitles';

const MAX_BREADCRUMB_COUNT = 2;

/**
 * The header bar of a route: the app's name on the root, otherwise the parent's
 * title, or `title` once `isScrolled`. A tablet shows breadcrumbs.
 */
export function StackHeader({ title, isScrolled, trailing }) {
  const navigation = useNavigation();
  const { isTwoPane } = useLayout();
  const parentRoutes = useParentRoutes(title);

  if (parentRoutes.length === 0) {
    return (
      <HeaderBar trailing={trailing}>
        <HeaderTitle variant="titleLarge">Faceplate</HeaderTitle>
      </HeaderBar>
    );
  }
  return (
    <HeaderBar onBack={() => navigation.goBack()} trailing={trailing}>
      {isTwoPane ? (
        <Breadcrumbs parentRoutes={parentRoutes} title={title} />
      ) : (
        <HeaderTitle>
          {isScrolled ? title : parentRoutes[parentRoutes.length - 1].title}
        </HeaderTitle>
      )}
    </HeaderBar>
  );
}

function Breadcrumbs({ parentRoutes, title }) {
  const navigation = useNavigation();
  const routes = parentRoutes.slice(-MAX_BREADCRUMB_COUNT);
  return (
    <View style={styles.breadcrumbs}>
      {routes.map((route, index) => (
        <Fragment key={route.key}>
          <PressableScale
            aria-label={`Back to ${route.title}`}
            onPress={() =>
              navigation.dispatch(StackActions.pop(routes.length - index))
            }
            style={styles.breadcrumb}
          >
            <HeaderTitle color="textSecondary">{route.title}</HeaderTitle>
          </PressableScale>
          <Icon icon={ChevronRight} size={14} color="textSecondary" />
        </Fragment>
      ))}
      <HeaderTitle style={styles.currentTitle}>{title}</HeaderTitle>
    </View>
  );
}

const styles = StyleSheet.create({
  breadcrumbs: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  breadcrumb: {
    height: sizes.touchTarget,
    maxWidth: '32%',
    justifyContent: 'center',
  },
  currentTitle: { flexShrink: 1 },
});
