import { useMemo, type ReactElement } from 'react';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { Footer } from '../../../components/layout/Footer';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { getTagTemplate, type TagTemplate } from '../../../constants/tagTemplates';
import { findFitProblem, isPrintBlocked } from '../../../domain/labels/labelFit';
import { getPreferredSheet } from '../../../domain/labels/sheetChoice';
import { hasSeveralBooks, type TagFormValues } from '../../../domain/tags/tagForm';
import { TARGET_TYPE_NAMES } from '../../../domain/tags/tagNames';
import { formatCount, joinDetails } from '../../../domain/text';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { Tag } from '../../../types/records';
import { useSaveTags } from '../hooks/useSaveTags';
import { useSheetPreferences } from '../hooks/useSheetPreferences';
import { useTagForm } from '../hooks/useTagForm';
import { FitProblemNotice } from './FitProblemNotice';
import { LargeLabelPreview } from './LargeLabelPreview';
import { TagFields } from './TagFields';
import { TemplatePickerSheet } from './TemplatePickerSheet';

interface TagEditorFormProps {
  defaultValues: TagFormValues;
  existingTag?: Tag;
}

export function TagEditorForm({ defaultValues, existingTag }: TagEditorFormProps): ReactElement {
  const form = useTagForm(defaultValues);
  const { methods, values, labels, changeField } = form;
  const { saveTags, saveAndPrintTags } = useSaveTags(form, existingTag);
  const { preferences, chooseSheet } = useSheetPreferences();
  const templatePicker = useDisclosure();

  const template = getTagTemplate(values.templateId);
  const sheet = useMemo(() => getPreferredSheet(template, preferences), [template, preferences]);
  const problem = useMemo(() => findFitProblem(labels, sheet), [labels, sheet]);
  const content = labels[0] && {
    ...labels[0].content,
    targetLabel: labels[0].content.targetLabel || `${TARGET_TYPE_NAMES[values.targetType]} title`,
  };
  const isBatch = labels.length > 1;
  const batchSize = formatCount(labels.length, hasSeveralBooks(values) ? 'book' : 'student');

  const changeTemplate = (newTemplate: TagTemplate): void => {
    changeField('templateId', newTemplate.id);
    if (!existingTag && !methods.getFieldState('codeType').isTouched) {
      methods.setValue('codeType', newTemplate.defaultCodeType);
    }
  };

  const footer = (
    <Footer>
      <Button
        label="Save"
        variant={existingTag?.state === 'archived' ? 'primary' : 'secondary'}
        onPress={saveTags}
      />
      {existingTag?.state !== 'archived' && (
        <Button
          label={isBatch ? `Print ${formatCount(labels.length, 'tag')}` : 'Print tag'}
          icon="print-outline"
          isDisabled={isPrintBlocked(problem)}
          onPress={saveAndPrintTags}
        />
      )}
    </Footer>
  );

  return (
    <Screen title={existingTag ? 'Edit tag' : 'New tag'} footer={footer}>
      <ScrollContent>
        {content && (
          <LargeLabelPreview
            label={{ template, content }}
            sheet={sheet}
            caption={joinDetails([template.name, isBatch && `1 of ${batchSize}`])}
            onChangeTemplate={templatePicker.open}
          />
        )}
        {problem && (
          <FitProblemNotice
            problem={problem}
            sheet={sheet}
            onUseQrCode={() => changeField('codeType', 'qr')}
            onChooseSheet={newSheet => chooseSheet([template], newSheet)}
          />
        )}
        <TagFields form={form} isNew={!existingTag} />
        {existingTag?.state === 'printed' && (
          <Notice message="This tag has been printed. Print it again to replace the old label." />
        )}
      </ScrollContent>
      {content && (
        <TemplatePickerSheet
          content={content}
          onSelect={changeTemplate}
          isOpen={templatePicker.isOpen}
          onClose={templatePicker.close}
        />
      )}
    </Screen>
  );
}
