import { FlashList } from '@shopify/flash-list';
import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Loading } from '@/components/ui/Loading';
import { useTheme } from '@/hooks/useTheme';
import type { PdfViewProps } from './PdfView';

/** Pages are drawn at twice their size on the screen, for zooming, up to this. */
const MOST_PIXELS_WIDE = 2000;

async function openPdf(url: string, parser: Worker): Promise<PDFDocumentProxy> {
    // Loaded with the first PDF, since pdf.js is large.
    const { getDocument, GlobalWorkerOptions } = await import('pdfjs-dist');
    GlobalWorkerOptions.workerPort = parser;
    return getDocument({ data: await (await fetch(url)).arrayBuffer() }).promise;
}

function PdfPage({ pdf, pageNumber }: { pdf: PDFDocumentProxy; pageNumber: number }): ReactElement {
    const canvasRef = useRef<HTMLCanvasElement>(null);
    const [aspectRatio, setAspectRatio] = useState(Math.SQRT1_2);
    useEffect(() => {
        const draw = async (canvas: HTMLCanvasElement): Promise<void> => {
            const page = await pdf.getPage(pageNumber);
            const pixelsWide = Math.min(canvas.clientWidth * window.devicePixelRatio * 2, MOST_PIXELS_WIDE);
            const viewport = page.getViewport({ scale: pixelsWide / page.getViewport({ scale: 1 }).width });
            Object.assign(canvas, { width: viewport.width, height: viewport.height });
            setAspectRatio(viewport.width / viewport.height);
            await page.render({ canvas, viewport }).promise;
        };
        // Closing the document rejects whatever is still being drawn.
        if (canvasRef.current) draw(canvasRef.current).catch(() => undefined);
    }, [pdf, pageNumber]);
    return (
        <View style={[styles.page, { aspectRatio }]}>
            <canvas key={pageNumber} ref={canvasRef} role="img" aria-label={`Page ${pageNumber} of ${pdf.numPages}`} />
        </View>
    );
}

export function PdfView({ uri, onProblem }: PdfViewProps): ReactElement {
    const { colors } = useTheme();
    const [pdf, setPdf] = useState<PDFDocumentProxy>();
    useEffect(() => {
        const parser = new Worker(new URL('./pdfParser', window.location.href));
        openPdf(uri, parser).then(setPdf, ({ name }: Error) =>
            onProblem(name === 'PasswordException' ? 'password_protected' : 'damaged'),
        );
        return () => parser.terminate();
    }, [uri, onProblem]);

    if (!pdf) return <Loading />;
    return (
        <FlashList
            data={Array.from({ length: pdf.numPages }, (_, index) => index + 1)}
            renderItem={({ item }) => <PdfPage pdf={pdf} pageNumber={item} />}
            tabIndex={0}
            style={{ backgroundColor: colors.sheet }}
        />
    );
}

const styles = StyleSheet.create({
    page: { width: '100%', maxWidth: 900, alignSelf: 'center', marginTop: 8, overflow: 'hidden' },
});
