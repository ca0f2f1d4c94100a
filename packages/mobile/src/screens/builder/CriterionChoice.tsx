import { AGGREGATIONS, COMPARATORS, SUBJECTS, VENUES, type Criterion } from '@football-filter/shared';
import type { TFunction } from 'i18next';
import { memo, type Dispatch, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments, type Segment } from '@/components/common';
import { COMPARATOR_SIGNS } from '@/i18n/describeCriterion';
import { draftActions, type DraftEdit } from '@/state/builder/draft';

const { aggregationChosen, optionChosen, subjectChosen } = draftActions;

type Choices = Required<Pick<Criterion, 'subject' | 'aggregation' | 'venue' | 'comparator' | 'perMatchComparator'>>;

interface Choice<Value> {
    options(t: TFunction): Segment<Value>[];
    chosen(value: Value): DraftEdit;
}

const signs: Choice<Choices['comparator']>['options'] = (t) =>
    COMPARATORS.map((value) => ({ value, label: COMPARATOR_SIGNS[value], accessibilityLabel: t(`builder.comparators.${value}`) }));

const CHOICES: { [Field in keyof Choices]: Choice<Choices[Field]> } = {
    subject: { options: (t) => SUBJECTS.map((value) => ({ value, label: t(`builder.subjects.${value}`) })), chosen: subjectChosen },
    aggregation: {
        options: (t) => AGGREGATIONS.map((value) => ({ value, label: t(`builder.aggregations.${value}`) })),
        chosen: aggregationChosen,
    },
    venue: {
        options: (t) => VENUES.map((value) => ({ value, label: t(`builder.venues.${value}`) })),
        chosen: (venue) => optionChosen({ venue }),
    },
    comparator: { options: signs, chosen: (comparator) => optionChosen({ comparator }) },
    perMatchComparator: { options: signs, chosen: (perMatchComparator) => optionChosen({ perMatchComparator }) },
};

interface CriterionChoiceProps<Field extends keyof Choices> {
    field: Field;
    value: Choices[Field];
    label: string;
    edit: Dispatch<DraftEdit>;
}

function FieldSegments<Field extends keyof Choices>({ field, value, label, edit }: CriterionChoiceProps<Field>): ReactElement {
    const { t } = useTranslation();
    const { options, chosen } = CHOICES[field];
    return <Segments quiet label={label} options={options(t)} value={value} onChange={(choice) => edit(chosen(choice))} />;
}

/** One of a criterion's segmented choices. Memoised on plain values, so that typing a number redraws none of them. */
export const CriterionChoice = memo(FieldSegments) as typeof FieldSegments;
