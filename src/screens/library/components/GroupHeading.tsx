import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressableScale } from '../../../components/animations/PressableScale';
import { Icon } from '../../../components/common/Icon';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { sizes, spacing } from '../../../constants/theme';
import type { BookGroup } from '../../../domain/books/grouping';
import { formatCount } from '../../../domain/text';
import { useTheme } from '../../../hooks/useTheme';

interface GroupHeadingProps {
  group: BookGroup;
  isCollapsed: boolean;
  onPress(): void;
}

export function GroupHeading({ group, isCollapsed, onPress }: GroupHeadingProps): ReactElement {
  const { colors } = useTheme();
  const bookCount = formatCount(group.entries.length, 'book');
  return (
    <PressableScale
      label={`${group.title}, ${bookCount}`}
      aria-expanded={!isCollapsed}
      onPress={onPress}
      style={styles.heading}
    >
      <View style={styles.title}>
        <SectionHeader title={group.title} detail={bookCount} />
      </View>
      <Icon name={isCollapsed ? 'chevron-down' : 'chevron-up'} size={18} color={colors.textMuted} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flex: 1 },
});
