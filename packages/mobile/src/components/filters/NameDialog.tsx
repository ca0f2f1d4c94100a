import { MAX_NAME_LENGTH, MAX_SAVED_FILTERS, tidyName, validateName, type Filter, type NamedFilter } from '@football-filter/shared';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSnackbar } from '@/hooks/useSnackbar';
import { selectTakenNames } from '@/state/filters/filtersSlice';
import { saveFilter, type SaveRefusal } from '@/state/filters/filterThunks';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { space, tabular } from '@/styles';
import { ActionButton, AppDialog, DialogInput, InlineNote, MutedText } from '../common';

interface NameDialogProps {
    title: string;
    /** Its name is the one offered. */
    filter: NamedFilter;
    /** The saved filter that this one replaces. */
    replacesId?: string;
    onSaved(saved: Filter): void;
    onDismiss(typedName: string): void;
}

/** Asks for a filter's name and saves it. Whatever goes wrong, it stays open and says why. */
export function NameDialog({ title, filter, replacesId, onSaved, onDismiss }: NameDialogProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const tell = useSnackbar();
    const takenNames = useAppSelector((state) => selectTakenNames(state, replacesId));
    const [refusal, setRefusal] = useState<SaveRefusal | null>(null);
    const [typedName, setTypedName] = useState(filter.name);
    const saving = useRef(false);

    const name = tidyName(typedName);
    // An empty field is no mistake until Save is pressed.
    const problem = refusal ?? (name === '' ? null : validateName(name, takenNames));

    const save = async (): Promise<void> => {
        if (saving.current) return;
        saving.current = true;
        const saved = await dispatch(saveFilter({ ...filter, name }, replacesId));
        saving.current = false;
        if (typeof saved === 'string') return setRefusal(saved);
        tell(t('filters.saved', { name }));
        onSaved(saved);
    };

    const dismiss = (): void => onDismiss(typedName);
    const rename = (text: string): void => {
        setRefusal(null);
        setTypedName(text);
    };

    return (
        <AppDialog
            title={title}
            onDismiss={dismiss}
            actions={
                <>
                    <ActionButton mode="text" label={t('common.cancel')} onPress={dismiss} />
                    <ActionButton label={t('builder.save')} onPress={save} />
                </>
            }
        >
            <View style={styles.field}>
                <DialogInput
                    label={t('filters.name')}
                    value={typedName}
                    error={problem?.startsWith('name')}
                    onChangeText={rename}
                    onSubmitEditing={save}
                    submitBehavior="submit"
                    enterKeyHint="done"
                    autoFocus
                />
                <MutedText style={styles.length}>{`${Array.from(name).length}/${MAX_NAME_LENGTH}`}</MutedText>
                {problem && (
                    <InlineNote
                        tone="fail"
                        message={t(`filters.refusals.${problem}`, { maxLength: MAX_NAME_LENGTH, maxFilters: MAX_SAVED_FILTERS })}
                    />
                )}
            </View>
        </AppDialog>
    );
}

const styles = StyleSheet.create({
    field: { gap: space.xs },
    length: { ...tabular, alignSelf: 'flex-end' },
});
