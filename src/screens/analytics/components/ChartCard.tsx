import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { spacing } from '../../../constants/theme';

interface ChartCardProps {
  title: string;
  summary?: string;
  children: ReactNode;
}

export function ChartCard({ title, summary, children }: ChartCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="bodyStrong" role="heading">
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {summary}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
