import { shrink, type ShrinkJob, type ShrinkOutcome } from './shrink.ts';

process.on('message', ([id, job]: [number, ShrinkJob]) => {
    void shrink(job)
        .catch((): ShrinkOutcome => ({ refusal: 'damaged' }))
        .then((outcome) => process.send?.([id, outcome]));
});
process.on('disconnect', () => process.exit());
