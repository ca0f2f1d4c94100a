import { memo, useCallback, useState, type Dispatch, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { InlineNote, Panel, PickerButton, SectionHeading } from '@/components/common';
import { useLeagueChoiceLabel } from '@/hooks/useLeagueChoiceLabel';
import { draftActions, type DraftEdit } from '@/state/builder/draft';
import { DAY_STEPS } from '@/state/builder/steps';
import { useAppSelector } from '@/state/hooks';
import { selectListedLeagues } from '@/state/sync';
import { space } from '@/styles';
import { Field, FieldRow } from './Field';
import { LeaguePicker } from './LeaguePicker';
import { Stepper } from './Stepper';

const { daysEntered, leaguesChosen, leaguesToggled } = draftActions;

interface FixturesPanelProps {
    daysAhead: number;
    daysInvalid: boolean;
    leagueIds: string[];
    edit: Dispatch<DraftEdit>;
}

const LeaguesField = memo(function LeaguesField({ leagueIds, edit }: Pick<FixturesPanelProps, 'leagueIds' | 'edit'>): ReactElement {
    const { t } = useTranslation();
    const [picking, setPicking] = useState(false);
    const toggle = useCallback((ids: string[]) => edit(leaguesToggled(ids)), [edit]);
    const choice = useLeagueChoiceLabel(leagueIds);
    return (
        <Field label={t('builder.leagues.label')}>
            <PickerButton label={t('builder.leagues.label')} value={choice} onPress={() => setPicking(true)} />
            {picking && (
                <LeaguePicker
                    leagueIds={leagueIds}
                    onChange={(ids) => edit(leaguesChosen(ids))}
                    onToggle={toggle}
                    onClose={() => setPicking(false)}
                />
            )}
        </Field>
    );
});

/** Which fixtures the criteria are tried on. */
export const FixturesPanel = memo(function FixturesPanel({
    daysAhead,
    daysInvalid,
    leagueIds,
    edit,
}: FixturesPanelProps): ReactElement {
    const { t } = useTranslation();
    const listed = useAppSelector(selectListedLeagues);
    const chosen = new Set(leagueIds);
    const unlisted = chosen.size > 0 && listed.length > 0 ? chosen.size - listed.filter(({ id }) => chosen.has(id)).length : 0;
    const enterDays = useCallback((days: number) => edit(daysEntered(days)), [edit]);

    return (
        <>
            <SectionHeading title={t('builder.fixtures')} />
            <Panel style={styles.panel}>
                <FieldRow problem={daysInvalid ? { code: 'daysOutOfRange' } : undefined}>
                    <Field label={t('builder.days')}>
                        <Stepper
                            {...DAY_STEPS}
                            label={t('builder.days')}
                            value={daysAhead}
                            invalid={daysInvalid}
                            onChange={enterDays}
                        />
                    </Field>
                    <LeaguesField leagueIds={leagueIds} edit={edit} />
                </FieldRow>
                {unlisted > 0 && <InlineNote tone="warning" message={t('builder.leagues.unlisted', { count: unlisted })} />}
            </Panel>
        </>
    );
});

const styles = StyleSheet.create({
    panel: { padding: space.m },
});
