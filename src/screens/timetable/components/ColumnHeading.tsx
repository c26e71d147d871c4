import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { spacing } from '../../../constants/theme';

export function ColumnHeading({ title }: { title: string }): ReactElement {
  return (
    <AppText variant="smallStrong" isCentered numberOfLines={1} style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
