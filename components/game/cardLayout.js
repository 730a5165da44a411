import { space } from '../../styles/spacing.js';
import { countRows, fitText, textHeight, typeOfSize, widthInEms } from '../../utils/textSize.js';

export const RIM_WIDTH = 2;
export const CHIP = { gap: 6, paddingHorizontal: 10, paddingVertical: 5, marginTop: 10 };

const FULL_HEIGHT = 280;
const FULL_SIZES = { picture: 120, lead: 42, hook: 19, teaserAlone: 26, chip: 14 };
const LEAST_PICTURE = 44;
const PICTURE_SHARE = 0.37;
const HOOK_SHARE = 0.75;
const EMOJI_LINE = 1.25;
const SMALL_CARD_ZOOM = 0.8;
const LEAST_ZOOM = 0.4;
const ZOOM_STEP = 0.94;

// One line reads faster than two, so a lead shrinks this far before it wraps.
const ONE_LINE_SHARE = 0.72;

function setTeaser({ lead, hook }, zoom, width) {
    if (!lead) {
        const hookType = fitText(hook, FULL_SIZES.teaserAlone * zoom, { width });
        return { hookType, height: textHeight(hook, hookType, width) };
    }
    const fullLead = FULL_SIZES.lead * zoom;
    const oneLine = Math.max(width / widthInEms(lead), fullLead * ONE_LINE_SHARE);
    const leadType = fitText(lead, Math.min(fullLead, oneLine), { width });
    const hookType = fitText(hook, Math.min(FULL_SIZES.hook * zoom, leadType.fontSize * HOOK_SHARE), { width });
    return { leadType, hookType, height: textHeight(lead, leadType, width) + textHeight(hook, hookType, width) };
}

function setChips(chips, zoom, width) {
    const ems = chips.map(({ label }) => widthInEms(label));
    const sides = 2 * CHIP.paddingHorizontal;
    const chipType = typeOfSize(Math.min(FULL_SIZES.chip * zoom, (width - sides) / Math.max(...ems)));
    const widths = ems.map((em) => em * chipType.fontSize + sides);
    const rowHeight = chipType.lineHeight + 2 * CHIP.paddingVertical + CHIP.gap;
    return { chipType, height: CHIP.marginTop + countRows(widths, CHIP.gap, width) * rowHeight - CHIP.gap };
}

/**
 * A card can neither grow nor scroll. Its words follow the system's text size as far as they fit whole, and the
 * picture takes the room that they leave.
 */
export default function layOutCard(words, card) {
    const padding = card.height < FULL_HEIGHT ? 14 : space.side;
    const [width, height] = [card.width, card.height].map((length) => length - 2 * (padding + RIM_WIDTH));
    const cardZoom = Math.min(1, Math.max(SMALL_CARD_ZOOM, card.height / FULL_HEIGHT));

    for (let zoom = cardZoom * card.fontScale; ; zoom *= ZOOM_STEP) {
        const { height: teaserHeight, ...teaserTypes } = setTeaser(words, zoom, width);
        const { height: chipsHeight, chipType } = setChips(words.chips, zoom, width);
        const pictureRoom = (height - teaserHeight - chipsHeight) / EMOJI_LINE;
        if (pictureRoom >= LEAST_PICTURE || zoom <= LEAST_ZOOM) {
            const picture = Math.min(FULL_SIZES.picture, card.height * PICTURE_SHARE, pictureRoom);
            return { ...teaserTypes, chipType, padding, pictureSize: Math.floor(Math.max(LEAST_PICTURE, picture)) };
        }
    }
}
