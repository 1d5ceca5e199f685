import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NavigationItem } from './NavigationItem';
import type { TabName } from './types';
import { Avatar } from '../components/Avatar';
import type { IconName } from '../components/Icon';
import { Logo } from '../components/Logo';
import { Touchable } from '../components/Touchable';
import { AccountDialog } from '../screens/Access';
import { usePendingRequestCount } from '../screens/Admin';
import { PendingUploadsIndicator } from '../screens/Photos';
import { useAppDispatch, usePermission, useProfile } from '../store/hooks';
import { appLocked } from '../store/lockSlice';
import {
  colors,
  MIN_TOUCH_SIZE,
  RAIL_WIDTH,
  spacing,
  useLayout,
} from '../styles';
import { getInitials } from '../utils/names';

const MIN_STACKED_ITEM_WIDTH = 60;
const MIN_INLINE_ITEM_WIDTH = 110;

const TABS: { name: TabName; icon: IconName }[] = [
  { name: 'Today', icon: 'view-column-outline' },
  { name: 'Calendar', icon: 'calendar-month-outline' },
  { name: 'Customers', icon: 'account-multiple-outline' },
  { name: 'Schedule', icon: 'calendar-clock-outline' },
  { name: 'Admin', icon: 'shield-account-outline' },
];

/** The rail in a wide window, and the bottom tabs otherwise. */
export function NavigationBar({
  activeTab,
}: {
  activeTab: string | undefined;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { isWide, isCompact, isLandscapePhone } = useLayout();
  const insets = useSafeAreaInsets();
  const { display_name: name } = useProfile();
  const canAdminister = usePermission('administer');
  const pendingRequestCount = usePendingRequestCount();
  const [isAccountOpen, setIsAccountOpen] = useState(false);
  const tabs = TABS.filter(tab => tab.name !== 'Admin' || canAdminister);
  const minItemWidth = isLandscapePhone
    ? MIN_INLINE_ITEM_WIDTH
    : MIN_STACKED_ITEM_WIDTH;
  // The two further items are Lock and the account, whose dialog always offers Lock.
  const hasLockItem =
    useWindowDimensions().width >= (tabs.length + 2) * minItemWidth;

  const barStyle = isWide
    ? [
        styles.rail,
        {
          width: RAIL_WIDTH + insets.left,
          paddingTop: insets.top + spacing.xl,
          paddingBottom: insets.bottom + spacing.xl,
        },
      ]
    : [
        styles.bottomBar,
        {
          paddingBottom: insets.bottom,
          paddingRight: insets.right + spacing.xs,
        },
      ];

  return (
    <>
      {!isWide && <PendingUploadsIndicator />}
      <View role="navigation" style={[barStyle, { paddingLeft: insets.left }]}>
        {isWide && <Logo />}
        <ScrollView
          role="tablist"
          horizontal={!isWide}
          bounces={false}
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={isWide ? styles.railTabs : styles.bottomTabs}
          contentContainerStyle={!isWide && styles.bottomTabsContent}
        >
          {tabs.map(tab => (
            <NavigationItem
              key={tab.name}
              label={t(`common.tabs.${tab.name}`)}
              icon={tab.icon}
              selected={tab.name === activeTab}
              badgeCount={tab.name === 'Admin' ? pendingRequestCount : 0}
              onPress={() =>
                navigation.navigate('Tabs', { screen: tab.name }, { pop: true })
              }
            />
          ))}
        </ScrollView>
        {isWide && <PendingUploadsIndicator />}
        {hasLockItem && (
          <View
            style={
              isWide
                ? styles.railLock
                : [styles.bottomLock, !isCompact && styles.tabletLock]
            }
          >
            <NavigationItem
              label={t('lock.lockNow')}
              icon="lock-outline"
              onPress={() => dispatch(appLocked('manual'))}
            />
          </View>
        )}
        <Touchable
          aria-label={t('access.account.label', {
            name,
            initials: getInitials(name),
          })}
          onPress={() => setIsAccountOpen(true)}
          style={styles.account}
        >
          <Avatar name={name} size={isWide ? 44 : 36} />
        </Touchable>
        {isAccountOpen && (
          <AccountDialog onClose={() => setIsAccountOpen(false)} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rail: {
    alignItems: 'center',
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  railTabs: {
    alignSelf: 'stretch',
    marginTop: spacing.xl,
  },
  bottomBar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  bottomTabs: { flex: 1 },
  bottomTabsContent: { flexGrow: 1 },
  railLock: { alignSelf: 'stretch', marginBottom: spacing.sm },
  bottomLock: {
    borderLeftWidth: 1,
    borderColor: colors.divider,
  },
  tabletLock: { minWidth: RAIL_WIDTH },
  account: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
