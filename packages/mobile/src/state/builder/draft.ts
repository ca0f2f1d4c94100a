import {
    changeCriterion,
    forOtherTeam,
    fromShownNumber,
    MAX_CRITERIA,
    newCriterion,
    validateDraftCriterion,
    type Criterion,
    type FilterQuery,
} from '@football-filter/shared';
import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

export interface DraftCard {
    id: string;
    criterion: Criterion;
    /** Heads the open card while a number is half typed, since a shorter sentence would move the field. */
    lastValid: Criterion;
}

export interface Draft {
    cards: DraftCard[];
    /** The one card that shows its controls. */
    openId: string | null;
    /** Like every number of a draft, `NaN` while its field holds no number. */
    daysAhead: number;
    leagueIds: string[];
    /** How often a card could not be added, since the filter was full. */
    refusals: number;
}

const cardOf = (criterion: Criterion): DraftCard => ({ id: nanoid(), criterion, lastValid: criterion });

export const needsFixing = (criterion: Criterion): boolean => Object.keys(validateDraftCriterion(criterion)).length > 0;

/** Opens the card that needs attention, or the only one. Several valid ones start folded, as an overview. */
export function startDraft({ criteria, daysAhead, leagueIds }: FilterQuery): Draft {
    const cards = criteria.map(cardOf);
    const open = cards.length === 1 ? cards[0] : cards.find(({ criterion }) => needsFixing(criterion));
    return { cards, openId: open?.id ?? null, daysAhead, leagueIds, refusals: 0 };
}

export function queryOf({ cards, daysAhead, leagueIds }: Draft): FilterQuery {
    return { criteria: cards.map(({ criterion }) => criterion), daysAhead, leagueIds };
}

function insert(draft: Draft, card: DraftCard, position: number): void {
    if (draft.cards.length >= MAX_CRITERIA) {
        draft.refusals++;
        return;
    }
    draft.cards.splice(position, 0, card);
    draft.openId = card.id;
}

/** A reducer that acts on the open card. */
function editing<Payload>(edit: (card: DraftCard, payload: Payload, draft: Draft) => void) {
    return (draft: Draft, { payload }: PayloadAction<Payload>): void => {
        const card = draft.cards.find(({ id }) => id === draft.openId);
        if (!card) return;
        edit(card, payload, draft);
        if (!needsFixing(card.criterion)) card.lastValid = card.criterion;
    };
}

function copying(change: (criterion: Criterion) => Criterion): ReturnType<typeof editing<void>> {
    return editing((card, _payload, draft) => insert(draft, cardOf(change(card.criterion)), draft.cards.indexOf(card) + 1));
}

/** Each builder on the stack has a draft of its own, so this runs in `useReducer` and not in the store. */
export const { reducer: draftReducer, actions: draftActions } = createSlice({
    name: 'draft',
    initialState: startDraft({ criteria: [], daysAhead: NaN, leagueIds: [] }),
    reducers: {
        cardToggled(draft, { payload: id }: PayloadAction<string>) {
            draft.openId = draft.openId === id ? null : id;
        },
        cardAdded(draft, { payload: change }: PayloadAction<Partial<Criterion>>) {
            insert(draft, cardOf(changeCriterion(newCriterion(), change)), draft.cards.length);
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

        criterionChanged: editing<Partial<Criterion>>((card, change) => {
            card.criterion = changeCriterion(card.criterion, change);
        }),
        thresholdTyped: editing<number>((card, shown) => {
            card.criterion = changeCriterion(card.criterion, { threshold: fromShownNumber(card.criterion, shown) });
        }),
        /** Taken as it is, so that the 1 on the way to 10 is not corrected under the user's fingers. */
        windowTyped: editing<number>((card, window) => {
            card.criterion = { ...card.criterion, window };
        }),
        conditionReset: editing<void>((card) => {
            const { perMatchComparator, perMatchValue } = changeCriterion(
                { ...card.criterion, aggregation: 'avg' },
                { aggregation: 'count' }
            );
            card.criterion = { ...card.criterion, perMatchComparator, perMatchValue };
        }),

        daysEntered(draft, { payload: daysAhead }: PayloadAction<number>) {
            draft.daysAhead = daysAhead;
        },
        leaguesChosen(draft, { payload: leagueIds }: PayloadAction<string[]>) {
            draft.leagueIds = leagueIds;
        },
        /** Ticks the leagues, or clears them if all are ticked. */
        leaguesToggled(draft, { payload: ids }: PayloadAction<string[]>) {
            const chosen = new Set(draft.leagueIds);
            const clears = ids.every((id) => chosen.has(id));
            for (const id of ids) chosen[clears ? 'delete' : 'add'](id);
            draft.leagueIds = [...chosen];
        },
    },
});

export type DraftEdit = ReturnType<(typeof draftActions)[keyof typeof draftActions]>;
