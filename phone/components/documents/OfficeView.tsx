import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

export interface OfficeViewProps {
    title: string;
    /** The device's preview or, on iOS, the local file itself. */
    source: { html: string } | { uri: string };
    onError: () => void;
}

const OWN_CONTENT = /^(about|data|file|x-apple-ql-id):/;

export function OfficeView({ title, source, onError }: OfficeViewProps): ReactElement {
    return (
        <WebView
            aria-label={title}
            source={source}
            javaScriptEnabled={false}
            // The library opens any address off this list in the browser, without asking the callback below.
            originWhitelist={['*']}
            onShouldStartLoadWithRequest={({ url }) => OWN_CONTENT.test(url)}
            setSupportMultipleWindows={false}
            allowsLinkPreview={false}
            onError={onError}
            // The system ends a web view that takes too much memory, which leaves it blank.
            onContentProcessDidTerminate={onError}
            onRenderProcessGone={onError}
        />
    );
}
