import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { accents } from '../../constants/theme';
import { EmptyState } from './EmptyState';

/** For a record that was deleted while its screen was open. `noun` is singular, such as "book". */
export function NotFoundState({ noun }: { noun: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="trash"
      accent={accents.neutral}
      title={`This ${noun} has been deleted`}
      message="It may have been removed on another device."
      action={{ label: 'Go back', onPress: () => navigation.goBack() }}
    />
  );
}
