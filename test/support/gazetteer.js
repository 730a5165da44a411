export const AREA_NAMES = new Map(
    Object.entries({ 'US.OR': 'Oregon', 'US.OR.001': 'Made-up County', 'US.WA': 'Washington', 'JP.40': 'Tokyo' }),
);

export const ISO_COUNTRIES = {
    JP: { iso3: 'JPN', regions: [{ admin: '40', iso: '13', names: { de: 'Tokio' } }] },
    US: { iso3: 'USA', regions: ['OR', 'WA'].map((code) => ({ admin: code, iso: code })) },
};

/** A point some kilometres north of where made-up towns stand. */
export const northBy = (km) => ({ lat: 45.12344 + km / 111.2, lng: -122.98766 });

function line({ name, alternates = '', code = 'PPL', area = 'US.OR.', population = 1000, km = 0 }) {
    const [country, admin1, admin2] = area.split('.');
    const { lat, lng } = northBy(km);
    const place = [1, name, name, alternates, lat, lng, 'P', code, country, '', admin1, admin2, '', ''];
    return `${[...place, population, '', 0, 'UTC', '2020-01-01'].join('\t')}\n`;
}

/** Made-up towns, as GeoNames lists them. */
export const citiesText = (...towns) => towns.map(line).join('');
