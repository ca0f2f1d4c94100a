import { MAX_CRITERIA, validateDraft } from '@football-filter/shared';
import { router } from 'expo-router';
import { useCallback, useDeferredValue, useEffect, useMemo, useReducer, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { FormPage, InlineNote } from '@/components/common';
import { SaveFilterDialog } from '@/components/filters/SaveFilterDialog';
import { useRunFilter } from '@/components/filters/useRunFilter';
import { useLookBack } from '@/components/runs/useLookBack';
import { ShareDialog } from '@/components/sharing/ShareDialog';
import { AppHeader } from '@/components/shell/AppHeader';
import { useSnackbar } from '@/hooks/useSnackbar';
import { draftReducer, queryOf, startDraft } from '@/state/builder/draft';
import { AddCriterion } from './AddCriterion';
import { BuilderFooter, MOST_FOOTER_HEIGHT } from './BuilderFooter';
import { CriterionCard } from './CriterionCard';
import { FixturesPanel } from './FixturesPanel';
import { LiveCount } from './LiveCount';
import { ProblemNote } from './ProblemNote';
import { useDraftOrigin } from './useDraftOrigin';
import { useLeaveGuard } from './useLeaveGuard';
import { useLiveCounts } from './useLiveCounts';
import { useRevealOpenCard } from './useRevealOpenCard';
import type { StartingPoint } from './useStartingPoint';

export function FilterBuilder(start: StartingPoint): ReactElement {
    const { t } = useTranslation();
    const tell = useSnackbar();
    const run = useRunFilter();
    const lookBack = useLookBack();

    const [draft, edit] = useReducer(draftReducer, start.filter, startDraft);
    const [step, setStep] = useState<'editing' | 'naming' | 'sharing' | 'saved'>('editing');
    const [typedName, setTypedName] = useState<string>();
    const [page, onShownAt] = useRevealOpenCard(draft.cards[0]?.id);

    // An open card fills a phone's screen, so the panel under it can wait for the first paint.
    const painted = useDeferredValue(true, draft.openId === null);

    const query = useMemo(() => queryOf(draft), [draft]);
    const { origin, filter, unsaved, current } = useDraftOrigin(start, query);
    const counts = useLiveCounts(draft);
    const problems = validateDraft(query);
    const invalid = problems.length > 0;
    const criteriaProblem = problems.find(({ field }) => field === 'criteria');

    useLeaveGuard(unsaved && step !== 'saved');
    useEffect(() => {
        if (step === 'saved') router.dismissTo('/');
    }, [step]);
    useEffect(() => {
        if (draft.refusals > 0) tell(t('builder.full', { maxCriteria: MAX_CRITERIA }));
    }, [draft.refusals, t, tell]);

    // The header's and the footer's actions stay the same through every edit, since new ones would redraw the navigator.
    const latest = useRef({ filter: current, run, lookBack });
    useEffect(() => {
        latest.current = { filter: current, run, lookBack };
    });
    const open = useCallback((screen: 'run' | 'lookBack'): void => {
        Keyboard.dismiss();
        latest.current[screen](latest.current.filter);
    }, []);
    const runDraft = useCallback(() => open('run'), [open]);
    const askForName = useCallback(() => setStep('naming'), []);
    const actions = useMemo(
        () => [
            { icon: 'history', label: t('filters.lookBack'), disabled: invalid, onPress: () => open('lookBack') },
            { icon: 'share-variant-outline', label: t('sharing.share'), disabled: invalid, onPress: () => setStep('sharing') },
        ],
        [invalid, open, t]
    );

    return (
        <>
            <AppHeader title={filter.name || t(origin === 'link' ? 'sharing.sharedFilter' : 'filters.new')} actions={actions} />
            <FormPage ref={page} footerHeight={MOST_FOOTER_HEIGHT}>
                {origin === 'template' && <InlineNote message={t('builder.fromTemplate')} />}
                {origin === 'link' && <InlineNote icon="link-variant" message={t('builder.fromLink')} />}
                {criteriaProblem && <ProblemNote problem={criteriaProblem} />}
                {draft.cards.map((card, position) => (
                    <CriterionCard
                        key={card.id}
                        card={card}
                        position={position}
                        open={card.id === draft.openId}
                        canRemove={draft.cards.length > 1}
                        passing={counts.alone[card.id] ?? null}
                        candidates={counts.candidates}
                        edit={edit}
                        onShownAt={onShownAt}
                    />
                ))}
                <AddCriterion full={draft.cards.length >= MAX_CRITERIA} edit={edit} />
                {painted && (
                    <FixturesPanel
                        daysAhead={draft.daysAhead}
                        daysInvalid={problems.some(({ field }) => field === 'daysAhead')}
                        leagueIds={draft.leagueIds}
                        edit={edit}
                    />
                )}
            </FormPage>
            <BuilderFooter disabled={invalid} onSave={askForName} onRun={runDraft}>
                <LiveCount counts={counts} daysAhead={draft.daysAhead} problem={problems[0]} />
            </BuilderFooter>

            {step === 'naming' && (
                <SaveFilterDialog
                    filter={current}
                    typedName={typedName}
                    onSaved={() => setStep('saved')}
                    onDismiss={(name) => {
                        setTypedName(name);
                        setStep('editing');
                    }}
                />
            )}
            {step === 'sharing' && <ShareDialog filter={current} onDismiss={() => setStep('editing')} />}
        </>
    );
}
