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
        heading: 'Why does my town have no places?',
        text: 'Whimbout covers the world one region at a time. Start a game and it offers the nearest towns it knows. Write to Support to ask for yours.',
    },
    {
        heading: 'The winner was closed. What now?',
        text: 'The runner-up has its own Directions on the winner\'s page. We skip places known to be closed, but many list no hours. If one has gone for good, tap "Report a problem" there.',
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
