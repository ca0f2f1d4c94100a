import { memoize } from '../utils/memoize';
import { NAME_PARTS, type NameParts } from './nameParts';
import { SeededRandom } from './seededRandom';

const words = (list: string): string[] => list.split(' ');

const namePartsOf = memoize(
    (countryCode): NameParts =>
        Object.values(NAME_PARTS).find(({ countries }) => words(countries).includes(countryCode)) ?? NAME_PARTS.african
);

const placesOf = memoize((countryCode) => {
    const { stems, placeEndings } = namePartsOf(countryCode);
    const places = words(stems).flatMap((stem) => words(placeEndings).map((ending) => stem + ending));
    return new SeededRandom('places', countryCode).shuffled(places);
});

/** No two of a country's clubs share a name: should the places run out, each gets a second kind of club. */
export function clubName(countryCode: string, number: number): string {
    const places = placesOf(countryCode);
    const place = places[number % places.length];
    const patterns = namePartsOf(countryCode).clubs.split(',');
    const pattern = new SeededRandom('club', countryCode, place).below(patterns.length) + Math.floor(number / places.length);
    return patterns[pattern % patterns.length].replace('*', place);
}

/** As many different names as are asked for. */
export function peopleNames(countryCode: string, count: number, random: SeededRandom): string[] {
    const { givenNames, stems, surnameEndings } = namePartsOf(countryCode);
    const [given, roots, endings] = [givenNames, stems, surnameEndings].map(words);
    const names = new Set<string>();
    while (names.size < count) names.add(`${random.pick(given)} ${random.pick(roots)}${random.pick(endings)}`);
    return [...names];
}
