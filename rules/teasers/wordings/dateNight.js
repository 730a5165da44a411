export default {
    theatre: {
        nouns: ['a theatre', 'a stage show', 'a playhouse'],
        any: ['A theatre. See what is on.', 'Actors, live, with no pause button', '{x}. Gasp in unison.'],
        date_night: [
            'Leave all drama on stage, for once',
            'Share an armrest at a playhouse',
            'Curtain up, fingers entwined',
            'See a show, play critics going home',
        ],
    },
    cinema: {
        nouns: ['a cinema', 'a movie', 'a big screen'],
        any: ['A film you cannot pause', 'A cinema. Trailers count as plot.'],
        date_night: ['A movie, and the old yawn-and-stretch', 'Big screen, back row, you two'],
    },
    opera_house: {
        nouns: ['an opera house', 'arias', 'sung drama'],
        any: ['Opera: feelings at full volume', '{x}: high notes, higher stakes'],
        date_night: ['Arias about love going worse than yours'],
    },
    concert_hall: {
        nouns: ['a concert hall', 'live music', 'a recital'],
        any: ['A concert hall. Clap when others do.', 'Music, live and unbuffered'],
        date_night: ['Audition an "our song", played live'],
    },
    ice_rink: {
        nouns: ['ice skating', 'a rink', 'a frozen floor'],
        any: ['Skating: falling, with style', '{x}: glide, wobble, grab a rail'],
        date_night: ['Ice: an excuse to hold hands', 'Fall for them, literally, at a rink'],
    },
    mini_golf: {
        nouns: ['mini golf', 'a round of putting', 'a tiny course'],
        any: ['Mini golf, maximum rivalry', 'Tiny putts, enormous feelings'],
        date_night: ['Mini golf. Learn how they lose.'],
    },
    baths: {
        nouns: ['a bathhouse', 'a long soak', 'steam and hot water'],
        any: ['A bathhouse. Become soup.', 'Soak until pleasantly wrinkled'],
        date_night: ['{x}. Wrinkle up together.'],
    },
    ferris_wheel: {
        nouns: ['a Ferris wheel', 'a sky-high spin', 'a revolving view'],
        any: ['A ride in circles, only higher', 'A big wheel to nowhere'],
        date_night: ['A Ferris wheel. Kiss at the top.'],
    },
    scenic_ride: {
        nouns: ['a scenic ride', 'sightseeing by cable', 'a moving view'],
        any: ['A ride where the journey is the point', '{x}, with your legs off duty'],
        date_night: ['A scenic ride. Offer the window seat.'],
    },
    promenade: {
        nouns: ['a promenade', 'a long stroll', 'a walkway'],
        any: ['A promenade. Saunter accordingly.', 'A walkway built for dawdling'],
        date_night: ['Stroll arm in arm, like it is 1890'],
    },
};
