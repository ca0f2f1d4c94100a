import { SUBJECTS, type Subject } from '@football-filter/shared';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, Segments } from '@/components/common';
import type { ChangeCriterion } from './choices';

const TEAMS = ['home', 'away'] as const;

const FURTHER_ICONS: Record<Exclude<Subject, 'home' | 'away'>, string> = {
    both: 'set-center',
    either: 'set-all',
    combined: 'plus',
    mean: 'division',
    homeLead: 'home-plus-outline',
    awayLead: 'bus',
    headToHead: 'sword-cross',
    referee: 'whistle-outline',
    league: 'trophy-outline',
};

const isFurther = (subject: Subject): subject is keyof typeof FURTHER_ICONS => subject in FURTHER_ICONS;

/** The two teams at hand, and every other subject one tap further. */
export const SubjectChoice = memo(function SubjectChoice({
    value,
    change,
}: {
    value: Subject;
    change: ChangeCriterion;
}): ReactElement {
    const { t } = useTranslation();
    const [choosing, setChoosing] = useState(false);
    return (
        <>
            <Segments<Subject>
                quiet
                label={t('builder.subject')}
                options={TEAMS.map((team) => ({ value: team, label: t(`builder.subjects.${team}`) }))}
                value={value}
                onChange={(subject) => change({ subject })}
                more={{
                    label: isFurther(value) ? t(`builder.subjects.${value}`) : t('builder.more'),
                    onPress: () => setChoosing(true),
                }}
            />
            {choosing && (
                <ActionSheet
                    title={t('builder.subject')}
                    items={SUBJECTS.filter(isFurther).map((subject) => ({
                        label: t(`builder.subjects.${subject}`),
                        detail: t(`builder.subjectDetails.${subject}`),
                        icon: FURTHER_ICONS[subject],
                        selected: subject === value,
                        onPress: () => change({ subject }),
                    }))}
                    onClose={() => setChoosing(false)}
                />
            )}
        </>
    );
});
