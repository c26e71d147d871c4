import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TagTemplate } from '../../../constants/tagTemplates';
import { spacing } from '../../../constants/theme';
import type { Label } from '../../../domain/labels/types';
import { useSheetPreferences } from '../hooks/useSheetPreferences';
import { TemplateCard } from './TemplateCard';

const MIN_WIDTH_FOR_THREE_COLUMNS = 560;
const GAP = spacing.md;

interface TemplateGridProps {
  /** One for each template. */
  labels: readonly Label[];
  width: number;
  onSelect(template: TagTemplate): void;
}

export function TemplateGrid({ labels, width, onSelect }: TemplateGridProps): ReactElement {
  const { paperSize } = useSheetPreferences().preferences;
  const columnCount = width < MIN_WIDTH_FOR_THREE_COLUMNS ? 2 : 3;
  const cardWidth = Math.floor((width - (columnCount - 1) * GAP) / columnCount);

  return (
    <View style={styles.grid}>
      {labels.map(label => (
        <TemplateCard
          key={label.template.id}
          label={label}
          paperSize={paperSize}
          width={cardWidth}
          onPress={() => onSelect(label.template)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
});
