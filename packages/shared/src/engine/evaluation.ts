import { isValidCriterion, joinsTwoTeams, modeOf, rangeOf, readsTwoTeams, type Criterion, type FixtureSide } from '../filters';
import { findMeasure } from '../measures';
import type { FixtureColumns, Positions } from './fixtureColumns';
import { Histories } from './histories';
import { partsOf, type Part } from './parts';
import { eitherWithin, itemsAt, itemsWithin, within } from './positions';
import { RecentlyUsed } from './recentlyUsed';
import { scorerKeyOf } from './values/matchScorer';
import { readMatchValues } from './values/matchValues';
import { TableFinder } from './values/tables';
import { readTableValues } from './values/tableValues';
import { joinerOf } from './values/twoTeams';
import type { SeasonTotals } from './values/valueLoops';

const UNREAD = Infinity;

/** A part's values by position. */
interface ValueColumn {
    values: Float64Array;
    /** The last positions that were all read, which spares checking them, or any part of them, again. */
    readAt: Positions | null;
}

/** All that decides a part's values. The comparator and threshold only judge them, so editing those costs nothing. */
function keyOf({ subject, venue, scope, criterion }: Part): string {
    const mode = modeOf(criterion);
    return `${subject} ${scorerKeyOf(criterion)}` + (mode === 'table' ? '' : ` ${mode} ${venue} ${scope} ${criterion.window}`);
}

/** Criteria's values for some fixtures, each worked out when it is first needed. No value is `NaN`, which fails every comparison. */
export class Evaluation {
    readonly tables: TableFinder;
    private readonly columns = new RecentlyUsed<ValueColumn>();
    private readonly seasonTotals = new RecentlyUsed<SeasonTotals>();

    constructor(
        readonly fixtures: FixtureColumns,
        readonly histories = new Histories(fixtures)
    ) {
        this.tables = new TableFinder(fixtures);
    }

    /** Those of the candidates that meet every criterion. Each is dropped at the first that it fails. */
    matching(criteria: readonly Criterion[], candidates: Positions): Positions {
        return criteria.reduce((remaining, criterion) => this.passing(criterion, remaining, candidates), candidates);
    }

    /** The same as items, given one for each position. A last criterion of one part is judged in the pass that picks them. */
    matchingItems<Item>(criteria: readonly Criterion[], candidates: Positions, items: Item[]): Item[] {
        const last = criteria[criteria.length - 1];
        const hasOnePart = last && !readsTwoTeams(last.subject) && isValidCriterion(last);
        if (!hasOnePart) return itemsAt(this.matching(criteria, candidates), items);

        const remaining = this.matching(criteria.slice(0, -1), candidates);
        const values = this.valuesOfValid(last, remaining, candidates);
        return itemsWithin(remaining, values, rangeOf(last.comparator, last.threshold), items);
    }

    /** The numbers that are compared with the threshold, by position, filled in at these positions at least. */
    valuesOf(criterion: Criterion, positions: Positions): Float64Array {
        return isValidCriterion(criterion) ? this.valuesOfValid(criterion, positions, positions) : this.filledWith(NaN);
    }

    /** The same for each of its parts. */
    partValuesOf(criterion: Criterion, positions: Positions): Float64Array[] {
        const isValid = isValidCriterion(criterion);
        return partsOf(criterion).map((part) => (isValid ? this.valuesOfPart(part, positions, positions) : this.filledWith(NaN)));
    }

    private passing(criterion: Criterion, positions: Positions, candidates: Positions): Positions {
        if (!isValidCriterion(criterion)) return new Int32Array(0);
        const { subject } = criterion;
        const [least, most] = rangeOf(criterion.comparator, criterion.threshold);
        if (joinsTwoTeams(subject)) return within(positions, this.valuesOfValid(criterion, positions, candidates), least, most);

        const parts = partsOf(criterion);
        if (subject !== 'either') {
            return parts.reduce((left, part) => within(left, this.valuesOfPart(part, left, candidates), least, most), positions);
        }
        const [home, away] = parts.map((part) => this.valuesOfPart(part, positions, candidates));
        return eitherWithin(positions, home, away, least, most);
    }

    private filledWith(value: number): Float64Array {
        return new Float64Array(this.fixtures.matches.length).fill(value);
    }

    private valuesOfValid(criterion: Criterion, positions: Positions, candidates: Positions): Float64Array {
        const [first, second] = partsOf(criterion).map((part) => this.valuesOfPart(part, positions, candidates));
        if (!readsTwoTeams(criterion.subject)) return first;

        const join = joinerOf(criterion.subject, criterion);
        const joined = new Float64Array(first.length);
        for (let at = 0, { length } = positions; at < length; at++) {
            const position = positions[at];
            joined[position] = join(first[position], second[position]);
        }
        return joined;
    }

    /** The positions are some or all of the `candidates`. */
    private valuesOfPart(part: Part, positions: Positions, candidates: Positions): Float64Array {
        const column = this.columns.get(keyOf(part), () => ({ values: this.filledWith(UNREAD), readAt: null }));
        const { values, readAt } = column;
        if (readAt === candidates) return values;

        this.read(part, readAt ? within(positions, values, UNREAD, UNREAD) : positions, values);
        column.readAt = positions;
        return values;
    }

    private read(part: Part, positions: Positions, values: Float64Array): void {
        const { fixtures } = this;
        const measure = findMeasure(part.criterion.measureKey)!;
        if (positions.length === 0) return;
        if (measure.kind === 'table') {
            readTableValues(part.subject as FixtureSide, measure, fixtures, this.tables, positions, values);
        } else {
            const seasonTotals = this.seasonTotals.get(scorerKeyOf(part.criterion), () => new Map());
            readMatchValues(part, measure, fixtures, { histories: this.histories.of(part), seasonTotals }, positions, values);
        }
    }
}
