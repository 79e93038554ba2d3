import { DOCUMENT_PROBLEMS, type FileEntry } from '@nfa/common';
import { useLayoutEffect, type ReactElement } from 'react';
import { OfficeView } from '@/components/documents/OfficeView';
import { PdfView } from '@/components/documents/PdfView';
import { TextView } from '@/components/documents/TextView';
import { FailureView } from '@/components/ui/FailureView';
import { HeaderActions } from '@/components/ui/HeaderActions';
import { IconButton } from '@/components/ui/IconButton';
import { Loading } from '@/components/ui/Loading';
import { Placeholder } from '@/components/ui/Placeholder';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useDocument } from '@/hooks/useDocument';
import { formatSize } from '@/lib/format';
import { openIn } from '@/lib/services/openIn';
import type { ScreenProps } from '@/navigation/routes';

export type DocumentParams = { entry: FileEntry };

export default function DocumentScreen({ route, navigation }: ScreenProps<'Document'>): ReactElement {
    const { entry } = route.params;
    const { state, reload, report } = useDocument(entry);

    useLayoutEffect(() => {
        navigation.setOptions({
            title: entry.name,
            headerRight: () => (
                <HeaderActions>
                    <IconButton icon="openIn" label="Open in" onPress={() => void openIn(entry)} />
                </HeaderActions>
            ),
        });
    }, [navigation, entry]);

    switch (state.is) {
        case 'loading':
            return (
                <>
                    {state.receivedBytes > 0 && (
                        <ProgressBar label="Downloading" fraction={state.receivedBytes / entry.size} />
                    )}
                    <Loading />
                </>
            );
        case 'failed':
            return <FailureView failure={state.failure} onRetry={reload} />;
        case 'refused':
            return (
                <Placeholder
                    icon={state.problem === 'password_protected' ? 'lock' : 'file'}
                    title={DOCUMENT_PROBLEMS[state.problem]}
                    message={`Another app may be able to open it (${formatSize(entry.size)}).`}
                    action={{ label: 'Open in', onPress: () => void openIn(entry) }}
                />
            );
        case 'pdf':
            return <PdfView uri={state.uri} onProblem={report} />;
        case 'text':
            return <TextView text={state.text} />;
        default: {
            const source = 'uri' in state ? { uri: state.uri } : { html: state.text };
            return <OfficeView title={entry.name} source={source} onError={() => report('damaged')} />;
        }
    }
}
