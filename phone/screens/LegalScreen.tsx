export type LegalParams = { text: 'privacy' | 'terms' } | undefined;

export default function LegalScreen(): null {
    return null;
}
