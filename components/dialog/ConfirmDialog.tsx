import type { ReactElement } from 'react';
import { ConfirmPanel, type Confirmation } from './ConfirmPanel';
import { ModalFrame } from './ModalFrame';

interface ConfirmDialogProps extends Confirmation {
  visible: boolean;
}

/** To ask from an open Dialog, use its `confirmation` prop: iOS refuses a second, sibling modal. */
export function ConfirmDialog({ visible, ...confirmation }: ConfirmDialogProps): ReactElement {
  return (
    <ModalFrame
      visible={visible}
      label={confirmation.title}
      size="small"
      onRequestClose={confirmation.onCancel}
    >
      <ConfirmPanel {...confirmation} />
    </ModalFrame>
  );
}
