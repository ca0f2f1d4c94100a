import {
    forOtherTeam,
    isValidCriterion,
    modeOf,
    newCriterion,
    parseTypedNumber,
    withAggregation,
    withMeasure,
    type Aggregation,
    type Criterion,
    type FilterQuery,
    type MeasureKey,
    type Subject,
} from '@football-filter/shared';
import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

export type NumberField = 'window' | 'perMatchValue' | 'threshold';

export interface DraftCard {
    id: string;
    criterion: Criterion;
    /** Numbers exactly as they were entered, so that "2," or "-" stays on screen while the criterion holds what it means. */
    typed: Partial<Record<NumberField, string>>;
}

export interface Draft {
    cards: DraftCard[];
    /** The one card that shows its controls. */
    openId: string | null;
    typedDays: string;
    leagueIds: string[];
}

type Choices = Partial<Pick<Criterion, 'venue' | 'comparator' | 'perMatchComparator'>>;

const cardOf = (criterion: Criterion): DraftCard => ({ id: nanoid(), criterion, typed: {} });

/** Opens the card that needs attention, or the only one. Several valid ones start folded, as an overview. */
export function startDraft({ criteria, daysAhead, leagueIds }: FilterQuery): Draft {
    const cards = criteria.map(cardOf);
    const open = cards.length === 1 ? cards[0] : cards.find(({ criterion }) => !isValidCriterion(criterion));
    return { cards, openId: open?.id ?? null, typedDays: String(daysAhead), leagueIds };
}

export function queryOf({ cards, typedDays, leagueIds }: Draft): FilterQuery {
    return { criteria: cards.map(({ criterion }) => criterion), daysAhead: parseTypedNumber(typedDays), leagueIds };
}

function type(card: DraftCard, field: NumberField, text: string): void {
    card.typed[field] = text;
    card.criterion[field] = parseTypedNumber(text);
}

/** Takes a criterion's starting values, except in the `kept` fields, where what the user entered stands. */
function restart(card: DraftCard, criterion: Criterion, kept: NumberField[]): void {
    const { typed } = card;
    Object.assign(card, { criterion, typed: {} });
    for (const field of kept) {
        const text = typed[field];
        if (text !== undefined) type(card, field, text);
    }
}

function insert(draft: Draft, card: DraftCard, position: number): void {
    draft.cards.splice(position, 0, card);
    draft.openId = card.id;
}

/** A reducer that acts on the open card. */
function editing<Payload>(edit: (card: DraftCard, payload: Payload, draft: Draft) => void) {
    return (draft: Draft, { payload }: PayloadAction<Payload>): void => {
        const card = draft.cards.find(({ id }) => id === draft.openId);
        if (card) edit(card, payload, draft);
    };
}

function copying(change: (criterion: Criterion) => Criterion): ReturnType<typeof editing<void>> {
    return editing((card, _payload, draft) => {
        const copy = { ...cardOf(change(card.criterion)), typed: { ...card.typed } };
        insert(draft, copy, draft.cards.indexOf(card) + 1);
    });
}

/** Each builder on the stack has a draft of its own, so this runs in `useReducer` and not in the store. */
export const { reducer: draftReducer, actions: draftActions } = createSlice({
    name: 'draft',
    initialState: { cards: [], openId: null, typedDays: '', leagueIds: [] } as Draft,
    reducers: {
        cardToggled(draft, { payload: id }: PayloadAction<string>) {
            draft.openId = draft.openId === id ? null : id;
        },
        cardAdded(draft, { payload: measureKey }: PayloadAction<MeasureKey>) {
            insert(draft, cardOf(withMeasure(newCriterion(), measureKey)), draft.cards.length);
        },
        cardDuplicated: copying((criterion) => ({ ...criterion })),
        cardMirrored: copying(forOtherTeam),
        cardRemoved: editing<void>((card, _payload, draft) => {
            draft.cards.splice(draft.cards.indexOf(card), 1);
            draft.openId = null;
        }),
        cardPutBack(draft, { payload }: PayloadAction<{ card: DraftCard; position: number }>) {
            insert(draft, payload.card, payload.position);
        },

        /** A team read at its own venue takes the venue along: the hosts at home become the visitors away. */
        subjectChosen: editing<Subject>(({ criterion }, subject) => {
            if (criterion.venue === criterion.subject) criterion.venue = subject;
            criterion.subject = subject;
        }),
        measureChosen: editing<MeasureKey>((card, measureKey) => {
            if (measureKey === card.criterion.measureKey) return;
            const criterion = withMeasure(card.criterion, measureKey);
            restart(card, criterion, modeOf(criterion) === 'table' ? [] : ['window']);
        }),
        aggregationChosen: editing<Aggregation>((card, aggregation) => {
            if (aggregation === card.criterion.aggregation) return;
            const { comparator } = card.criterion;
            restart(card, { ...withAggregation(card.criterion, aggregation), comparator }, ['window', 'threshold']);
        }),
        conditionReset: editing<void>((card) => {
            const { perMatchComparator, perMatchValue } = withAggregation(card.criterion, 'count');
            Object.assign(card.criterion, { perMatchComparator, perMatchValue });
        }),
        optionChosen: editing<Choices>(({ criterion }, choices) => {
            Object.assign(criterion, choices);
        }),
        numberEntered: editing<{ field: NumberField; text: string }>((card, { field, text }) => type(card, field, text)),

        daysEntered(draft, { payload: text }: PayloadAction<string>) {
            draft.typedDays = text;
        },
        leaguesChosen(draft, { payload: leagueIds }: PayloadAction<string[]>) {
            draft.leagueIds = leagueIds;
        },
    },
});

export type DraftEdit = ReturnType<(typeof draftActions)[keyof typeof draftActions]>;
