import type { ReactElement } from 'react';
import { Pressable, ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PressableScale } from '../components/animations/PressableScale';
import { AppText } from '../components/common/AppText';
import { Avatar } from '../components/common/Avatar';
import { GradientFill } from '../components/common/GradientFill';
import { Icon } from '../components/common/Icon';
import { sizes, spacing } from '../constants/theme';
import { ROLE_LABELS } from '../domain/roles';
import { joinDetails } from '../domain/text';
import { useAppSelector } from '../hooks/useAppStore';
import { useSyncSummary } from '../hooks/useSyncSummary';
import { createThemedStyles, useTheme } from '../hooks/useTheme';
import { selectCurrentMember, selectSchool } from '../store/selectors/session';
import type { RouteName } from '../types/navigation';
import { MENU_ITEMS } from './menuItems';

interface SyncStatusItemProps {
  tabIndex: 0 | -1;
  onPress(): void;
}

/** A component of its own, so that a save does not render the whole menu again. */
function SyncStatusItem({ tabIndex, onPress }: SyncStatusItemProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const syncSummary = useSyncSummary();
  return (
    <PressableScale
      label={syncSummary.message}
      tabIndex={tabIndex}
      onPress={onPress}
      style={[styles.item, styles.syncItem]}
    >
      <Icon name={syncSummary.icon} size={18} color={colors.onAccent} />
      <AppText variant="small" color="onAccent" style={styles.text}>
        {syncSummary.message}
      </AppText>
    </PressableScale>
  );
}

interface SideMenuContentProps {
  isOpen: boolean;
  activeRoute: string | undefined;
  onSelectRoute(route: RouteName): void;
}

export function SideMenuContent({
  isOpen,
  activeRoute,
  onSelectRoute,
}: SideMenuContentProps): ReactElement {
  const styles = useStyles();
  const { colors, gradients } = useTheme();
  const insets = useSafeAreaInsets();
  const member = useAppSelector(selectCurrentMember);
  const school = useAppSelector(selectSchool);
  // The closed menu is only moved off the screen, where a keyboard would still reach it.
  const tabIndex = isOpen ? 0 : -1;

  return (
    <View style={[styles.menu, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {isOpen && <StatusBar barStyle="light-content" />}
      <GradientFill colors={gradients.menu} direction="vertical" />
      <View style={styles.profile}>
        <Avatar name={member.displayName} size={48} isInverted />
        <View style={styles.text}>
          <AppText variant="section" color="onAccent" numberOfLines={1}>
            {member.displayName}
          </AppText>
          <AppText variant="small" color="onAccent" numberOfLines={2}>
            {joinDetails([ROLE_LABELS[member.role], school.name])}
          </AppText>
        </View>
      </View>
      <ScrollView role="navigation">
        {MENU_ITEMS.map(({ route, label, icon }) => (
          <Pressable
            key={route}
            role="link"
            aria-label={label}
            tabIndex={tabIndex}
            accessibilityState={{ selected: route === activeRoute }}
            onPress={() => onSelectRoute(route)}
            style={({ pressed }) => [
              styles.item,
              (pressed || route === activeRoute) && styles.highlightedItem,
            ]}
          >
            {route === activeRoute && <View style={styles.activeMarker} />}
            <Icon name={icon} size={22} color={colors.onAccent} />
            <AppText variant="bodyStrong" color="onAccent" style={styles.text}>
              {label}
            </AppText>
          </Pressable>
        ))}
      </ScrollView>
      <SyncStatusItem tabIndex={tabIndex} onPress={() => onSelectRoute('SyncStatus')} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, gradients }) => ({
  menu: { flex: 1, backgroundColor: gradients.menu[0] },
  profile: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.xl },
  text: { flex: 1 },
  item: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
  },
  highlightedItem: { backgroundColor: colors.highlightOnAccent },
  activeMarker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 4,
    backgroundColor: colors.onAccent,
  },
  syncItem: { gap: spacing.sm, marginVertical: spacing.sm },
}));
