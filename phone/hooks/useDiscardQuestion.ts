import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirm } from '@/components/ui/dialogs';

/** Asks before leaving a form that holds typed text. */
export function useDiscardQuestion(hasTypedText: boolean): void {
    const navigation = useNavigation();
    usePreventRemove(hasTypedText, ({ data }) => {
        void confirm({ title: 'Discard what you typed?', confirmLabel: 'Discard', isDestructive: true }).then(
            (isConfirmed) => isConfirmed && navigation.dispatch(data.action),
        );
    });
}
