// Home stays mounted under every screen of a studio, so it also holds the live connection.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import add from 'lodash/add';
import mergeWith from 'lodash/mergeWith';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/common';
import { BADGE_MAX, badgeText } from '../components/common/Badge';
import { NotificationsBanner } from '../components/notifications/NotificationsBanner';
import { colors, sizes, space, type } from '../config/theme';
import { useLiveConnection } from '../hooks/common/useLiveConnection';
import { usePushAlerts } from '../hooks/notifications/usePushAlerts';
import { useStudio } from '../hooks/studios/useStudio';
import { SUBJECT_MODULES, TABS } from './subjects';

const Tabs = createBottomTabNavigator();

// The list of subjects never changes, so these hooks run in the same order every time.
const callHooks = name => SUBJECT_MODULES.map(subject => subject[name]?.());

export function HomeTabs({ navigation }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  useStudio();
  callHooks('useLiveUpdates');
  const badges = mergeWith({}, ...callHooks('useBadges'), add);
  const isPushRefused = usePushAlerts(
    useCallback(
      ids => {
        const target = SUBJECT_MODULES.map(subject => subject.screenForAlert?.(ids)).find(Boolean);
        if (target) navigation.push(...target);
      },
      [navigation],
    ),
  );
  useLiveConnection();

  // Closed, the banner stays away until the next start, but for Me, where the switches are.
  const [isBannerClosed, setIsBannerClosed] = useState(false);
  const bannerOn = tab =>
    tab === 'Me' ? (
      <NotificationsBanner />
    ) : (
      !isBannerClosed && <NotificationsBanner onClose={() => setIsBannerClosed(true)} />
    );

  return (
    <Tabs.Navigator
      screenLayout={({ children, route }) => (
        <>
          {children}
          {isPushRefused && bannerOn(route.name)}
        </>
      )}
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarActiveTintColor: colors.onPrimary,
        tabBarInactiveTintColor: colors.onPrimaryMuted,
        tabBarStyle: [styles.bar, { height: sizes.tabBar + bottom }],
        tabBarLabelStyle: styles.label,
      }}
    >
      {TABS.map(({ name, title, icon, component }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(title),
            tabBarBadge: badgeText(badges[name]),
            tabBarBadgeStyle: [styles.badge, badges[name] > BADGE_MAX && styles.wideBadge],
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} color={color} />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.primary,
    borderTopWidth: 0,
    paddingTop: space.xs,
    paddingHorizontal: space.sm,
  },
  // "Consultations" needs the item's padding too on a narrow phone.
  label: { ...type.tab, maxWidth: sizes.tabMin, marginHorizontal: -space.xs },
  badge: {
    fontFamily: type.tag.fontFamily,
    fontSize: type.tag.fontSize,
    fontWeight: type.tag.fontWeight,
    end: -space.smd,
    backgroundColor: colors.danger,
    color: colors.onPrimary,
    outlineColor: colors.onPrimary,
    outlineWidth: sizes.line,
    outlineStyle: 'solid',
  },
  // The bar cuts a badge to its icon's width, which is too narrow for "99+".
  wideBadge: { minWidth: sizes.chip, end: -space.lg },
});
