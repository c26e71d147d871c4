import { RichText, useEditorBridge } from '@10play/tentap-editor';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { RichTextEditorProps } from '../RichTextEditor';
import { buildEditorExtensions } from './buildEditorExtensions';
import { TenTapToolbar } from './TenTapToolbar';

export function TenTapEditor({
  label,
  initialHtml,
  placeholder,
  colors,
  onChangeHtml,
}: RichTextEditorProps): ReactElement {
  // The web view reads these once, when it loads.
  const [initialOptions] = useState(() => ({
    initialContent: initialHtml,
    bridgeExtensions: buildEditorExtensions(placeholder, colors),
    theme: { webview: { backgroundColor: colors.surface } },
  }));
  const editor = useEditorBridge({
    ...initialOptions,
    autofocus: true,
    // The library's selection highlight is pale, and hides text in the dark theme.
    disableColorHighlight: true,
    onChange: () => void editor.getHTML().then(onChangeHtml),
  });

  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.container}>
      <RichText editor={editor} accessibilityLabel={label} />
      <TenTapToolbar editor={editor} colors={colors} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
