import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ConfirmProvider } from '../components/overlays/ConfirmProvider';
import { useAppSelector } from '../hooks/useAppStore';
import { selectSessionStage, selectWorkspaceId } from '../store/selectors/session';
import { EntryStack } from './EntryStack';
import { SchoolNavigator } from './SchoolNavigator';
import { useNavigationTheme } from './useNavigationTheme';

/** One stack is mounted at a time, so no screen or dialog outlives the account that it shows. */
export function RootNavigator(): ReactElement {
  const stage = useAppSelector(selectSessionStage);
  const workspaceId = useAppSelector(selectWorkspaceId);
  const theme = useNavigationTheme();

  if (stage === 'ready') {
    return (
      <ConfirmProvider key={workspaceId}>
        <SchoolNavigator />
      </ConfirmProvider>
    );
  }
  return (
    <ConfirmProvider>
      <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
        <EntryStack stage={stage} />
      </NavigationContainer>
    </ConfirmProvider>
  );
}
