import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
import { useIsShort } from '@/hooks/useIsShort';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Icon } from './Icon';

interface PlaceholderProps {
    icon: IconName;
    title: string;
    /** What to do next. */
    message?: string;
    action?: Action;
    children?: ReactNode;
}

/** Fills a screen that is empty or has failed, and scrolls where large text or a keyboard leaves it too little room. */
export function Placeholder({ icon, title, message, action, children }: PlaceholderProps): ReactElement {
    const { colors } = useTheme();
    const isShort = useIsShort();
    return (
        <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.placeholder}
        >
            {!isShort && (
                <View style={[styles.disc, { backgroundColor: colors.sheet }]}>
                    <Icon name={icon} size={36} tone="muted" />
                </View>
            )}
            <AppText role="heading" variant="heading" centered style={styles.text}>
                {title}
            </AppText>
            {message ? (
                <AppText tone="muted" centered style={styles.text}>
                    {message}
                </AppText>
            ) : null}
            {action && <Button {...action} style={styles.action} />}
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    placeholder: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 24 },
    disc: { width: 76, height: 76, borderRadius: 38, alignItems: 'center', justifyContent: 'center', marginBottom: 8 },
    text: { width: '100%', maxWidth: 340 },
    action: { marginTop: 12, minWidth: 132 },
});
