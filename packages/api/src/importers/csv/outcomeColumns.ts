import { FIGURES } from '@football-filter/shared';
import type { Note } from '../BatchBuilder';
import { UnreadableFile } from '../errors';
import { isBlank, orMissing, readFigure, readOptionalFigure } from '../fields/figures';
import { readMinutes, withGoalMinutes } from '../fields/goalMinutes';
import { asStatusSays, isCalledOff, type Outcome, readOutcome } from '../fields/outcome';
import { readScore, type Score } from '../fields/scores';
import { dropUncollectedZeros } from '../fields/uncollected';
import type { Header, Row } from './table';

const OPTIONAL_FIGURES = FIGURES.filter(({ name }) => name !== 'Goals').flatMap((figure) =>
    (['home', 'away'] as const).map((side) => ({ column: figure[side], label: `${side} ${figure.label}`, range: figure }))
);

/** Results under headings that are not known would pass for fixtures. */
export function checkScoreColumns({ columns, keys, line }: Header): void {
    const [hasHome, hasAway] = ['homeGoals' in columns, 'awayGoals' in columns];
    const hasScore = hasHome || 'score' in columns || 'ending' in columns;
    if (hasHome !== hasAway || (!hasScore && keys.some((key) => /goal|score|gol|tore|buts/.test(key)))) {
        throw new UnreadableFile('the goals of both teams need known headings; name them home_goals and away_goals', line);
    }
}

/** Reads each row's status and figures. */
export function outcomeReader(rows: Row[]): (row: Row, note: Note) => Outcome {
    const figures = OPTIONAL_FIGURES.filter(({ column }) => rows.some((row) => row.get(column) !== ''));
    const hasMinutes = rows.some((row) => !isBlank(row.get('homeGoalMinutes') + row.get('awayGoalMinutes')));

    return (row, note) => {
        // `Postponed` or `P-P` often stands in the place of the score.
        const wordForScore = [row.get('score'), row.get('homeGoals')].find(isCalledOff);
        if (wordForScore) return readOutcome({ figures: {} }, wordForScore, note);

        const written = scoreOf(row, note);
        for (const { column, label, range } of figures) {
            if (row.get(column) !== '') written.figures[column] = readOptionalFigure(row.get(column), label, note, range);
        }
        dropUncollectedZeros(written.figures);

        const status = row.get('status') || (/\d/.test(row.get('ending')) ? '' : row.get('ending'));
        const score = asStatusSays(written, status);
        const minutes =
            hasMinutes && orMissing(() => [row.get('homeGoalMinutes'), row.get('awayGoalMinutes')].map(readMinutes), note);
        return readOutcome(minutes ? withGoalMinutes(score, [minutes[0], minutes[1]], note) : score, status, note);
    };
}

function scoreOf(row: Row, note: Note): Score {
    const score = fullTimeScoreOf(row);
    if (!isBlank(row.get('halfTimeScore'))) {
        const halfTime = orMissing(() => readScore(row.get('halfTimeScore').replace(/^\(|\)$/g, '')).figures, note);
        Object.assign(score.figures, { homeGoalsHT: halfTime?.homeGoals ?? null, awayGoalsHT: halfTime?.awayGoals ?? null });
    }
    return score;
}

function fullTimeScoreOf(row: Row): Score {
    const [home, away] = [row.get('homeGoals'), row.get('awayGoals')];
    // `1 (4)` is a side's goals with its part of the shoot-out.
    if (home.includes('(') && away.includes('(')) return readScore(`${home}-${away}`);
    if (!isBlank(home) || !isBlank(away)) {
        return { figures: { homeGoals: readFigure(home, 'home goals'), awayGoals: readFigure(away, 'away goals') } };
    }
    const written = row.get('score') || (/\d/.test(row.get('ending')) ? row.get('ending') : '');
    return readScore(/^vs?\.?$/i.test(written) ? '' : written);
}
