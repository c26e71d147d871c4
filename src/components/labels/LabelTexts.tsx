import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import { StyleSheet, Text, View } from 'react-native';

import { fonts } from '../../constants/theme';
import type { Size } from '../../domain/labels/geometry';
import type { TextElement } from '../../domain/labels/types';

/** Text is laid out at this scale and then transformed, as Android rounds up small font sizes. */
const LAYOUT_DP_PER_MM = 8;

interface LabelTextsProps {
  texts: TextElement[];
  size: Size;
  dpPerMm: number;
}

function getTextStyle({ box, fontSize, weight, color, align }: TextElement): TextStyle {
  return {
    left: box.x * LAYOUT_DP_PER_MM,
    top: box.y * LAYOUT_DP_PER_MM,
    width: box.width * LAYOUT_DP_PER_MM,
    lineHeight: box.height * LAYOUT_DP_PER_MM,
    fontSize: fontSize * LAYOUT_DP_PER_MM,
    fontFamily: fonts[weight],
    color,
    textAlign: align,
  };
}

/**
 * Uses the platform's text, because react-native-svg draws glyph by glyph on Android and so
 * does not join Arabic and Indic letters.
 */
export function LabelTexts({ texts, size, dpPerMm }: LabelTextsProps): ReactElement {
  const layerStyle = {
    width: size.width * LAYOUT_DP_PER_MM,
    height: size.height * LAYOUT_DP_PER_MM,
    transform: [{ scale: dpPerMm / LAYOUT_DP_PER_MM }],
  };
  return (
    <View style={[styles.layer, layerStyle]}>
      {texts.map((element, index) => (
        <Text
          key={index}
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.text, getTextStyle(element)]}
        >
          {element.text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top' },
  text: {
    position: 'absolute',
    includeFontPadding: false,
    fontVariant: ['no-contextual'],
    writingDirection: 'ltr',
  },
});
