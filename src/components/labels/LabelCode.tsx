import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Barcode from 'react-native-barcode-svg';
import QRCode from 'react-native-qrcode-svg';

import { BARCODE_FORMATS, QR_ERROR_CORRECTION_LEVEL } from '../../domain/labels/codeMetrics';
import { inks } from '../../domain/labels/shapes';
import type { CodeElement } from '../../domain/labels/types';

/** The library offsets the parts of an EAN-13 as if every bar were 2 wide; `maxWidth` rescales. */
const BAR_WIDTH = 2;

interface LabelCodeProps {
  code: CodeElement;
  dpPerMm: number;
}

export function LabelCode({ code, dpPerMm }: LabelCodeProps): ReactElement {
  const { box, symbology, payload } = code;
  const width = box.width * dpPerMm;
  const position = { left: box.x * dpPerMm, top: box.y * dpPerMm };
  if (symbology === 'qr') {
    return (
      <View style={[styles.code, position]}>
        <QRCode
          value={payload}
          size={width}
          ecl={QR_ERROR_CORRECTION_LEVEL}
          color={inks.code}
          backgroundColor={inks.paper}
        />
      </View>
    );
  }
  // `maxWidth` only shrinks, so a wide preview stretches the bars with a transform.
  const naturalWidth = code.moduleCount * BAR_WIDTH;
  const stretch = { transform: [{ scaleX: Math.max(width / naturalWidth, 1) }] };
  // `flat` reaches the encoder and removes the blank modules that it adds for the digits.
  const encoderOptions = { flat: true };
  return (
    <View style={[styles.code, position, stretch]}>
      <Barcode
        {...encoderOptions}
        value={payload}
        format={BARCODE_FORMATS[symbology]}
        singleBarWidth={BAR_WIDTH}
        maxWidth={width}
        height={box.height * dpPerMm}
        lineColor={inks.code}
        backgroundColor={inks.paper}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  code: { position: 'absolute', transformOrigin: 'left top' },
});
