import User from 'lucide-react-native/icons/user';
import { NICKNAME_MAX, TYPED_MAX } from '../../rules/group.js';
import SectionLabel from '../SectionLabel.js';
import TextField from '../TextField.js';

export default function NicknameField(field) {
    return (
        <>
            <SectionLabel>Your nickname</SectionLabel>
            <TextField
                icon={User}
                label="Nickname"
                placeholder={`Up to ${NICKNAME_MAX} characters`}
                maxLength={TYPED_MAX}
                autoCapitalize="words"
                enterKeyHint="go"
                testID="nickname-input"
                {...field}
            />
        </>
    );
}
