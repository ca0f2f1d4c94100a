import {
    createContext,
    useContext,
    useEffect,
    useLayoutEffect,
    useReducer,
    useState,
    type PropsWithChildren,
    type ReactElement,
} from 'react';
import { Modal, StyleSheet, View, type ModalProps } from 'react-native';

/** In milliseconds: the longest pause within a double tap. */
const DOUBLE_TAP_GAP = 350;

/** iOS turns the screen upright for a modal that does not list the others. */
const ORIENTATIONS: ModalProps['supportedOrientations'] = ['portrait', 'portrait-upside-down', 'landscape'];

/** Covers its parent for a moment, to take the second half of a double tap. */
function TapShield(): ReactElement | null {
    const [raised, setRaised] = useState(true);
    useEffect(() => {
        const timer = setTimeout(() => setRaised(false), DOUBLE_TAP_GAP);
        return () => clearTimeout(timer);
    }, []);
    return raised ? <View testID="tap-shield" collapsable={false} style={styles.shield} /> : null;
}

const RaiseShieldContext = createContext<() => void>(() => undefined);

/** Gives a function that shields the screen for a moment: for a tap after which something else lies under the finger. */
export const useTapShield = (): (() => void) => useContext(RaiseShieldContext);

/** Shields the screens within it whenever an overlay has just closed. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
    const [raisings, raiseShield] = useReducer((count: number) => count + 1, 0);
    return (
        <RaiseShieldContext value={raiseShield}>
            {children}
            {raisings > 0 && <TapShield key={raisings} />}
        </RaiseShieldContext>
    );
}

/**
 * The platform's modal, which holds the focus and takes the back button, open for as long as it is rendered.
 * A double tap that opens or closes it counts once: the second tap never lands on what has come to lie under the finger.
 */
export function Overlay({ children, ...props }: ModalProps): ReactElement {
    const raiseShield = useTapShield();
    useLayoutEffect(() => raiseShield, [raiseShield]);
    return (
        <Modal statusBarTranslucent navigationBarTranslucent supportedOrientations={ORIENTATIONS} {...props}>
            {children}
            <TapShield />
        </Modal>
    );
}

const styles = StyleSheet.create({
    shield: { position: 'absolute', inset: 0, zIndex: 2 },
});
