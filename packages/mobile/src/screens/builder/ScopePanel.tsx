import type { ProblemCode } from '@football-filter/shared';
import { memo, useState, type Dispatch, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { InlineNote, Panel, PickerButton } from '@/components/common';
import { useLeagueChoiceLabel } from '@/hooks/useLeagueChoiceLabel';
import { draftActions, type DraftEdit } from '@/state/builder/draft';
import { DAY_STEPS } from '@/state/builder/steps';
import { useAppSelector } from '@/state/hooks';
import { selectListedLeagues } from '@/state/sync';
import { space } from '@/styles';
import { Field, FieldRow } from './Field';
import { LeaguePicker } from './LeaguePicker';
import { Stepper } from './Stepper';

const { daysEntered, leaguesChosen } = draftActions;

interface ScopePanelProps {
    typedDays: string;
    daysProblem?: ProblemCode;
    leagueIds: string[];
    edit: Dispatch<DraftEdit>;
}

/** Which fixtures the criteria are tried on. */
export const ScopePanel = memo(function ScopePanel({ typedDays, daysProblem, leagueIds, edit }: ScopePanelProps): ReactElement {
    const { t } = useTranslation();
    const [picking, setPicking] = useState(false);
    const listed = useAppSelector(selectListedLeagues);
    const choice = useLeagueChoiceLabel(leagueIds);
    const unlisted = leagueIds.filter((leagueId) => !listed.some(({ id }) => id === leagueId)).length;

    return (
        <Panel style={styles.panel}>
            <FieldRow problem={daysProblem}>
                <Field label={t('builder.days')}>
                    <Stepper
                        whole
                        label={t('builder.days')}
                        value={typedDays}
                        steps={DAY_STEPS}
                        invalid={!!daysProblem}
                        onChange={(text) => edit(daysEntered(text))}
                    />
                </Field>
                <Field label={t('builder.leagues.label')}>
                    <PickerButton label={t('builder.leagues.label')} value={choice} onPress={() => setPicking(true)} />
                </Field>
            </FieldRow>
            {listed.length > 0 && unlisted > 0 && (
                <InlineNote tone="warning" message={t('builder.leagues.unlisted', { count: unlisted })} />
            )}
            {picking && (
                <LeaguePicker
                    leagueIds={leagueIds}
                    onChange={(ids) => edit(leaguesChosen(ids))}
                    onClose={() => setPicking(false)}
                />
            )}
        </Panel>
    );
});

const styles = StyleSheet.create({
    panel: { padding: space.m },
});
