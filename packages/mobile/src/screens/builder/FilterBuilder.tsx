import { freeName, MAX_CRITERIA, nameForCopy, validateFilter } from '@football-filter/shared';
import { router } from 'expo-router';
import { useEffect, useMemo, useReducer, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { FormPage, InlineNote, ScreenTitle, SectionHeading } from '@/components/common';
import { NameDialog } from '@/components/filters/NameDialog';
import { useRunFilter } from '@/components/filters/useRunFilter';
import { ShareDialog } from '@/components/sharing/ShareDialog';
import { draftReducer, queryOf, startDraft } from '@/state/builder/draft';
import { selectTakenNames } from '@/state/filters/filtersSlice';
import { sameQuery } from '@/state/filters/sameQuery';
import { useAppSelector } from '@/state/hooks';
import { AddCriterion } from './AddCriterion';
import { BuilderFooter } from './BuilderFooter';
import { CriterionCard } from './CriterionCard';
import { LiveCount } from './LiveCount';
import { ProblemNote } from './ProblemNote';
import { ScopePanel } from './ScopePanel';
import { useLeaveGuard } from './useLeaveGuard';
import { useLiveCounts } from './useLiveCounts';
import { useRevealOpenCard } from './useRevealOpenCard';
import type { StartingPoint } from './useStartingPoint';

export function FilterBuilder({ origin, filter: original, id }: StartingPoint): ReactElement {
    const { t } = useTranslation();
    const run = useRunFilter();
    const replacesId = origin === 'saved' ? id : undefined;
    const takenNames = useAppSelector((state) => selectTakenNames(state, replacesId));

    const [draft, edit] = useReducer(draftReducer, original, startDraft);
    const [name] = useState(() => (origin === 'template' ? nameForCopy : freeName)(original.name, takenNames));
    const [step, setStep] = useState<'editing' | 'naming' | 'sharing' | 'saved'>('editing');
    const [footerHeight, setFooterHeight] = useState(0);
    const [page, onShownAt] = useRevealOpenCard(draft.cards[0]?.id);

    const query = queryOf(draft);
    const problems = validateFilter(query);
    const counts = useLiveCounts(draft);
    const changed = !sameQuery(query, original);
    const invalid = problems.length > 0;
    const full = draft.cards.length >= MAX_CRITERIA;
    const criteriaProblem = problems.find(({ field }) => field === 'criteria');
    // An edited template or link is no longer what its name says.
    const current = { ...query, name: changed && origin !== 'saved' ? '' : original.name };

    useLeaveGuard(changed && step !== 'saved');
    useEffect(() => {
        if (step === 'saved') router.dismissTo('/');
    }, [step]);

    const share = useMemo(
        () => ({ icon: 'share-variant-outline', label: t('sharing.share'), onPress: () => setStep('sharing') }),
        [t]
    );
    const runDraft = (): void => {
        Keyboard.dismiss();
        run({ ...current, id });
    };

    return (
        <>
            <ScreenTitle
                title={original.name || t(origin === 'link' ? 'sharing.sharedFilter' : 'filters.new')}
                action={invalid ? undefined : share}
            />
            <FormPage ref={page} footerHeight={footerHeight}>
                {origin === 'template' && <InlineNote message={t('builder.fromTemplate')} />}
                {origin === 'link' && <InlineNote icon="link-variant" message={t('builder.fromLink')} />}
                {criteriaProblem && <ProblemNote problem={criteriaProblem.code} />}
                {draft.cards.map((card, position) => (
                    <CriterionCard
                        key={card.id}
                        card={card}
                        position={position}
                        open={card.id === draft.openId}
                        canCopy={!full}
                        canRemove={draft.cards.length > 1}
                        passing={counts.alone[card.id] ?? null}
                        candidates={counts.candidates}
                        edit={edit}
                        onShownAt={onShownAt}
                    />
                ))}
                <AddCriterion full={full} edit={edit} />
                <SectionHeading title={t('builder.scope')} />
                <ScopePanel
                    typedDays={draft.typedDays}
                    daysProblem={problems.find(({ field }) => field === 'daysAhead')?.code}
                    leagueIds={draft.leagueIds}
                    edit={edit}
                />
            </FormPage>
            <BuilderFooter disabled={invalid} onSave={() => setStep('naming')} onRun={runDraft} onHeight={setFooterHeight}>
                <LiveCount counts={counts} daysAhead={query.daysAhead} problem={problems[0]} />
            </BuilderFooter>

            {step === 'naming' && (
                <NameDialog
                    title={t('builder.saveTitle')}
                    filter={{ ...query, name }}
                    replacesId={replacesId}
                    onSaved={() => setStep('saved')}
                    onDismiss={() => setStep('editing')}
                />
            )}
            {step === 'sharing' && <ShareDialog filter={current} onDismiss={() => setStep('editing')} />}
        </>
    );
}
