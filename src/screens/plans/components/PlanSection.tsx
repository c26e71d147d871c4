import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card, PressableCard } from '../../../components/common/Card';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { spacing } from '../../../constants/theme';
import { SECTION_LABELS, type SectionField } from '../../../domain/plans/planView';
import { extractPlainText } from '../../../domain/plans/richText';
import { SECTION_PLACEHOLDERS } from '../sectionPlaceholders';
import { RichTextView } from './RichTextView';

interface PlanSectionProps {
  field: SectionField;
  html: string;
  /** Without it, the section is read-only. */
  onEdit?(field: SectionField): void;
}

export function PlanSection({ field, html, onEdit }: PlanSectionProps): ReactElement {
  const label = SECTION_LABELS[field];
  const text = extractPlainText(html);
  const placeholder = onEdit ? SECTION_PLACEHOLDERS[field] : 'Nothing written.';
  const content = text ? (
    <RichTextView html={html} />
  ) : (
    <AppText color="textMuted">{placeholder}</AppText>
  );
  const editSection = onEdit && (() => onEdit(field));

  return (
    <>
      <SectionHeader
        title={label}
        action={editSection && { label: text ? 'Edit' : 'Write', onPress: editSection }}
      />
      {editSection ? (
        <PressableCard
          label={`${label}: ${text || placeholder}`}
          onPress={editSection}
          style={styles.card}
        >
          {content}
        </PressableCard>
      ) : (
        <Card style={styles.card}>{content}</Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
});
