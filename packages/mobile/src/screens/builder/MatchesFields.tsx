import { scopeOf, scopesFor, venuesFor, type Criterion, type CriterionProblems } from '@football-filter/shared';
import { useCallback, type Dispatch, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { draftActions, type DraftEdit } from '@/state/builder/draft';
import { windowSteps } from '@/state/builder/steps';
import { VenueChoice, type ChangeCriterion } from './choices';
import { Field, FieldRow } from './Field';
import { ProblemNote } from './ProblemNote';
import { ScopeChoice } from './ScopeChoice';
import { Stepper } from './Stepper';

interface MatchesFieldsProps {
    criterion: Criterion;
    problems: CriterionProblems;
    change: ChangeCriterion;
    edit: Dispatch<DraftEdit>;
}

/** Which matches are read. A choice of one is left out, unless a link has brought another. */
export function MatchesFields({ criterion, problems, change, edit }: MatchesFieldsProps): ReactElement {
    const { t } = useTranslation();
    const { subject, venue, window } = criterion;
    const scope = scopeOf(criterion);
    const scopes = scopesFor(subject);
    const label = t(scope === 'season' ? 'builder.fewest' : 'builder.window');
    const typeWindow = useCallback((value: number) => edit(draftActions.windowTyped(value)), [edit]);
    const fitWindow = useCallback(() => change({}), [change]);

    return (
        <>
            <FieldRow problem={problems.window ?? problems.venue}>
                <Field label={label}>
                    <Stepper
                        {...windowSteps(criterion)}
                        label={label}
                        value={window}
                        invalid={!!problems.window}
                        onChange={typeWindow}
                        onLeave={fitWindow}
                    />
                </Field>
                {(venuesFor(subject).length > 1 || problems.venue) && (
                    <Field label={t('builder.venue')}>
                        <VenueChoice subject={subject} value={venue} change={change} />
                    </Field>
                )}
            </FieldRow>
            {(scopes.length > 1 || problems.scope) && <ScopeChoice value={scope} scopes={scopes} change={change} />}
            {problems.scope && <ProblemNote problem={problems.scope} />}
        </>
    );
}
