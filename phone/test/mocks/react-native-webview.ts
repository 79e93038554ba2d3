/** A host component, whose props and events tests can reach. */
export const WebView = 'WebView';
