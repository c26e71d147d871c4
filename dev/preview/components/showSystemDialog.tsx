import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { SystemDialog } from './SystemDialog';

/** Resolves with the `value` of the button that closed the dialog, or '' for Escape. */
export async function showSystemDialog(title: string, content: ReactNode): Promise<string> {
  const root = createRoot(document.createElement('div'));
  const buttonValue = await new Promise<string>(resolve => {
    root.render(
      <SystemDialog title={title} onClose={resolve}>
        {content}
      </SystemDialog>,
    );
  });
  root.unmount();
  return buttonValue;
}
