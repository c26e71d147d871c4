import { type ReactNode, type SyntheticEvent, useEffect, useRef } from 'react';
import { createPortal } from 'react-dom';
import './systemControls.css';

interface SystemDialogProps {
  title: string;
  /** Form content. A submit button closes the dialog with its `value`. */
  children: ReactNode;
  /** `buttonValue` is empty when Escape closed the dialog. */
  onClose(buttonValue: string): void;
}

/** React events bubble through a portal, and would otherwise press the app's own controls. */
function stopPropagation(event: SyntheticEvent): void {
  event.stopPropagation();
}

/** Stands in for a dialog that the operating system draws over the app. */
export function SystemDialog({ title, children, onClose }: SystemDialogProps): ReactNode {
  const dialogRef = useRef<HTMLDialogElement>(null);

  useEffect(() => {
    dialogRef.current?.showModal();
  }, []);

  return createPortal(
    <dialog
      ref={dialogRef}
      className="system-dialog"
      aria-label={title}
      onClick={stopPropagation}
      onKeyDown={stopPropagation}
      onClose={event => onClose(event.currentTarget.returnValue)}
    >
      <form method="dialog">
        <h2>{title}</h2>
        {children}
      </form>
    </dialog>,
    document.body,
  );
}
