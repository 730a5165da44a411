import { CATEGORY_IDS } from '../../rules/categories.js';

const [FEED, WEIRD, GRASS, BRAIN, NIGHT, DATE] = CATEGORY_IDS;
const [IN, OUT] = ['indoor', 'outdoor'];
const [FREE, CHEAP, VARIES] = [0, 1, null];

// kind: [categories, setting, price, ...selectors]. A place takes the first row that has a selector it matches.
// docs/place-data.md explains the selectors, and the clues (@…) that the importer works out beside a place's tags.
const TABLE = {
    // Eating
    animal_cafe: [[WEIRD, FEED], IN, VARIES, 'amenity=cafe theme=cat|cats|dog|owl', 'amenity=cafe @says=animals'],
    game_cafe: [[WEIRD, NIGHT], IN, VARIES, 'amenity=cafe|bar|pub @says=board_games'],
    food_hall: [[FEED], IN, CHEAP, 'amenity=food_court'],
    food_truck: [[FEED], OUT, CHEAP, 'amenity=fast_food street_vendor', 'amenity=fast_food @says=truck'],
    ice_cream: [[FEED], IN, CHEAP, 'amenity=ice_cream', 'shop=ice_cream', 'amenity=cafe|fast_food @serves=ice_cream'],
    bubble_tea: [[FEED], IN, CHEAP, 'amenity=cafe|fast_food @serves=bubble_tea'],
    juice_bar: [[FEED], IN, CHEAP, 'amenity=cafe|fast_food|bar @serves=juice', 'amenity=cafe|bar @says=juice'],
    fast_food: [[FEED], IN, CHEAP, 'amenity=fast_food', 'amenity=restaurant takeaway=only', 'amenity=bar @says=kebabs'],
    tea_house: [[FEED], IN, VARIES, 'amenity=cafe @serves=tea'],
    coffee_shop: [[FEED], IN, CHEAP, 'amenity=cafe @serves=coffee', 'amenity=cafe @says=coffee'],
    cafe: [[FEED], IN, VARIES, 'amenity=cafe', 'amenity=bar @says=pastries'],
    casual_restaurant: [[FEED], IN, VARIES, 'amenity=restaurant @casual'],
    restaurant: [[FEED, DATE], IN, VARIES, 'amenity=restaurant tourism!=museum'],
    bakery: [[FEED], IN, CHEAP, 'shop=bakery'],
    dessert_shop: [[FEED], IN, CHEAP, 'shop=pastry'],
    deli: [[FEED], IN, CHEAP, 'shop=deli cuisine', 'shop=deli @says=deli'],

    // Going out
    jazz_club: [[NIGHT, DATE], IN, VARIES, 'amenity=bar|pub|nightclub|music_venue @says=jazz'],
    comedy_club: [[NIGHT, DATE], IN, VARIES, 'leisure=comedy', 'amenity=theatre|bar|nightclub @says=stand_up'],
    cabaret: [[NIGHT, DATE], IN, VARIES, 'amenity=theatre|nightclub @says=cabaret'],
    karaoke: [[NIGHT], IN, VARIES, 'amenity=karaoke_box', 'amenity=bar|pub|nightclub @says=karaoke'],
    tiki_bar: [[NIGHT, DATE, WEIRD], IN, VARIES, 'amenity=bar|pub @says=tiki'],
    hookah_lounge: [[NIGHT], IN, VARIES, 'amenity=hookah_lounge', 'amenity=bar @says=hookah'],
    wine_bar: [[NIGHT, DATE], IN, VARIES, 'amenity=bar|pub @says=wine'],
    sports_bar: [[NIGHT], IN, VARIES, 'amenity=bar|pub @says=sports'],
    cocktail_bar: [[NIGHT, DATE], IN, VARIES, 'amenity=bar cocktails', 'amenity=bar @says=cocktails'],
    brewery: [[NIGHT], IN, VARIES, 'amenity=bar|pub microbrewery', 'amenity=bar|pub craft=brewery'],
    beer_garden: [[NIGHT], OUT, VARIES, 'amenity=biergarten'],
    gastropub: [[NIGHT, FEED], IN, VARIES, 'amenity=pub food=yes', 'amenity=pub cuisine=gastropub'],
    pub: [[NIGHT], IN, VARIES, 'amenity=pub'],
    bar: [[NIGHT], IN, VARIES, 'amenity=bar'],
    nightclub: [[NIGHT], IN, VARIES, 'amenity=nightclub'],
    music_venue: [[NIGHT], IN, VARIES, 'amenity=music_venue'],
    casino: [[NIGHT], IN, VARIES, 'amenity=casino @notable', 'amenity=casino @says=casino'],
    bowling_alley: [[NIGHT], IN, VARIES, 'leisure=bowling_alley'],
    opera_house: [
        [DATE],
        IN,
        VARIES,
        'amenity=theatre theatre:genre=opera',
        'amenity=theatre theatre:type=opera_house',
    ],
    concert_hall: [[DATE], IN, VARIES, 'amenity=concert_hall', 'amenity=theatre|arts_centre @says=concerts'],
    theatre: [[DATE], IN, VARIES, 'amenity=theatre @says!=children|institution'],
    cinema: [[DATE], IN, VARIES, 'amenity=cinema'],

    // Museums and learning
    planetarium: [[BRAIN, DATE], IN, VARIES, 'amenity=planetarium'],
    observatory: [[BRAIN], IN, VARIES, 'man_made=observatory tourism'],
    aquarium: [[BRAIN, DATE], IN, VARIES, 'tourism=aquarium'],
    city_farm: [[GRASS, WEIRD], OUT, VARIES, 'tourism=zoo zoo=petting_zoo'],
    zoo: [[GRASS, BRAIN], OUT, VARIES, 'tourism=zoo'],
    historic_ship: [[BRAIN, WEIRD], OUT, VARIES, 'historic=ship|maritime tourism', 'historic=ship @notable'],
    odd_museum: [[WEIRD], IN, VARIES, 'tourism=museum @says=oddities'],
    palace: [[BRAIN], IN, VARIES, 'historic=castle castle_type=palace|stately tourism=museum|attraction'],
    castle: [[BRAIN], OUT, VARIES, 'historic=castle|fort tourism=museum|attraction', 'historic=fort @notable'],
    historic_house: [[BRAIN], IN, VARIES, 'historic=house|manor tourism=museum|attraction'],
    museum: [[BRAIN], IN, VARIES, 'tourism=museum'],
    gallery: [[BRAIN], IN, VARIES, 'tourism=gallery'],
    arts_centre: [[BRAIN], IN, VARIES, 'amenity=arts_centre @documented @says!=children|institution|office'],
    library: [
        [BRAIN],
        IN,
        FREE,
        'amenity=library @sight',
        'amenity=library @notable @run_by=public @run_by!=children|institution',
        'amenity=library @says=flagship @run_by=public @run_by!=children|institution',
    ],
    bookshop: [[BRAIN], IN, VARIES, 'shop=books !brand @says!=institution|stationery|office'],
    cathedral: [[BRAIN], IN, VARIES, 'amenity=place_of_worship building=cathedral'],
    church: [[BRAIN], IN, VARIES, 'amenity=place_of_worship religion=christian @sight'],
    mosque: [[BRAIN], IN, VARIES, 'amenity=place_of_worship religion=muslim @sight'],
    synagogue: [[BRAIN], IN, VARIES, 'amenity=place_of_worship religion=jewish @sight'],
    shrine: [[BRAIN], OUT, VARIES, 'amenity=place_of_worship religion=shinto wikipedia'],
    temple: [[BRAIN], IN, VARIES, 'amenity=place_of_worship religion=buddhist|hindu|taoist|sikh|jain @sight'],
    ruins: [[BRAIN, WEIRD], OUT, VARIES, 'historic=ruins|archaeological_site|aqueduct @documented'],

    // Oddities
    escape_room: [[WEIRD], IN, VARIES, 'leisure=escape_game'],
    arcade: [[WEIRD], IN, VARIES, 'leisure=amusement_arcade'],
    mini_golf: [[WEIRD, DATE], OUT, VARIES, 'leisure=miniature_golf'],
    ice_rink: [[DATE], IN, VARIES, 'leisure=ice_rink !seasonal'],
    baths: [[WEIRD, DATE], IN, VARIES, 'amenity=public_bath @notable', 'amenity=public_bath bath:type=onsen|thermal'],
    maze: [[WEIRD], OUT, VARIES, 'attraction=maze', 'tourism=artwork artwork_type=labyrinth'],
    carousel: [[WEIRD], OUT, VARIES, 'attraction=carousel'],
    ferris_wheel: [[WEIRD, DATE], OUT, VARIES, 'attraction=big_wheel'],
    scenic_ride: [[WEIRD, DATE], OUT, VARIES, 'tourism=attraction aerialway', 'tourism=attraction railway=funicular'],
    theme_park: [[WEIRD], OUT, VARIES, 'tourism=theme_park'],
    flea_market: [[WEIRD], OUT, VARIES, 'amenity=marketplace @says=flea'],
    market: [[FEED], OUT, VARIES, 'amenity=marketplace'],
    occult_shop: [[WEIRD], IN, VARIES, 'shop=psychic|esoteric|occult'],
    antique_shop: [[WEIRD], IN, VARIES, 'shop=antiques'],
    record_shop: [[WEIRD], IN, VARIES, 'shop=music @says=records'],
    game_shop: [[WEIRD], IN, VARIES, 'shop=games'],
    odd_shop: [
        [WEIRD],
        IN,
        VARIES,
        'shop=collector|magic|joke|taxidermy|umbrella|anime',
        'tourism=attraction shop shop!=mall|department_store',
    ],
    shipwreck: [[WEIRD], OUT, FREE, 'historic=wreck tourism', 'historic=wreck !@remote !seamark:type'],
    war_relic: [[WEIRD], OUT, VARIES, 'historic=bunker|cannon|tank @documented'],
    famous_tree: [[WEIRD, GRASS], OUT, FREE, 'natural=tree tourism=attraction', 'natural=tree @notable'],
    cave: [[WEIRD, GRASS], OUT, VARIES, 'natural=cave_entrance tourism', 'natural=cave_entrance @notable'],
    windmill: [[WEIRD], OUT, VARIES, 'man_made=windmill tourism', 'man_made=windmill @notable'],
    fountain: [[WEIRD], OUT, FREE, 'amenity=fountain tourism', 'amenity=fountain @notable'],
    mural: [[WEIRD], OUT, FREE, 'tourism=artwork artwork_type=mural|graffiti|mosaic|street_art'],
    art_installation: [[WEIRD], OUT, FREE, 'tourism=artwork artwork_type=installation|interactive|sundial|land_art'],
    statue: [[WEIRD], OUT, FREE, 'tourism=artwork artwork_type=statue @notable !historic'],
    sculpture: [[WEIRD], OUT, FREE, 'tourism=artwork artwork_type=sculpture|abstract|totem_pole @documented !historic'],

    // Open air
    viewpoint: [[GRASS, DATE], OUT, FREE, 'tourism=viewpoint @says!=tower'],
    botanical_garden: [[GRASS, DATE, BRAIN], OUT, VARIES, 'leisure=garden garden:type=botanical|arboretum'],
    community_garden: [[GRASS], OUT, FREE, 'leisure=garden garden:type=community'],
    garden: [[GRASS, DATE], OUT, FREE, 'leisure=garden', 'leisure=park garden:style'],
    park: [[GRASS], OUT, FREE, 'leisure=park|common @says!=children|pitches|district'],
    nature_reserve: [[GRASS], OUT, VARIES, 'leisure=nature_reserve !marine', 'boundary=national_park !marine'],
    beach: [[GRASS], OUT, FREE, 'natural=beach'],
    waterfall: [[GRASS], OUT, FREE, 'waterway=waterfall'],
    hot_spring: [[GRASS, WEIRD], OUT, VARIES, 'natural=hot_spring'],
    swimming_spot: [[GRASS], OUT, VARIES, 'leisure=swimming_area|bathing_place'],
    lake: [[GRASS], OUT, FREE, 'water=lake !@remote !@highland', 'water=lake @large !@highland', 'water=lake tourism'],
    forest: [[GRASS], OUT, FREE, 'natural=wood @large !@remote', 'landuse=forest @large !@remote'],
    hill: [[GRASS], OUT, FREE, 'natural=peak|hill @notable !@remote !@highland'],
    trail: [[GRASS], OUT, FREE, 'highway=path|footway tourism=attraction'],
    promenade: [[GRASS, DATE], OUT, FREE, 'highway=pedestrian|footway @says=promenade @notable'],
    picnic_spot: [[GRASS], OUT, FREE, 'tourism=picnic_site'],
    pier: [[GRASS], OUT, FREE, 'man_made=pier tourism=attraction'],
    lighthouse: [[GRASS], OUT, VARIES, 'man_made=lighthouse tourism', 'man_made=lighthouse @notable !@remote'],
    cemetery: [[WEIRD, GRASS], OUT, VARIES, 'landuse=cemetery wikipedia', 'amenity=grave_yard wikipedia'],

    // Sights that no row above explains
    tower: [[BRAIN, DATE], OUT, VARIES, 'tourism=viewpoint', 'man_made=tower tower:type=observation @documented'],
    bridge: [
        [GRASS, WEIRD],
        OUT,
        FREE,
        'man_made=bridge tourism=attraction',
        'tourism=attraction @says=bridge !building',
    ],
    square: [[GRASS], OUT, FREE, 'place=square tourism=attraction'],
    monument: [[BRAIN], OUT, FREE, 'historic=monument|city_gate @notable', 'historic=memorial @sight'],
    landmark: [[BRAIN], OUT, VARIES, 'tourism=attraction @notable building'],
    curiosity: [
        [WEIRD],
        OUT,
        VARIES,
        'tourism=attraction !amenity !building !natural !sport !historic !attraction @says!=memorial|office',
    ],
};

/** Left out, whatever row it matches. */
export const LEFT_OUT = [
    '@gated tourism!=museum',
    '@campus tourism!=museum|gallery|attraction amenity!=theatre|planetarium garden:type!=botanical',
    '@vast',
    '@says=adult|passengers',
    'memorial=plaque|blue_plaque|stolperstein',
    'natural=peak @remote',
    'natural=peak @alpine',
    'leisure=park|garden @tiny !@notable',
    'leisure=park|garden @says=lodging',
];

/** Tags that overrule a row's setting. */
export const SETTING_SELECTORS = {
    [IN]: [
        'indoor=yes|room',
        'amenity=marketplace building',
        'leisure=miniature_golf building',
        'tourism=viewpoint level',
    ],
    [OUT]: ['amenity=theatre|cinema @says=open_air', 'open_air=yes', 'museum=open_air', 'outdoor_seating=only'],
};

/** Every kind of place, imported or from the starter set: the values that `types[0]` can take. */
export const KINDS = Object.fromEntries(
    Object.entries(TABLE).map(([kind, [categories, setting, priceLevel, ...selectors]]) => [
        kind,
        {
            categories,
            setting,
            priceLevel,
            selectors,
            isVenue: categories.includes(FEED) || categories.includes(NIGHT),
        },
    ]),
);
