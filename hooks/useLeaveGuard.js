import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

/** While `hasMuchToLose`, any way off the screen yields the props of a `ConfirmDialog` in place of leaving. */
export default function useLeaveGuard(hasMuchToLose, onLeave) {
    const navigation = useNavigation();
    // An invite link can open Join on top, and a covered screen cannot show its question.
    const isGuarded = useIsFocused() && hasMuchToLose;
    const [heldAction, setHeldAction] = useState(null);

    usePreventRemove(isGuarded, ({ data }) => setHeldAction(data.action));

    if (!isGuarded || !heldAction) return null;
    return {
        confirmLabel: 'Leave',
        onConfirm: onLeave ?? (() => navigation.dispatch(heldAction)),
        onCancel: () => setHeldAction(null),
    };
}
