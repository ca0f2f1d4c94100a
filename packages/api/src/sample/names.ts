import { remembering } from '../utils/remembering';
import { Dice } from './dice';
import { TONGUES, type Tongue } from './tongues';

const words = (list: string): string[] => list.split(' ');

const tongueOf = remembering(
    (countryCode): Tongue =>
        Object.values(TONGUES).find(({ countries }) => words(countries).includes(countryCode)) ?? TONGUES.african
);

const placesOf = remembering((countryCode) => {
    const { stems, placeEndings } = tongueOf(countryCode);
    const places = words(stems).flatMap((stem) => words(placeEndings).map((ending) => stem + ending));
    return new Dice('places', countryCode).shuffled(places);
});

/** No two of a country's clubs share a name: should the places run out, each gets a second kind of club. */
export function clubName(countryCode: string, number: number): string {
    const places = placesOf(countryCode);
    const place = places[number % places.length];
    const patterns = tongueOf(countryCode).clubs.split(',');
    const pattern = new Dice('club', countryCode, place).below(patterns.length) + Math.floor(number / places.length);
    return patterns[pattern % patterns.length].replace('*', place);
}

/** As many different names as are asked for. */
export function peopleNames(countryCode: string, count: number, dice: Dice): string[] {
    const { givenNames, stems, surnameEndings } = tongueOf(countryCode);
    const [given, roots, endings] = [givenNames, stems, surnameEndings].map(words);
    const names = new Set<string>();
    while (names.size < count) names.add(`${dice.pick(given)} ${dice.pick(roots)}${dice.pick(endings)}`);
    return [...names];
}
