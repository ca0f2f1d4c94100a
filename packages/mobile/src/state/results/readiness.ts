import { TEMPLATES, type FilterQuery } from '@football-filter/shared';
import { selectSavedFilters } from '../filters/filtersSlice';
import { selectLeaguePlaces } from '../leagues';
import { selectFormats } from '../preferences/preferencesSlice';
import type { AppThunk, RootState } from '../store';
import { selectSyncProgress } from '../sync';
import { selectOpenedFilter } from './resultsSlice';

/** In milliseconds: long enough for the screen that shows the new leagues to be drawn first. */
const AFTER_PAINT = 300;

const likeliestFilter = (state: RootState): FilterQuery =>
    selectOpenedFilter(state) ?? selectSavedFilters(state)[0] ?? TEMPLATES[0];

/**
 * Does while the user is still reading what the first Results would otherwise wait for, whichever filter it shows:
 * the index, the teams' names, the order of the leagues and the formatters. Each step is a task of its own, so a tap gets between.
 */
export const keepIndexReady =
    (): AppThunk<() => void> =>
    (_dispatch, getState, { clock, football }) => {
        let timer: ReturnType<typeof setTimeout>;

        function* prepare(): Generator<void> {
            const [index, now] = [football.announced(), clock()];
            yield index.prepare(now);
            const filter = likeliestFilter(getState());
            const [first] = index.run(filter, now).matches;
            yield;
            if (first) index.verdict(filter.criteria, first.id, now, first.leagueId);
            selectLeaguePlaces(getState());
            yield;
            const formats = selectFormats(getState());
            const today = { kickoff: now, timeKnown: true };
            [formats.calendarDay, formats.shortDay, formats.kickoff].forEach((format) => format(today));
            [formats.time, formats.moment, formats.number, formats.average].forEach((format) => format(now));
        }

        /** While more leagues are on their way, the index would soon be replaced. */
        function advance(steps: Generator<void>): void {
            if (selectSyncProgress(getState()).waiting === 0 && !steps.next().done) timer = setTimeout(() => advance(steps));
        }

        function prepareSoon(): void {
            clearTimeout(timer);
            timer = setTimeout(() => advance(prepare()), AFTER_PAINT);
        }

        const unsubscribe = football.subscribe(prepareSoon);
        prepareSoon();
        return () => {
            clearTimeout(timer);
            unsubscribe();
        };
    };
