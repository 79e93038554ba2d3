import type { ReactElement, ReactNode } from 'react';
import { PageFrame } from '@/components/app/PageFrame';
import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { ViewerStatusBar } from '@/components/ui/ViewerStatusBar';
import { ViewerThemeContext } from '@/hooks/useTheme';

interface LayoutProps {
    children: ReactNode;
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
            <ViewerStatusBar />
            {children}
        </ViewerThemeContext>
    );
}
