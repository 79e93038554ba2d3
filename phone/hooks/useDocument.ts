import type { DocumentProblem, FileEntry } from '@nfa/common';
import { useCallback, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { OpenDocument, type DocumentState } from '@/lib/services/documents/openDocument';

interface DocumentControls {
    state: DocumentState;
    reload: () => void;
    report: (problem: DocumentProblem) => void;
}

export function useDocument(entry: FileEntry): DocumentControls {
    const opened = useMemo(() => new OpenDocument(entry), [entry]);
    useEffect(() => {
        opened.load();
        return () => opened.close();
    }, [opened]);
    const report = useCallback((problem: DocumentProblem) => opened.report(problem), [opened]);
    return { state: useStore(opened.store), reload: () => opened.load(), report };
}
