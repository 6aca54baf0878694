import type { ReactNode } from 'react';

interface SystemDialogProps {
  readonly title: string;
  readonly confirmLabel: string;
  readonly onConfirm: (form: FormData) => void;
  readonly onCancel: () => void;
  readonly children: ReactNode;
}

/** A dialog of the simulated operating system. */
export function SystemDialog(props: SystemDialogProps): ReactNode {
  return (
    <dialog
      ref={(dialog) => dialog?.showModal()}
      className="system-dialog"
      aria-label={props.title}
      onCancel={props.onCancel}
    >
      <form action={props.onConfirm}>
        <h2>{props.title}</h2>
        {props.children}
        <footer>
          <button type="button" onClick={props.onCancel}>
            Cancel
          </button>
          <button type="submit">{props.confirmLabel}</button>
        </footer>
      </form>
    </dialog>
  );
}
