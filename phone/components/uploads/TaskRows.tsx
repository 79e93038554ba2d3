import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { ScreenList } from '@/components/ui/ScreenList';
import type { UploadLane } from '@/lib/services/uploads/uploadLane';
import { TaskRow } from './TaskRow';

const ROWS_AT_A_TIME = 100;

interface TaskRowsProps {
    lane: UploadLane;
    /** Backup would only queue a cancelled photo again at its next run. */
    canCancel: boolean;
    header?: ReactElement;
    empty?: ReactElement;
}

export function TaskRows({ lane, canCancel, header, empty }: TaskRowsProps): ReactElement {
    const [limit, setLimit] = useState(ROWS_AT_A_TIME);
    // Rows move only when the counts change. Each follows its own progress.
    useStore(lane.tasks.store, ({ counts }) => counts);
    const ids = lane.tasks.firstIds(limit);
    return (
        <ScreenList
            data={ids}
            keyExtractor={(id) => id}
            renderItem={({ item }) => <TaskRow lane={lane} id={item} canCancel={canCancel} />}
            ListHeaderComponent={header}
            ListEmptyComponent={empty}
            // The list must not scroll after a row that has finished and moved to its foot.
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={() => setLimit(ids.length + ROWS_AT_A_TIME)}
        />
    );
}
