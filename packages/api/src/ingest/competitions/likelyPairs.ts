import { addTo, distinct, groupBy } from '../../utils/collections';
import { isClubWord, spellingKey } from '../teams/names';
import type { NamedLeague } from './namedLeagues';

export type LeaguePair = [NamedLeague, NamedLeague];

/** A word that the teams of more leagues share, such as a capital's name, is too common to pair leagues by. */
const MOST_LEAGUES_TO_A_WORD = 30;
const SHORTEST_WORD = 3;
const SHARE_OF_TEAMS = 0.3;

/** The pairs that might be one competition, each in the order of `named`: a good share of the one's teams have a word of the other's. */
export function likelyPairs(named: NamedLeague[]): LeaguePair[] {
    if (named.every(({ isListed }) => isListed)) return [];
    const teamsOf = named.map(({ matches }) => {
        const names = new Set<string>();
        for (const { home, away } of matches) names.add(home.name).add(away.name);
        return [...names].map(tellingWords);
    });
    const byWord = new Map<string, number[]>();
    teamsOf.forEach((teams, position) => distinct(teams.flat()).forEach((word) => addTo(byWord, word, position)));

    const pairs = new Map<number, LeaguePair>();
    teamsOf.forEach((teams, position) => {
        const lists = teams.map((words) =>
            words.map((word) => byWord.get(word)!).filter(({ length }) => length <= MOST_LEAGUES_TO_A_WORD)
        );
        const hits = lists.flatMap((ofTeam) => distinct(ofTeam.flat()));
        groupBy(hits, (other) => other).forEach(({ length }, other) => {
            if (other === position || length < SHARE_OF_TEAMS * teams.length) return;
            const [first, second] = [Math.min(position, other), Math.max(position, other)];
            pairs.set(first * named.length + second, [named[first], named[second]]);
        });
    });
    return [...pairs].sort(([one], [other]) => one - other).map(([, pair]) => pair);
}

function tellingWords(name: string): string[] {
    return spellingKey(name)
        .split(' ')
        .filter((word) => word.length >= SHORTEST_WORD && !isClubWord(word));
}
