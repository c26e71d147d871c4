import type { ReactElement } from 'react';
import { View } from 'react-native';

import { lightTheme } from '../../constants/theme';
import type { Size } from '../../domain/labels/geometry';
import { getTemplateSize } from '../../domain/labels/sheets';
import type { Label } from '../../domain/labels/types';
import { LabelArtwork } from './LabelArtwork';

const CORNER_RADIUS_MM = 2;
const CODE_NAMES = { qr: 'QR code', ean13: 'barcode', code128: 'barcode' } as const;

interface LabelPreviewProps extends Label {
  /** In dp. The height follows from the label's proportions. */
  width: number;
  /** In dp. A label that would be taller is drawn narrower than `width`. */
  maxHeight?: number;
  /** In millimetres. Defaults to the template's own size. */
  size?: Size;
}

function describeLabel({ template, content }: Label): string {
  const parts = [
    content.studentName,
    content.targetLabel,
    content.className,
    template.fields.includes('schoolName') && content.schoolName,
    content.code && CODE_NAMES[content.code.symbology],
  ];
  return `${template.name} preview: ${parts.filter(Boolean).join(', ')}`;
}

/** One label as it prints. It is white in both themes. */
export function LabelPreview({
  template,
  content,
  width,
  maxHeight = Infinity,
  size = getTemplateSize(template),
}: LabelPreviewProps): ReactElement {
  const dpPerMm = Math.min(width / size.width, maxHeight / size.height);
  const paperStyle = {
    width: size.width * dpPerMm,
    height: size.height * dpPerMm,
    borderRadius: CORNER_RADIUS_MM * dpPerMm,
    backgroundColor: lightTheme.colors.paper,
    boxShadow: lightTheme.shadows.card,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={describeLabel({ template, content })}
      style={paperStyle}
    >
      <LabelArtwork template={template} content={content} size={size} dpPerMm={dpPerMm} />
    </View>
  );
}
