import times from 'lodash/times';
import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { EmptyState } from '../../components/states/EmptyState';
import { ErrorState } from '../../components/states/ErrorState';
import { Shimmer } from '../../components/states/Shimmer';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import type { ScreenProps } from '../../types/navigation';
import { FileList } from './components/FileList';
import { useRecentFiles } from './useRecentFiles';

const SHIMMER_ROW_COUNT = 4;
const SHIMMER_ROW_HEIGHT = 92;

export function RecentFilesScreen({ navigation }: ScreenProps<'RecentFiles'>): ReactElement {
  const { files, isLoading, errorMessage, refresh } = useRecentFiles();
  const refreshControl = useRefreshControl(refresh);

  const renderPlaceholder = (): ReactElement | ReactElement[] => {
    if (isLoading) {
      return times(SHIMMER_ROW_COUNT, index => <Shimmer key={index} height={SHIMMER_ROW_HEIGHT} />);
    }
    if (errorMessage) {
      return <ErrorState title="Your files didn't load" message={errorMessage} onRetry={refresh} />;
    }
    return (
      <EmptyState
        icon="folder-open"
        title="No files yet"
        message="Labels, plans and timetables that you print or share wait here, ready to print again on any device."
        action={{ label: 'Print tags', icon: 'print', onPress: () => navigation.navigate('Tags') }}
      />
    );
  };

  return (
    <Screen title="Recent files" isTopLevel>
      {files.length > 0 ? (
        <FileList files={files} hasRefreshFailed={errorMessage !== null} onRefresh={refresh} />
      ) : (
        <ScrollContent refreshControl={refreshControl}>{renderPlaceholder()}</ScrollContent>
      )}
    </Screen>
  );
}
