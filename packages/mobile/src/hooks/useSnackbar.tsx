import { createContext, useCallback, useContext, useState, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { centredColumn } from '@/styles';

interface SnackbarAction {
    label: string;
    onPress(): void;
}

type Tell = (message: string, action?: SnackbarAction) => void;

const SnackbarContext = createContext<Tell>(() => {
    throw new Error('useSnackbar needs its provider');
});

export function useSnackbar(): Tell {
    return useContext(SnackbarContext);
}

export function SnackbarProvider({ children }: PropsWithChildren): ReactElement {
    const [notice, setNotice] = useState<{ message: string; action?: SnackbarAction }>();
    const tell = useCallback<Tell>((message, action) => setNotice({ message, action }), []);

    return (
        <SnackbarContext value={tell}>
            {children}
            {notice && (
                <Snackbar
                    key={notice.message}
                    visible
                    duration={Snackbar.DURATION_SHORT}
                    action={notice.action}
                    onDismiss={() => setNotice(undefined)}
                    wrapperStyle={styles.aboveBars}
                >
                    {notice.message}
                </Snackbar>
            )}
        </SnackbarContext>
    );
}

const styles = StyleSheet.create({
    // Clear of the tab bar with a floating button over it, and of the builder's footer.
    aboveBars: { ...centredColumn, bottom: 132 },
});
