import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BackupLink } from '@/components/backup/BackupLink';
import { Placeholder } from '@/components/ui/Placeholder';
import { QueueHeading } from '@/components/uploads/QueueHeading';
import { TaskRows } from '@/components/uploads/TaskRows';
import { UploadForm } from '@/components/uploads/UploadForm';
import { WithSending } from '@/components/uploads/WithSending';
import { FORM_WIDTH, GUTTER } from '@/constants/layout';
import type { ScreenProps } from '@/navigation/routes';

export type UploadParams = { targetFolder: string } | undefined;

const NOTHING_YET = (
    <Placeholder
        icon="upload"
        title="Nothing to upload yet"
        message="Choose photos, videos or a whole album. They go to the target folder at full quality."
    />
);

export default function UploadScreen({ route }: ScreenProps<'Upload'>): ReactElement {
    const folder = route.params?.targetFolder ?? '/Photos';
    return (
        <View style={styles.page}>
            <WithSending>
                {(sending) => (
                    <TaskRows
                        lane={sending.uploads.lane}
                        canCancel
                        empty={sending.access === 'denied' ? undefined : NOTHING_YET}
                        header={
                            <View style={styles.header}>
                                <UploadForm key={folder} {...sending} initialFolder={folder} />
                                <BackupLink backup={sending.backup} />
                                <QueueHeading lane={sending.uploads.lane} />
                            </View>
                        }
                    />
                )}
            </WithSending>
        </View>
    );
}

const styles = StyleSheet.create({
    page: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: FORM_WIDTH },
    header: { padding: GUTTER, paddingBottom: 8, gap: 24 },
});
