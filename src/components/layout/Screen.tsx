import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { Header, type HeaderProps } from './Header';
import { SyncBanner } from './SyncBanner';

interface ScreenProps extends HeaderProps {
  /** A `Footer`. */
  footer?: ReactNode;
  /** Uses a tablet's whole width instead of a centred column. */
  isFullWidth?: boolean;
  /** A `ScrollContent`, a list or a state. */
  children: ReactNode;
}

/** The frame of every screen of an open school. */
export function Screen({
  footer,
  isFullWidth = false,
  children,
  ...header
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingLeft: left, paddingRight: right }]}>
      <Header {...header} />
      <SyncBanner />
      <View style={[styles.body, !isFullWidth && styles.column]}>{children}</View>
      {footer}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1, width: '100%', alignSelf: 'center' },
  column: { maxWidth: sizes.maxContentWidth },
}));
