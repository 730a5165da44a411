import { useEffect } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

/** Has a screen reader speak up when `text` changes. A browser reads the children instead. */
export default function LiveRegion({ text, ...rest }) {
    useEffect(() => {
        if (text) AccessibilityInfo.announceForAccessibility(text);
    }, [text]);

    return <View aria-live={Platform.OS === 'web' ? 'polite' : undefined} {...rest} />;
}
