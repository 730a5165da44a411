import { FREE_GAMES_PER_DAY } from '../rules/access.js';

export const ANSWERS = [
    {
        heading: 'How is my Gut Score worked out?',
        text: 'From your average time per pick. Half a second scores 100 and five seconds scores 0. A pick that the clock makes for you counts as five seconds.',
    },
    {
        heading: 'How do I earn a reaction?',
        text: 'Pick in under a second for LIGHTNING, or in under two for GUT INSTINCT. Three picks in a row under a second and a half earn ZERO HESITATION.',
    },
    {
        heading: 'What does a card tell me?',
        text: "Its picture and big words say what the place is, and the line below says why this one. Any fact there comes from the place's own record. A card keeps its colour through the bracket, and its name stays hidden until the end.",
    },
    {
        heading: 'What do the must-haves do?',
        text: 'Switch them on from Home. Walkable stays within 1.5 km (about a mile), Indoors keeps you dry, Cheap deals only what is known to be free or $, and Veggie only places that feed vegetarians. A category skips any that make no sense for it. If one leaves too few places, we ask before dropping it.',
    },
    {
        heading: 'The winner was closed. What now?',
        text: 'Tap "Not this one?" on its page. That hides it and offers the next best place in your bracket, without using a game. We skip places known to be closed, but many list no hours. "Tell Support" writes the mail that lets us fix it for everyone.',
    },
    {
        heading: 'How do I bring back a hidden place?',
        text: 'Open "Hidden places" above, and tap "Bring back". Hiding applies to games dealt on this phone, so a friend who hosts can still deal it.',
    },
    {
        heading: 'Why does my town have no places?',
        text: 'Whimbout covers the world one region at a time. Start a game and it offers the nearest towns it knows. Tap "Ask for my town" there, and the mail is written for you.',
    },
    {
        heading: 'What counts toward the daily limit?',
        text: `The free plan has ${FREE_GAMES_PER_DAY} games a day, renewed at midnight. A game counts once its first pair shows, even if you leave. A failed load never counts, and nor does joining a group.`,
    },
    {
        heading: 'How do I restore or cancel Pro?',
        text: 'To restore, tap your plan in Settings, then Restore. To cancel, tap "Manage plan" in Settings, which opens your app store.',
    },
];
