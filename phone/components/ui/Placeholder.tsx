import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/icons';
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

/** Fills a screen that is empty or has failed. */
export function Placeholder({ icon, title, message, action, children }: PlaceholderProps): ReactElement {
    const { colors } = useTheme();
    return (
        <View style={styles.placeholder}>
            <View style={[styles.disc, { backgroundColor: colors.sheet }]}>
                <Icon name={icon} size={36} tone="muted" />
            </View>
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
        </View>
    );
}

const styles = StyleSheet.create({
    placeholder: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 24 },
    disc: { width: 76, height: 76, borderRadius: 38, alignItems: 'center', justifyContent: 'center', marginBottom: 8 },
    text: { width: '100%', maxWidth: 340 },
    action: { marginTop: 12, minWidth: 132 },
});
