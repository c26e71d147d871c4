import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Notice } from '../../../components/common/Notice';
import { useUnsavedPlans } from '../hooks/useUnsavedPlans';

/** Leads back to the edits that were open when the app was last closed. */
export function UnsavedPlanNotices(): ReactElement[] | null {
  const navigation = useNavigation();
  const [unsavedPlans] = useUnsavedPlans();
  // Under an open editor, its own changes would be listed.
  if (!useIsFocused()) {
    return null;
  }
  return Object.entries(unsavedPlans).map(([key, { target, baseValues, changes }]) => {
    const title = (changes.title ?? baseValues.title).trim();
    return (
      <Notice
        key={key}
        tone="warning"
        icon="create"
        message={title ? `“${title}” has unsaved changes.` : 'A new plan has unsaved changes.'}
        action={{ label: 'Continue', onPress: () => navigation.navigate('PlanEditor', target) }}
      />
    );
  });
}
