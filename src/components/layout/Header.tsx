import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { useSideMenu } from '../../hooks/useSideMenu';
import { createThemedStyles } from '../../hooks/useTheme';
import { selectCurrentMember } from '../../store/selectors/session';
import { PressableScale } from '../animations/PressableScale';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import type { IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';

export interface HeaderProps {
  title: string;
  /** For a screen that the side menu lists: it shows the menu button and the avatar. */
  isTopLevel?: boolean;
  action?: { icon: IconName; label: string; onPress(): void };
  /** Replaces the leading button with a close button, as in a selection mode. */
  onClose?(): void;
}

function MenuButton(): ReactElement {
  return <IconButton icon="menu-outline" label="Open menu" onPress={useSideMenu().openMenu} />;
}

function SettingsButton(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { displayName } = useAppSelector(selectCurrentMember);
  return (
    <PressableScale
      label="Your settings"
      onPress={() => navigation.navigate('Settings')}
      style={styles.avatar}
    >
      <Avatar name={displayName} />
    </PressableScale>
  );
}

export function Header({ title, isTopLevel = false, action, onClose }: HeaderProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { key } = useRoute();
  // Opened from deeper in the stack, a top-level screen needs a way back instead.
  const stackIndex = useNavigationState(state => state.routes.findIndex(item => item.key === key));
  const hasMenu = isTopLevel && stackIndex <= 1 && !onClose;

  return (
    <View style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
      {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
      {hasMenu && <MenuButton />}
      {!onClose && !hasMenu && (
        <IconButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
      )}
      <View style={styles.title}>
        <AppText variant="section" color="primary" role="heading" numberOfLines={1}>
          {title}
        </AppText>
      </View>
      {action && <IconButton {...action} />}
      {hasMenu && <SettingsButton />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  title: { flex: 1, minHeight: sizes.header, justifyContent: 'center', marginLeft: spacing.xs },
  avatar: { padding: spacing.xs, marginHorizontal: spacing.xs },
}));
