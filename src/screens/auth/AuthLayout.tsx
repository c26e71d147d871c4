import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '../../components/common/AppText';
import { Logo } from '../../components/common/Logo';
import { TextButton } from '../../components/common/TextButton';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';

const MAX_FORM_WIDTH = 440;

interface AuthLayoutProps {
  title: string;
  subtitle: string;
  illustration?: ReactNode;
  /** The way out, under the form. */
  link: { prompt: string; label: string; onPress(): void };
  /** A rarely needed action, under `link`. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of the forms that come before a school is open. */
export function AuthLayout({
  title,
  subtitle,
  illustration,
  link,
  footer,
  children,
}: AuthLayoutProps): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <ScrollContent>
        <View style={styles.column}>
          <Logo />
          {illustration}
          <View style={styles.heading}>
            <AppText variant="display" role="heading">
              {title}
            </AppText>
            <AppText color="textMuted">{subtitle}</AppText>
          </View>
          {children}
          <View style={styles.link}>
            <AppText color="textMuted" isCentered>
              {link.prompt}
            </AppText>
            <TextButton label={link.label} onPress={link.onPress} />
          </View>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </ScrollContent>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: {
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    alignSelf: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xs,
  },
  footer: { alignItems: 'center', marginTop: -spacing.lg },
  heading: { gap: spacing.xs, marginTop: spacing.sm },
  link: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
    marginTop: -spacing.xs,
  },
}));
