import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import type { ModalControls } from '../../../components/overlays/AppModal';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { TAG_TEMPLATES, type TagTemplate } from '../../../constants/tagTemplates';
import { spacing } from '../../../constants/theme';
import type { LabelContent } from '../../../domain/labels/types';
import { useContentWidth } from '../hooks/useContentWidth';
import { TemplateGrid } from './TemplateGrid';

/** A bottom sheet's side padding is this much wider than the page gutter. */
const EXTRA_PADDING = spacing.xl - spacing.gutter;

interface TemplatePickerSheetProps extends ModalControls {
  content: LabelContent;
  onSelect(template: TagTemplate): void;
}

/** Shows `content` in every template. */
export function TemplatePickerSheet({
  content,
  onSelect,
  ...controls
}: TemplatePickerSheetProps): ReactElement {
  const width = useContentWidth() - 2 * EXTRA_PADDING;
  return (
    <BottomSheet {...controls} isTall title="Change template">
      <ScrollView>
        <TemplateGrid
          labels={TAG_TEMPLATES.map(template => ({ template, content }))}
          width={width}
          onSelect={template => {
            onSelect(template);
            controls.onClose();
          }}
        />
      </ScrollView>
    </BottomSheet>
  );
}
