import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../../constants/theme';
import { useContentPadding } from '../../hooks/useContentPadding';
import { Entrance } from '../animations/Entrance';
import { FOOTER_HEIGHT } from './Footer';

// Room for the error message under the focused field.
const FIELD_CLEARANCE = spacing.xxl * 2;

interface ScrollContentProps {
  refreshControl?: ScrollViewProps['refreshControl'];
  hasFloatingButton?: boolean;
  children: ReactNode;
}

/** The scrolling body of a form or a detail screen. It keeps the focused field in view. */
export function ScrollContent({
  refreshControl,
  hasFloatingButton,
  children,
}: ScrollContentProps): ReactElement {
  const padding = useContentPadding({ hasFloatingButton });
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOOTER_HEIGHT + FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.container, padding]}
    >
      <Entrance style={styles.content}>{children}</Entrance>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.lg },
});
