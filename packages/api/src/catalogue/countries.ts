/**
 * What files call a country, beside its ISO code and its usual English name: FIFA's code first, then other spellings and the
 * adjectives of league titles. Not all have a league in the catalogue.
 */
// prettier-ignore
export const COUNTRY_SPELLINGS: Record<string, string> = {
    // Europe
    AD: 'AND', AL: 'ALB|Albanian', AM: 'ARM', AT: 'AUT|Austrian|Österreich|Österr.', AZ: 'AZE', BA: 'BIH|Bosnia|Bosnia-Herzegovina', BE: 'BEL|Belgian',
    BG: 'BUL|Bulgarian', BY: 'BLR', CH: 'SUI|Swiss', CY: 'CYP', CZ: 'CZE|Czech|Czech Republic', DE: 'GER|German|Deutsche|Deutschland',
    DK: 'DEN|Danish', EE: 'EST', ES: 'ESP|Spanish|España', FI: 'FIN|Finnish', FO: 'FRO|FAI', FR: 'FRA|French', GE: 'GEO', GI: 'GIB',
    GR: 'GRE|Greek', HR: 'CRO|Croatian', HU: 'HUN|Hungarian', IE: 'IRL|Irish|Republic of Ireland', IL: 'ISR|Israeli', IS: 'ISL|ICE', IT: 'ITA|Italian|Italia',
    KZ: 'KAZ', LI: 'LIE', LT: 'LTU', LU: 'LUX', LV: 'LVA|LAT|Latvija', MC: 'MCO', MD: 'MDA', ME: 'MNE|Montenegrin', MK: 'MKD|Macedonia|FYR Macedonia|Macedonian', MT: 'MLT',
    NL: 'NED|Dutch|Holland', NO: 'NOR|Norwegian', PL: 'POL|Polish', PT: 'POR|Portuguese', RO: 'ROU|Romanian', RS: 'SRB|Serbian',
    RU: 'RUS|Russian', SE: 'SWE|Swedish', SI: 'SVN|SLO', SK: 'SVK|Slovak', SM: 'SMR|SAN|San Marinese', TR: 'TUR|Turkey|Türkiye|Turkish',
    UA: 'UKR|Ukrainian|Crimea', XK: 'KOS|KVX',
    'GB-ENG': 'ENG|England|English', 'GB-NIR': 'NIR|Northern Ireland|Northern Irish', 'GB-SCT': 'SCO|Scotland|Scottish',
    'GB-WLS': 'WAL|Wales|Welsh',

    // South America
    AR: 'ARG|Argentine', BO: 'BOL', BR: 'BRA|Brazilian|Brasil|Brasileiro', CL: 'CHI|Chilean', CO: 'COL|Colombian', EC: 'ECU',
    GF: 'GUF|French Guyana', GY: 'GUY', PE: 'PER', PY: 'PAR', SR: 'SUR|Surinam', UY: 'URU', VE: 'VEN',

    // North and Central America, and the Caribbean
    AG: 'ATG', AI: 'AIA', AW: 'ARU', BB: 'BRB', BM: 'BER', BQ: 'BOE|Bonaire', BS: 'BAH', BZ: 'BLZ', CA: 'CAN|Canadian', CR: 'CRC',
    CU: 'CUB', CW: 'CUW', DM: 'DMA', DO: 'DOM', GD: 'GRN', GP: 'GLP', GT: 'GUA', HN: 'HON', HT: 'HAI', JM: 'JAM', KN: 'SKN|Saint Kitts and Nevis',
    KY: 'CAY', LC: 'LCA|Saint Lucia', MF: 'SMN|Saint Martin', MQ: 'MTQ', MS: 'MSR', MX: 'MEX|Mexican', NI: 'NCA', PA: 'PAN', PR: 'PUR', SV: 'SLV',
    SX: 'SMA', TC: 'TCA', TT: 'TRI', US: 'USA|United States of America|American', VC: 'VIN|Saint Vincent and the Grenadines',
    VG: 'VGB', VI: 'VIR',

    // Africa
    AO: 'ANG', BF: 'BFA', BI: 'BDI', BJ: 'BEN', BW: 'BOT', CD: 'COD|Congo DR|DR Congo', CF: 'CTA', CG: 'CGO|Congo',
    CI: 'CIV|Ivory Coast', CM: 'CMR', CV: 'CPV|Cape Verde Islands|Cabo Verde', DJ: 'DJI', DZ: 'ALG|Algerian', EG: 'EGY|Egyptian',
    ER: 'ERI', ET: 'ETH', GA: 'GAB', GH: 'GHA', GM: 'GAM', GN: 'GUI', GQ: 'EQG', GW: 'GNB', KE: 'KEN|Kenyan', KM: 'COM', LR: 'LBR',
    LS: 'LES', LY: 'LBY', MA: 'MAR|Moroccan', MG: 'MAD', ML: 'MLI', MR: 'MTN', MU: 'MRI', MW: 'MWI', MZ: 'MOZ', NA: 'NAM', NE: 'NIG',
    NG: 'NGA|Nigerian', RE: 'REU', RW: 'RWA', SC: 'SEY', SD: 'SDN', SL: 'SLE', SN: 'SEN', SO: 'SOM', SS: 'SSD',
    ST: 'STP|São Tomé e Príncipe', SZ: 'SWZ|Swaziland', TD: 'CHA', TG: 'TOG', TN: 'TUN', TZ: 'TAN|Zanzibar|ZAN', UG: 'UGA',
    ZA: 'RSA|South African', ZM: 'ZAM', ZW: 'ZIM',

    // Asia
    AE: 'UAE', AF: 'AFG', BD: 'BAN', BH: 'BHR', BN: 'BRU|Brunei Darussalam', BT: 'BHU', CN: 'CHN|China PR|Chinese', GU: 'GUM',
    HK: 'HKG|Hong Kong', ID: 'IDN', IN: 'IND|Indian', IQ: 'IRQ', IR: 'IRN', JO: 'JOR|Jordanian', JP: 'JPN|Japanese', KG: 'KGZ', KH: 'CAM',
    KP: 'PRK|Korea DPR', KR: 'KOR|Korea Republic|Korea|Korean',
    KW: 'KUW', LA: 'LAO', LB: 'LBN', LK: 'SRI', MM: 'MYA|Myanmar', MN: 'MNG', MO: 'MAC|Macao|Macau',
    MV: 'MDV', MY: 'MAS', NP: 'NEP', OM: 'OMA', PH: 'PHI', PK: 'PAK', PS: 'PLE|Palestine', QA: 'QAT', SA: 'KSA|Saudi', SG: 'SGP',
    SY: 'SYR', TH: 'THA', TJ: 'TJK', TL: 'TLS|East Timor', TM: 'TKM', TW: 'TPE|Chinese Taipei', UZ: 'UZB', VN: 'VIE', YE: 'YEM',

    // Oceania
    AS: 'ASA', AU: 'AUS|Australian', CK: 'COK', FJ: 'FIJ', NC: 'NCL', NZ: 'NZL', PF: 'TAH|Tahiti', PG: 'PNG', SB: 'SOL', TO: 'TGA',
    TV: 'TUV', VU: 'VAN', WS: 'SAM',
};

/** What files write in place of a country, for a competition between countries. */
// prettier-ignore
export const WORLD_REGIONS = [
    'INT', 'International', 'World', 'Europe', 'Africa', 'Asia', 'Oceania', 'Australia & Oceania', 'South America', 'North America',
    'North & Central America',
];

/** Countries whose clubs play in a neighbour's leagues. */
const HOST_COUNTRIES: Record<string, string> = { CA: 'US', 'GB-WLS': 'GB-ENG', LI: 'CH', MC: 'FR', NZ: 'AU' };

/** The countries that share clubs make one region, named by the host's code. Competitions between countries make the region `INT`. */
export function regionOf(countryCode: string): string {
    return HOST_COUNTRIES[countryCode] ?? countryCode;
}
