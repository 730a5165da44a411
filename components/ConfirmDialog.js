import Button from './Button.js';
import Dialog from './Dialog.js';

export default function ConfirmDialog({ title, text, confirmLabel, cancelLabel = 'Cancel', onConfirm, onCancel }) {
    return (
        <Dialog title={title} text={text} onClose={onCancel}>
            <Button label={cancelLabel} look="quiet" onPress={onCancel} testID="cancel" />
            <Button label={confirmLabel} look="danger" onPress={onConfirm} testID="confirm" />
        </Dialog>
    );
}
