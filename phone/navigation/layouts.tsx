import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { PageFrame } from '@/components/app/PageFrame';
import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { ViewerThemeContext } from '@/hooks/useTheme';

interface LayoutProps {
    children: ReactNode;
}

function LightStatusBar(): ReactElement | null {
    return useIsFocused() ? <StatusBar style="light" /> : null;
}

/** A screen that throws leaves its header and the tabs working. */
export function pageLayout({ children }: LayoutProps): ReactElement {
    return (
        <PageFrame>
            <ErrorBoundary>{children}</ErrorBoundary>
        </PageFrame>
    );
}

export function viewerLayout({ children }: LayoutProps): ReactElement {
    return (
        <ViewerThemeContext value>
            <LightStatusBar />
            {children}
        </ViewerThemeContext>
    );
}
