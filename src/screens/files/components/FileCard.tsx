import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { PressableCard } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { IconTile } from '../../../components/common/IconTile';
import { spacing } from '../../../constants/theme';
import { toTimeOfDay } from '../../../domain/calendar';
import { joinDetails } from '../../../domain/text';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useRecord } from '../../../hooks/useRecord';
import { useTheme } from '../../../hooks/useTheme';
import { selectIsOnline } from '../../../store/selectors/sync';
import type { MediaFile } from '../../../store/uploads/mediaFile';
import { formatFileSize } from '../../../utils/formatFileSize';
import { FILE_KINDS } from '../fileKinds';
import { describeUploadProblem, getUploadStatus } from '../uploadStatus';

interface FileCardProps {
  file: MediaFile;
  isOpening: boolean;
  onPress(): void;
}

export function FileCard({ file, isOpening, onPress }: FileCardProps): ReactElement {
  const { colors } = useTheme();
  const isOnline = useAppSelector(selectIsOnline);
  const isOwn = useAppSelector(state => state.session.account?.userId === file.ownerId);
  const colleague = useRecord('members', isOwn ? null : file.ownerId);
  const kind = FILE_KINDS[file.kind];
  const status = getUploadStatus(file, isOnline);
  const badge = colleague ? { label: colleague.displayName, icon: 'person' as const } : status;
  const time = toTimeOfDay(new Date(file.createdAt));
  const details = joinDetails([kind.label, time, formatFileSize(file.sizeBytes)]);
  const problem = describeUploadProblem(file, isOnline);

  return (
    <PressableCard
      label={[file.fileName, details, badge.label, problem].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.card}
    >
      <IconTile icon={kind.icon} accent={kind.accent} size={46} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {file.fileName}
        </AppText>
        <AppText variant="small" color="textMuted">
          {details}
        </AppText>
        <View style={styles.badgeRow}>
          <Badge {...badge} />
        </View>
        {problem ? (
          <AppText
            variant="small"
            color={file.uploadState === 'failed' ? 'errorText' : 'textMuted'}
          >
            {problem}
          </AppText>
        ) : null}
      </View>
      {isOpening ? (
        <ActivityIndicator aria-label="Downloading" color={colors.primary} />
      ) : (
        <Icon name="ellipsis-horizontal" size={20} color={colors.textMuted} />
      )}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  badgeRow: { flexDirection: 'row', paddingTop: spacing.xs },
});
