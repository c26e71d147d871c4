import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { spacing } from '../../../../constants/theme';
import { formatNumber } from '../../../../domain/text';
import { createThemedStyles } from '../../../../hooks/useTheme';
import type { ImportReport } from '../../../../types/catalogue';

export function ImportCounts({ report }: { report: ImportReport }): ReactElement {
  const styles = useStyles();
  const counts = [
    { label: 'New', value: report.addedCount },
    { label: 'Duplicates', value: report.mergedCount },
    { label: 'Skipped', value: report.skippedCount },
  ];
  return (
    <Card style={styles.card}>
      {counts.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${formatNumber(value)}`}
          style={[styles.count, index > 0 && styles.divided]}
        >
          <AppText variant="section" color={index === 0 ? 'primary' : 'text'}>
            {formatNumber(value)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', paddingHorizontal: 0 },
  count: { flex: 1, alignItems: 'center', gap: spacing.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
