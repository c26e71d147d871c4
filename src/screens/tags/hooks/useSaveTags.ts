import { CommonActions, useNavigation } from '@react-navigation/native';
import dropRightWhile from 'lodash/dropRightWhile';
import { useRef, useState } from 'react';
import { MISSING_BOOK_MESSAGE } from '../../../domain/tags/tagForm';
import { formatCount } from '../../../domain/text';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useToast } from '../../../hooks/useToast';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { createTags, editTag } from '../../../store/tags/tagActions';
import type { RootStackParamList, RouteName } from '../../../types/navigation';
import type { Tag } from '../../../types/records';
import { pickChangedValues } from '../../../utils/pickChangedValues';
import type { TagForm } from './useTagForm';

const EDITOR_ROUTES: readonly string[] = ['Templates', 'TagEditor'] satisfies RouteName[];

interface SaveControls {
  saveTags(): void;
  saveAndPrintTags(): void;
}

/** Saves the form as new tags or into `existingTag`, and leaves the editor. */
export function useSaveTags(form: TagForm, existingTag: Tag | undefined): SaveControls {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const allowLeaving = useUnsavedChangesGuard(form.methods.formState.isDirty);
  const [[initialTag]] = useState(form.tags);
  const isSaved = useRef(false);

  /** Removes the editor and the gallery, so that Back returns to where the user started. */
  const replaceEditor = <Name extends RouteName>(
    name: Name,
    params: RootStackParamList[Name],
  ): void =>
    navigation.dispatch(state => {
      const earlierRoutes = dropRightWhile(
        state.routes,
        route => EDITOR_ROUTES.includes(route.name) || route.name === name,
      );
      const routes = [...earlierRoutes, { name, params }];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });

  const writeTags = (): string[] => {
    if (!existingTag || !initialTag) {
      return dispatch(createTags(form.tags)).map(({ id }) => id);
    }
    dispatch(editTag(existingTag, pickChangedValues(initialTag, form.tags[0] ?? {})));
    return [existingTag.id];
  };

  const submitForm = (onSaved: (tagIds: string[]) => void): void =>
    void form.methods.handleSubmit(() => {
      // The chosen book can be deleted on another device while the form is open.
      if (form.tags.some(({ targetLabel }) => targetLabel === '')) {
        form.methods.setError('bookIds', { message: MISSING_BOOK_MESSAGE });
      } else if (!isSaved.current) {
        isSaved.current = true;
        allowLeaving();
        onSaved(writeTags());
      }
    })();

  const showSavedTags = (tagIds: string[]): void => {
    const [tagId] = tagIds;
    if (existingTag) {
      toast.showSuccess('Tag saved');
      navigation.goBack();
    } else if (tagId && tagIds.length === 1) {
      toast.showSuccess('Tag saved as a draft');
      replaceEditor('TagDetail', { tagId });
    } else {
      toast.showSuccess(`${formatCount(tagIds.length, 'tag')} saved as drafts`);
      replaceEditor('Tags', undefined);
    }
  };

  return {
    saveTags: () => submitForm(showSavedTags),
    saveAndPrintTags: () => submitForm(tagIds => replaceEditor('PrintSheet', { tagIds })),
  };
}
