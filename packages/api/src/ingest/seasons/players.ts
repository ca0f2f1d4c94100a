import { compareText, foldText } from '@football-filter/shared';
import { nameKey } from '../../catalogue';
import { groupBy } from '../../utils/collections';
import type { PlayerRecord } from '../records';
import type { LeaguePlayer } from '../served/leagueRecords';
import { ownTeamId, type Placed } from './placed';

type Row = Placed<PlayerRecord>;

/** Each player once for each team, with each figure from the highest source that gives it. */
export function combinePlayers(rows: Row[], season: string): LeaguePlayer[] {
    const identified = groupBy(rows, (row) => (row.record.providerId ? `${ownTeamId(row)} ${row.record.providerId}` : row));
    const namesakes = groupBy(identified.values(), ([row]) => `${ownTeamId(row)} ${initialAndSurname(row.record.name)}`);

    const players = [...namesakes.values()].flatMap(tellApart).map((person) => {
        const figure = (key: 'goals' | 'assists' | 'yellowCards'): number | null =>
            person.find(({ record }) => record[key] !== null)?.record[key] ?? null;
        const [goals, assists, yellowCards] = [figure('goals'), figure('assists'), figure('yellowCards')];
        return { season, name: person[0].record.name, teamId: ownTeamId(person[0]), goals, assists, yellowCards };
    });
    return players.sort((one, other) => compareText(one.teamId, other.teamId) || compareText(one.name, other.name));
}

/** Another kind of source may write `E. Haaland` for `Erling Haaland`. */
function initialAndSurname(name: string): string {
    return `${foldText(name)[0]} ${nameKey(name.split(' ').at(-1)!)}`;
}

function tellApart(namesakes: Row[][]): Row[][] {
    const people: Row[][] = [];
    for (const rows of namesakes) {
        const person = people.find((known) => known.every((row) => mayBeOnePerson(row, rows[0])));
        if (person) person.push(...rows);
        else people.push(rows);
    }
    return people;
}

function mayBeOnePerson(one: Row, other: Row): boolean {
    if (one.record.providerId && other.record.providerId) return false;
    return one.source.kind !== other.source.kind || nameKey(one.record.name) === nameKey(other.record.name);
}
