import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import type { IconName } from '@/constants/icons';
import { GUTTER, TOUCH_TARGET } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The action drops under the text when it would leave it less room than this. */
const NARROWEST_TEXT = 160;
const LOOKS = {
    info: { ground: 'sheet', text: 'text', mark: 'muted', link: 'accent', icon: 'info' },
    warning: { ground: 'sheet', text: 'text', mark: 'warning', link: 'accent', icon: 'warning' },
    danger: { ground: 'danger', text: 'page', mark: 'page', link: 'page', icon: 'warning' },
} as const;

interface BannerProps extends Pick<ViewProps, 'style'> {
    message: string;
    detail?: string;
    tone?: keyof typeof LOOKS;
    icon?: IconName;
    action?: Action;
}

export function Banner({ message, detail, tone = 'info', icon, action, style }: BannerProps): ReactElement {
    const { colors } = useTheme();
    const { fontScale } = useWindowDimensions();
    const look = LOOKS[tone];
    return (
        <View role="alert" aria-live="polite" style={[styles.banner, { backgroundColor: colors[look.ground] }, style]}>
            <Icon name={icon ?? look.icon} size={20} tone={look.mark} />
            <View style={styles.body}>
                <View style={[styles.texts, { flexBasis: NARROWEST_TEXT * fontScale }]}>
                    <AppText variant="detail" weight="medium" tone={look.text}>
                        {message}
                    </AppText>
                    {detail ? (
                        <AppText variant="caption" tone={look.text}>
                            {detail}
                        </AppText>
                    ) : null}
                </View>
                {action && (
                    <Touchable onPress={action.onPress} disabled={action.isBusy} style={styles.action}>
                        <AppText variant="detail" weight="semibold" tone={look.link} centered>
                            {action.label}
                        </AppText>
                    </Touchable>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        minHeight: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: GUTTER,
        borderRadius: 16,
    },
    body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12 },
    texts: { flexGrow: 1, flexShrink: 1, paddingVertical: 10 },
    action: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
});
