import Button from './Button.js';
import Dialog from './Dialog.js';

export default function ConfirmDialog({ title, text, confirmLabel, cancelLabel = 'Cancel', onConfirm, onCancel }) {
    return (
        <Dialog title={title} text={text} onClose={onCancel}>
            <Button label={cancelLabel} look="quiet" guardsSpot onPress={onCancel} testID="cancel" />
            <Button label={confirmLabel} look="danger" guardsSpot onPress={onConfirm} testID="confirm" />
        </Dialog>
    );
}
