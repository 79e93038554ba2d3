import { Component, type ReactNode } from 'react';
import { FailureView } from '@/components/ui/FailureView';
import { Failure } from '@/lib/services/api/failure';

interface Caught {
    failure: Failure | null;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, Caught> {
    override state: Caught = { failure: null };

    static getDerivedStateFromError(error: unknown): Caught {
        return { failure: Failure.from(error) };
    }

    override render(): ReactNode {
        const { failure } = this.state;
        if (!failure) return this.props.children;
        return <FailureView failure={failure} onRetry={() => this.setState({ failure: null })} />;
    }
}
