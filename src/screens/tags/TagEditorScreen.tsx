import { useState, type ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { NotFoundState } from '../../components/states/NotFoundState';
import { getTagTemplate } from '../../constants/tagTemplates';
import {
  getExistingTagFormValues,
  getNewTagFormValues,
  type TagFormValues,
} from '../../domain/tags/tagForm';
import { useAppStore } from '../../hooks/useAppStore';
import { useRecord } from '../../hooks/useRecord';
import { selectRecord } from '../../store/selectors/records';
import { selectSchool } from '../../store/selectors/session';
import { selectBooksByIds, selectTeacherClassId } from '../../store/selectors/tagSources';
import type { RootState } from '../../store/types';
import type { RootStackParamList, ScreenProps } from '../../types/navigation';
import { TagEditorForm } from './components/TagEditorForm';

function selectDefaultValues(
  state: RootState,
  { tagId, templateId = '', bookIds = [] }: RootStackParamList['TagEditor'] = {},
): TagFormValues {
  const tag = selectRecord(state, 'tags', tagId);
  if (tag) {
    return getExistingTagFormValues(tag, selectRecord(state, 'books', tag.targetId));
  }
  return getNewTagFormValues({
    template: getTagTemplate(templateId),
    books: selectBooksByIds(state, bookIds),
    schoolName: selectSchool(state).name,
    teacherClassId: selectTeacherClassId(state),
  });
}

export function TagEditorScreen({ route: { params } }: ScreenProps<'TagEditor'>): ReactElement {
  const store = useAppStore();
  const [defaultValues] = useState(() => selectDefaultValues(store.getState(), params));
  const existingTag = useRecord('tags', params?.tagId);

  if (params?.tagId && !existingTag) {
    return (
      <Screen title="Edit tag">
        <NotFoundState noun="tag" />
      </Screen>
    );
  }
  return <TagEditorForm defaultValues={defaultValues} existingTag={existingTag} />;
}
