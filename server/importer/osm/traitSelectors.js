// trait: selectors, written as in kindSelectors.js. A place gets every trait that it matches.
const each = (prefix, ids, selectorsOf) =>
    Object.fromEntries(ids.split(' ').map((id) => [`${prefix}:${id}`, selectorsOf(id)]));

/** For any place. */
export const TRAIT_SELECTORS = {
    outdoor_seating: ['outdoor_seating', 'beer_garden'],
    vegan: ['diet:vegan=only', 'cuisine=vegan'],
    vegetarian: ['diet:vegetarian=only diet:vegan!=only', 'cuisine=vegetarian'],
    vegan_options: ['diet:vegan=yes'],
    vegetarian_options: ['diet:vegetarian=yes !diet:vegan'],
    gluten_free: ['diet:gluten_free=yes|only'],
    halal: ['diet:halal=yes|only'],
    kosher: ['diet:kosher=yes|only'],
    organic: ['organic=yes|only'],
    breakfast: ['breakfast', 'amenity=cafe|restaurant !tourism @says=breakfast'],
    takeaway: ['takeaway=yes|only'],
    bookings: ['reservation=yes|recommended|required'],
    cash_only: ['payment:cash=only', 'payment:cards=no', 'payment:credit_cards=no payment:debit_cards=no'],
    own_roast: ['microroasting', 'craft=coffee_roaster'],
    wood_fired: ['oven=wood_fired'],
    wifi: ['internet_access=wlan|wifi', 'wifi'],
    step_free: ['wheelchair=yes|designated'],
    dogs: ['dog=yes|leashed|unleashed|designated'],
    live_music: ['live_music'],
    real_ale: ['real_ale'],
    craft_beer: ['craft_beer', 'craft_keg', 'drink:craft_beer', 'microbrewery'],
    cocktails: ['cocktails', 'drink:cocktail', 'drink:cocktails'],
    happy_hour: ['happy_hours'],
    own_bar: ['bar=yes amenity=restaurant|cafe|cinema|theatre'],
    wine: ['drink:wine=yes|served|draught'],
    pub_games: ['sport=darts|billiards|pool|snooker|table_soccer amenity=pub|bar|cafe', 'pool_table', 'darts'],
    dancing: ['dancing', 'leisure=dance amenity'],
    fireplace: ['fireplace amenity', 'real_fire'],
    lgbtq: ['lgbtq=primary|only', 'gay=yes'],
    second_hand: ['second_hand=yes|only', 'books=antiquarian'],

    rooftop: ['location=roof|rooftop', 'outdoor_seating=roof|rooftop', 'garden:type=roof_garden', '@says=rooftop'],
    basement: ['level @floor=below', 'location=underground|basement'],
    upstairs: ['level @floor=upstairs'],
    view: ['level @floor=high tourism!=viewpoint', 'tourism=viewpoint amenity'],
    ...each('beside', 'harbor sea river canal lake', (water) => [`@beside=${water} !water`]),
    historic: ['heritage', 'listed_status', 'historic=building|yes', '@within=listed_building'],
    famous: ['@famous !brand !brand:wikidata'],
    ticketed: ['fee fee!=free|donation|0', 'charge charge!=free|0 fee!=no'],
    solemn: [
        'historic=memorial|tomb|battlefield',
        'memorial',
        'garden:type=memorial|remembrance',
        'landuse=cemetery',
        'amenity=grave_yard',
        '@within=hallowed',
    ],
};

/** For what stands at one spot, such as a café or a statue. */
export const SPOT_SELECTORS = {
    in_park: ['@within=park'],
    on_square: ['@within=square @within!=park', '@faces=square @within!=park'],
    by_park: ['@faces=park @within!=park|square @faces!=square'],
    car_free_street: ['@street=car_free @within!=square|park @faces!=square'],
    down_an_alley: ['@street=alley @within!=square|park'],
    // A place with an article may be that landmark.
    by_landmark: ['@nextTo=landmark !@notable tourism!=attraction'],
    by_station: ['@nextTo=station'],
    lit: ['tourism=viewpoint lit', 'tourism=viewpoint @street=lit lit!=no'],
};

/** For open ground, such as a park or a square. */
export const GROUNDS_SELECTORS = {
    ...each('has', 'lake pond fountain playground cafe sports dog_run flowers woods art', (id) => [`@holds=${id}`]),
    ...each('has', 'viewpoint picnic_tables animals bandstand benches lawns trees', (id) => [`@holds=${id}`]),
    lit: ['lit', '@holds=lamps lit!=no', 'man_made=bridge @street=lit lit!=no', 'place=square @street=lit lit!=no'],
    // A large park is more than the memorial in one corner of it.
    solemn: ['@size=tiny|small @holds=memorial', 'leisure=garden @size=medium @holds=memorial'],
};

/** For a work of art, a fountain or a monument. */
export const ARTWORK_SELECTORS = {
    ...each('made_of', 'bronze marble granite wood glass concrete', (material) => [`material=${material}`]),
    'made_of:steel': ['material=steel|stainless_steel|weathering_steel'],
    'made_of:stone': ['material=stone|sandstone|limestone'],
    'made_of:tiles': ['material=tiles|tile'],
    lit: ['lit'],
};
