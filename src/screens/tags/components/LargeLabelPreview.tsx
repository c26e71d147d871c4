import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { TextButton } from '../../../components/common/TextButton';
import { LabelPreview } from '../../../components/labels/LabelPreview';
import type { LabelSheet } from '../../../constants/labelSheets';
import { sizes, spacing } from '../../../constants/theme';
import { getLabelSize } from '../../../domain/labels/sheets';
import type { Label } from '../../../domain/labels/types';
import { useContentWidth } from '../hooks/useContentWidth';
import { PreviewStage } from './PreviewStage';

const MAX_LABEL_WIDTH = 400;
const MAX_LABEL_HEIGHT = 172;

interface LargeLabelPreviewProps {
  label: Label;
  /** Gives the label its size, so the text breaks as it will in print. */
  sheet: LabelSheet;
  caption: string;
  onChangeTemplate?(): void;
}

export function LargeLabelPreview({
  label,
  sheet,
  caption,
  onChangeTemplate,
}: LargeLabelPreviewProps): ReactElement {
  const width = Math.min(useContentWidth() - 2 * spacing.xxl, MAX_LABEL_WIDTH);
  return (
    <PreviewStage style={styles.stage}>
      <LabelPreview
        template={label.template}
        content={label.content}
        size={getLabelSize(sheet)}
        width={width}
        maxHeight={MAX_LABEL_HEIGHT}
      />
      <View style={styles.captionRow}>
        <AppText variant="caption" color="textMuted" isCentered style={styles.caption}>
          {caption}
        </AppText>
        {onChangeTemplate && (
          <TextButton
            isSmall
            label="Change"
            accessibilityLabel="Change template"
            onPress={onChangeTemplate}
          />
        )}
      </View>
    </PreviewStage>
  );
}

const styles = StyleSheet.create({
  stage: { gap: 0, paddingTop: spacing.lg, paddingBottom: 0 },
  captionRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  caption: { flexShrink: 1 },
});
