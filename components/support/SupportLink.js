import TextButton from '../TextButton.js';

export default function SupportLink({ onPress }) {
    return <TextButton label="Contact Support" onPress={onPress} testID="contact-support" />;
}
