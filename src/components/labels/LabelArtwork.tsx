import isEqual from 'lodash/isEqual';
import type { ReactElement } from 'react';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '../../domain/labels/geometry';
import { layoutLabel } from '../../domain/labels/layoutLabel';
import type { Label } from '../../domain/labels/types';
import { LabelCode } from './LabelCode';
import { LabelShapes } from './LabelShapes';
import { LabelTexts } from './LabelTexts';

interface LabelArtworkProps extends Label {
  size: Size;
  dpPerMm: number;
}

function LabelArtworkView({ template, content, size, dpPerMm }: LabelArtworkProps): ReactElement {
  const elements =
    layoutLabel(template, content, size).elements ??
    layoutLabel(template, { ...content, code: null }, size).elements ??
    [];
  const shapes = elements.filter(element => element.type === 'rect' || element.type === 'polygon');
  const texts = elements.filter(element => element.type === 'text');
  const code = elements.find(element => element.type === 'code');
  return (
    <View aria-hidden style={styles.artwork}>
      <LabelShapes shapes={shapes} size={size} dpPerMm={dpPerMm} />
      <LabelTexts texts={texts} size={size} dpPerMm={dpPerMm} />
      {code && <LabelCode code={code} dpPerMm={dpPerMm} />}
    </View>
  );
}

/**
 * The ink of one label; a code that cannot fit is left out. Props are compared by value, so
 * callers can build `content` and `size` while rendering.
 */
export const LabelArtwork = memo(LabelArtworkView, isEqual);

const styles = StyleSheet.create({
  artwork: { flex: 1, overflow: 'hidden', pointerEvents: 'none' },
});
