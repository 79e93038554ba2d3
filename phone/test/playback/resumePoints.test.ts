import { ResumePoints } from '@/lib/services/playback/resumePoints';

const video = (number: number, size = 1) => ({ deviceId: 'D', path: `/${number}.mp4`, size });

async function restored(accountId: string) {
    await new Promise(setImmediate);
    const points = new ResumePoints(accountId);
    await points.restore();
    return points;
}

test('places are kept for the latest 200 videos, for their account and their file alone', async () => {
    const points = await restored('first');
    for (let number = 0; number <= 200; number++) points.note(video(number), { positionSec: 30, durationSec: 60 });

    const again = await restored('first');
    expect([0, 1, 200].map((number) => again.positionOf(video(number)))).toEqual([0, 30, 30]);
    expect(again.positionOf(video(200, 2))).toBe(0);
    expect((await restored('second')).positionOf(video(200))).toBe(0);
});
