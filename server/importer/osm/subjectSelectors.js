// What a museum, bar, shop or sight is given over to. The first subject that a place matches is its main one.

/** The plain words for each subject, for a name to give it away where tags are silent. wordList.js has their form. */
export const SUBJECT_WORDS = {
    agave: 'tequila* tequileria mezcal* agave',
    anatomy: 'anatom* vagina анатоми*',
    arcade_machines: 'arcade pinball flipper* игровых_автоматов',
    archaeology: 'archaeolog* archeolog* archaolog* arqueolog* prehistor* археолог* 考古',
    art: 'art arts arte kunst* pinacotec* pinakothek художествен* 美術館 アート',
    bubbles: 'champagne prosecco* шампанск*',
    cartoons: 'cartoon* comic* caricatur* karikatur* illustration manga fumetto bande_dessinée マンガ',
    cider: 'cider cidre* sidreria сидр*',
    column: 'column colonne colonna columna coluna *säule колонна',
    design: 'design diseño architect* architek* arquitect* fashion costume* decorative* décoratifs дизайна 建築 服飾',
    film: 'film* cinema* cine кино 映画',
    gate: 'gate arch arc arco porte porta puerta tor *poort ворота арка',
    gin: 'gin jenever',
    history:
        'history historic* histoire historia historisch* stori* geschichte heritage stadtmuseum heimat* истори* краевед* 歴史 郷土',
    illusions: 'illusi* ilusi* iluz* иллюзий',
    industry: 'industr* mining bergbau* промышленн*',
    irish: 'irish irlandais irlandés irlandese ирландск*',
    izakaya: 'izakaya 居酒屋',
    jewish: 'jewish jüdisch* juif judaïsme judío ebraic* joods еврейск*',
    literature: 'literary literat* littérat* writers poetry литератур* 文学',
    maritime: 'maritim* naval seaport schifffahrt* морской',
    medicine: 'medic* medizin* médecine surgeon* physician* pharma* apothe* медицин* аптек*',
    military: 'militar* militär* army armée regiment* war wwii военн* артиллер*',
    modern: 'modern* contempora* современн* 現代 近代',
    money: 'money financ* currency coin coins numismati* monnaie moneda geld* денег 貨幣',
    music: 'music* musik* musique музык* 音楽',
    nature: 'natural naturelle zoolog* geolog* mineral* oceanograph* naturkunde* naturhistor* зоологи* минералоги*',
    peoples: 'ethnogra* etnogra* ethnolog* anthropolog* antropolog* folk folklore volkskunde* этнограф* 民俗 民族',
    perfume: 'perfum* parfum* profum* парфюм*',
    person: 'birthplace geburtshaus casa_natal* maison_natale музей_квартира дом_музей',
    photography: 'photograph* fotograf* camera* фотограф* 写真 カメラ',
    post: 'postal postale postmuseum philatel* filatel* почт* 郵政 切手',
    rum: 'rum rhum ромовый',
    sake: 'sake 日本酒',
    science: 'science* scien* ciencia* technolog* techni* tecnolog* наук* техник* 科学',
    selfies: 'selfie* селфи',
    sport: 'sport* olympi* football fussball* baseball cricket спорт* 野球 相撲',
    taproom:
        'beer beers taproom taphouse tap_house alehouse ale_house bier* bière* birreria пивн* пиво ビール タップルーム',
    torture: 'tortur* folter* пыток',
    toys: 'toy toys spielzeug* jouet* juguete* giocattol* игруш* おもちゃ',
    transport:
        'railway eisenbahn* ferrocarril transport* verkehr* cable_car tram automobil* voitures moto aviation 鉄道',
    upside_down: 'upside_down вверх_дном наоборот',
    wax: 'wax waxworks cera cere cire wachsfiguren* восковых',
    whisky: 'whisky whiskey bourbon виски ウイスキー',
};

const museumOf = (id, values = id) => [
    `museum=${values}`,
    ...(id in SUBJECT_WORDS ? [`tourism=museum !museum @says=${id}`] : []),
];
const oddMuseumOf = (id) => [`tourism=museum @says=${id}`];
const barOf = (id) => [`amenity=bar|pub @says=${id}`];
const each = (ids, selectorsOf) => Object.fromEntries(ids.split(' ').map((id) => [id, selectorsOf(id)]));

const MEMORIAL = 'historic=monument|memorial';
const LANDMARK = 'tourism=attraction building';

const BY_SUBJECT = {
    ...each('illusions wax torture toys perfume anatomy arcade_machines upside_down selfies', oddMuseumOf),
    ...each('cartoons jewish post music photography military maritime person', (id) => museumOf(id)),
    design: museumOf('design', 'design|architecture|fashion'),
    modern_art: ['museum=modern_art|contemporary_art', 'tourism=museum @says=art @says=modern'],
    art: ['museum=art @says!=modern', 'tourism=museum !museum @says=art @says!=modern'],
    archaeology: museumOf('archaeology', 'archaeological|archaeology'),
    nature: museumOf('nature', 'nature|natural_history'),
    science: museumOf('science', 'science|technology'),
    transport: museumOf('transport', 'transport|railway|aviation'),
    industry: museumOf('industry', 'industry|industrial|mining'),
    peoples: museumOf('peoples', 'ethnographic|ethnography|anthropology'),
    film: museumOf('film', 'film|cinema'),
    money: museumOf('money', 'money|numismatic'),
    literature: museumOf('literature', 'literature|literary'),
    religion: museumOf('religion', 'religion|religious'),
    sport: museumOf('sport', 'sport|sports'),
    medicine: museumOf('medicine', 'medicine|medical|anatomical|pharmacy'),
    children: ['museum=children', 'tourism=museum !museum @says=children'],
    history: ['museum=history|local', 'tourism=museum !museum @says=history @says!=nature'],

    ...each('irish whisky gin rum agave sake bubbles cider taproom', barOf),
    izakaya: [...barOf('izakaya'), 'amenity=pub @serves=japanese'],

    tricks: ['shop=magic'],
    jokes: ['shop=joke'],
    collectables: ['shop=collector'],
    umbrellas: ['shop=umbrella'],
    ...each('anime taxidermy kites', (id) => [`shop=${id}`]),

    gate: ['historic=city_gate', 'building=triumphal_arch', 'historic=monument @says=gate'],
    column: [`man_made=column ${MEMORIAL}`, `${MEMORIAL} @says=column`],
    rider: [`statue=equestrian ${MEMORIAL}`],
    war: ['memorial=war_memorial'],
    figure: ['memorial=statue'],
    skyscraper: [`${LANDMARK} @highRise`],
    terminal: ['building=train_station tourism=attraction'],
    mansion: ['building=house|mansion|manor|villa tourism=attraction'],
};

export const SUBJECT_SELECTORS = Object.fromEntries(
    Object.entries(BY_SUBJECT).map(([id, selectors]) => [`subject:${id}`, selectors]),
);
