import uniq from 'lodash/uniq';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Notice } from '../../../components/common/Notice';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { ContentList } from '../../../components/layout/ContentList';
import { ActionSheet } from '../../../components/overlays/ActionSheet';
import { spacing } from '../../../constants/theme';
import { toCalendarDate } from '../../../domain/calendar';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useNow } from '../../../hooks/useNow';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import type { MediaFile } from '../../../store/uploads/mediaFile';
import { buildFileRows, type FileRow } from '../buildFileRows';
import type { FileKind } from '../fileKinds';
import { useFileActions } from '../useFileActions';
import { FileCard } from './FileCard';
import { KindFilter } from './KindFilter';

const STALE_LIST_MESSAGE = "Files from other devices couldn't be loaded.";

interface FileListProps {
  files: readonly MediaFile[];
  hasRefreshFailed: boolean;
  onRefresh(): Promise<void>;
}

export function FileList({ files, hasRefreshFailed, onRefresh }: FileListProps): ReactElement {
  const [selectedKind, setSelectedKind] = useState<FileKind | null>(null);
  const [selectedFileId, setSelectedFileId] = useState<string | null>(null);
  const sheet = useDisclosure();
  const { openingFileId, listActions } = useFileActions();
  const refreshControl = useRefreshControl(onRefresh);
  const today = toCalendarDate(useNow());
  const kinds = uniq(files.map(file => file.kind)).sort();
  const kind =
    kinds.length > 1 && selectedKind && kinds.includes(selectedKind) ? selectedKind : null;
  const rows = buildFileRows(kind ? files.filter(file => file.kind === kind) : files, today);
  const selectedFile = files.find(file => file.id === selectedFileId);

  const selectFile = (file: MediaFile): void => {
    setSelectedFileId(file.id);
    sheet.open();
  };

  const renderRow = ({ item: row }: { item: FileRow }): ReactElement =>
    row.type === 'heading' ? (
      <View style={styles.heading}>
        <SectionHeader title={row.title} />
      </View>
    ) : (
      <FileCard
        file={row.file}
        isOpening={row.file.id === openingFileId}
        onPress={() => selectFile(row.file)}
      />
    );

  return (
    <>
      <ContentList
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <View style={styles.header}>
            {hasRefreshFailed && (
              <Notice
                tone="warning"
                message={STALE_LIST_MESSAGE}
                action={{ label: 'Retry', onPress: onRefresh }}
              />
            )}
            {kinds.length > 1 && (
              <KindFilter kinds={kinds} value={kind} onChange={setSelectedKind} />
            )}
          </View>
        }
        ListFooterComponent={
          <AppText variant="small" color="textMuted" isCentered style={styles.footer}>
            PDFs are kept for 90 days. Your school can open label sheets; your other files are yours
            alone.
          </AppText>
        }
      />
      <ActionSheet
        title={selectedFile?.fileName ?? ''}
        actions={selectedFile ? listActions(selectedFile) : []}
        isOpen={sheet.isOpen && selectedFile !== undefined}
        onClose={sheet.close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: spacing.sm },
  heading: { paddingTop: spacing.sm },
  footer: { padding: spacing.xl },
});
