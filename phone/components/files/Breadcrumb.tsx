import { pathSegments, ROOT_PATH } from '@nfa/common';
import { Fragment, useRef, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { GUTTER, TOUCH_TARGET } from '@/constants/layout';

const CRUMB_PADDING = 4;

interface BreadcrumbProps {
    path: string;
    onOpen: (path: string) => void;
}

export function Breadcrumb({ path, onOpen }: BreadcrumbProps): ReactElement {
    const strip = useRef<ComponentRef<typeof ScrollView>>(null);
    const segments = pathSegments(path);
    const showEnd = (): void => strip.current?.scrollToEnd({ animated: false });
    return (
        <ScrollView
            ref={strip}
            horizontal
            role="navigation"
            aria-label="Folder path"
            showsHorizontalScrollIndicator={false}
            onContentSizeChange={showEnd}
            onLayout={showEnd}
            style={styles.strip}
            contentContainerStyle={styles.crumbs}
        >
            {['All files', ...segments].map((name, depth) => (
                <Fragment key={depth}>
                    {depth > 0 && <Icon name="chevronRight" size={16} tone="muted" />}
                    <Touchable
                        onPress={() => onOpen(ROOT_PATH + segments.slice(0, depth).join('/'))}
                        style={styles.crumb}
                    >
                        <AppText
                            variant="detail"
                            weight={depth === segments.length ? 'semibold' : 'medium'}
                            tone={depth === segments.length ? 'text' : 'muted'}
                            centered
                            numberOfLines={1}
                        >
                            {name}
                        </AppText>
                    </Touchable>
                </Fragment>
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    strip: { flexGrow: 0, flexShrink: 0 },
    crumbs: { alignItems: 'center', paddingHorizontal: GUTTER - CRUMB_PADDING },
    crumb: {
        minWidth: TOUCH_TARGET,
        maxWidth: 220,
        minHeight: TOUCH_TARGET,
        justifyContent: 'center',
        paddingHorizontal: CRUMB_PADDING,
    },
});
