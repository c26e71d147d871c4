import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { PressableCard } from '../../components/common/Card';
import { Icon } from '../../components/common/Icon';
import { sizes, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';

const QUICK_ACTIONS = [
  { label: 'Scan', icon: 'scan-outline', route: 'Scanner' },
  { label: 'New Tag', icon: 'pricetag-outline', route: 'Templates' },
  { label: 'New Plan', icon: 'create-outline', route: 'PlanEditor' },
] as const;

export function QuickActions(): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={styles.row}>
      {QUICK_ACTIONS.map(({ label, icon, route }) => (
        <PressableCard
          key={route}
          label={label}
          onPress={() => navigation.navigate(route)}
          style={[styles.action, !isNarrow && styles.horizontalAction]}
        >
          <Icon name={icon} color={colors.primary} />
          <AppText variant="bodyStrong" isCentered>
            {label}
          </AppText>
        </PressableCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  action: {
    flex: 1,
    minHeight: sizes.field,
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs + 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  horizontalAction: { flexDirection: 'row' },
});
