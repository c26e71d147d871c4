import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { spacing } from '../../constants/theme';
import { SECTION_LABELS, type SectionField } from '../../domain/plans/planView';
import { normalizeRichText, sanitizeRichText } from '../../domain/plans/richText';
import { usePlatform } from '../../hooks/useServices';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import type { ScreenProps } from '../../types/navigation';
import { usePlanValues } from './hooks/usePlanValues';
import { SECTION_PLACEHOLDERS } from './sectionPlaceholders';

const SECTION_OPTIONS = (['objectives', 'activities', 'assessment'] as const).map(value => ({
  value,
  label: SECTION_LABELS[value],
}));

/** Edits one section at a time, because each rich-text editor is a web view. */
export function PlanSectionScreen({ route, navigation }: ScreenProps<'PlanSection'>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { RichTextEditor } = usePlatform();
  const { values, changeValues } = usePlanValues(route.params.target);
  const [field, setField] = useState(route.params.field);

  return (
    <Screen
      title={values.title.trim() || 'New plan'}
      action={{ icon: 'checkmark', label: 'Done', onPress: () => navigation.goBack() }}
    >
      <View style={styles.sections}>
        <SegmentedControl<SectionField>
          label="Section"
          options={SECTION_OPTIONS}
          value={field}
          onChange={setField}
        />
      </View>
      <View style={[styles.editor, { paddingBottom: bottom }]}>
        <RichTextEditor
          key={field}
          label={SECTION_LABELS[field]}
          initialHtml={sanitizeRichText(values[field])}
          placeholder={SECTION_PLACEHOLDERS[field]}
          colors={colors}
          onChangeHtml={html => changeValues({ [field]: normalizeRichText(html) })}
        />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sections: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  editor: {
    flex: 1,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
