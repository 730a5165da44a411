import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { inviteLink } from '../../rules/group.js';
import { palette } from '../../styles/palette.js';
import { radius, space } from '../../styles/spacing.js';
import useRoom from '../../styles/useRoom.js';
import AppText from '../AppText.js';
import ChipButton from '../ChipButton.js';
import HeroCard from '../HeroCard.js';

export default function InviteCard({ code, onCopy, onShare }) {
    const link = inviteLink(code);
    const { isCompact } = useRoom();

    return (
        <HeroCard faceStyle={styles.face}>
            <AppText variant="display" testID="group-code" allowFontScaling={false} selectable>
                {code}
            </AppText>
            <View accessible role="img" aria-label={`QR code for ${[...code].join(' ')}`} style={styles.qr}>
                <QRCode value={link} size={isCompact ? 88 : 126} color={palette.ink} backgroundColor={palette.text} />
            </View>
            <View style={styles.actions}>
                <ChipButton label="Copy" icon={Copy} onPress={() => onCopy(code)} />
                <ChipButton
                    label="Invite"
                    icon={Share}
                    onPress={() => onShare(`Help me pick a place on Whimbout. The code is ${code}.\n${link}`)}
                />
            </View>
        </HeroCard>
    );
}

const styles = StyleSheet.create({
    face: { alignItems: 'center', gap: space.tight, paddingHorizontal: 0, paddingBottom: space.gap },
    qr: { padding: space.inset, borderRadius: radius.row, backgroundColor: palette.text },
    actions: { flexDirection: 'row', gap: space.tight },
});
