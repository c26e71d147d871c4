import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { CODE_TYPE_NAMES, TAG_STATE_NAMES } from '../../domain/tags/tagNames';
import { joinDetails } from '../../domain/text';
import { useTagLabel } from '../../hooks/useTagLabel';
import { createThemedStyles } from '../../hooks/useTheme';
import type { Tag } from '../../types/records';
import { AppText } from '../common/AppText';
import { PressableCard } from '../common/Card';
import { SelectionMark } from '../common/SelectionMark';
import { LabelPreview } from '../labels/LabelPreview';
import { TagStateBadge } from './TagStateBadge';

const THUMBNAIL_WIDTH = 88;
const THUMBNAIL_HEIGHT = 44;

interface TagRowProps {
  tag: Tag;
  onPress(tag: Tag): void;
  onLongPress?(tag: Tag): void;
  /** When defined, the row acts as a checkbox. */
  isChecked?: boolean;
  /** For a list of one book's tags, where its title would only repeat. */
  isTargetHidden?: boolean;
}

function TagRowView({
  tag,
  onPress,
  onLongPress,
  isChecked,
  isTargetHidden = false,
}: TagRowProps): ReactElement {
  const styles = useStyles();
  const { template, content } = useTagLabel(tag);
  const title = content.studentName ?? content.targetLabel;
  const subtitle =
    content.studentName && !isTargetHidden
      ? joinDetails([content.className, content.targetLabel])
      : joinDetails([template.name, CODE_TYPE_NAMES[tag.codeType]]);

  return (
    <PressableCard
      label={`${title}, ${subtitle}, ${TAG_STATE_NAMES[tag.state]}`}
      isChecked={isChecked}
      onPress={() => onPress(tag)}
      onLongPress={onLongPress && (() => onLongPress(tag))}
      style={styles.row}
    >
      <View aria-hidden style={styles.thumbnail}>
        <View style={styles.thumbnailEdge}>
          <LabelPreview
            template={template}
            content={content}
            width={THUMBNAIL_WIDTH - 2}
            maxHeight={THUMBNAIL_HEIGHT - 2}
          />
        </View>
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="small" color="textMuted" numberOfLines={1}>
          {subtitle}
        </AppText>
      </View>
      <View style={styles.status}>
        {isChecked !== undefined && <SelectionMark isSelected={isChecked} />}
        <TagStateBadge state={tag.state} />
      </View>
    </PressableCard>
  );
}

export const TagRow = memo(TagRowView);

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  thumbnail: {
    width: THUMBNAIL_WIDTH,
    height: THUMBNAIL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumbnailEdge: { borderWidth: 1, borderColor: colors.border, borderRadius: radii.badge / 2 },
  texts: { flex: 1 },
  status: { alignItems: 'flex-end', gap: spacing.xs / 2 },
}));
