import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { Slideshow, type Slide, type SlideshowState } from '@/lib/services/photos/slideshow';
import { useSetting } from './useSetting';

interface RunningSlideshow extends SlideshowState {
    isPaused: boolean;
    togglePause: () => void;
    restart: () => void;
}

export function useSlideshow(deviceId: string, from: string | undefined): RunningSlideshow {
    const order = useSetting('photoSort');
    const intervalSec = useSetting('slideshowIntervalSec');
    const [slideshow, setSlideshow] = useState(() => new Slideshow());
    const [isPaused, setIsPaused] = useState(false);
    const [expired, setExpired] = useState<Slide | null>(null);
    const state = useStore(slideshow.store);
    const { shown, upcoming } = state;

    useEffect(() => {
        const closed = new AbortController();
        void slideshow.run({ deviceId, order, from }, closed.signal);
        return () => closed.abort();
    }, [slideshow, deviceId, order, from]);

    useEffect(() => {
        if (isPaused || !shown) return;
        const timer = setTimeout(() => setExpired(shown), intervalSec * 1000);
        return () => clearTimeout(timer);
    }, [shown, isPaused, intervalSec]);

    useEffect(() => {
        if (upcoming && expired === shown && !isPaused) slideshow.advance();
    }, [slideshow, shown, upcoming, expired, isPaused]);

    // While music keeps the app alive in a pocket, the show would go on using data.
    useEffect(() => {
        const subscription = AppState.addEventListener('change', (appState) => {
            if (appState === 'background') setIsPaused(true);
        });
        return () => subscription.remove();
    }, []);

    return {
        ...state,
        isPaused,
        togglePause: () => setIsPaused(!isPaused),
        restart: () => setSlideshow(new Slideshow()),
    };
}
