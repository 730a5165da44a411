import { useStore } from 'zustand';
import useStores from './useStores.js';

export default function useSettings() {
    return useStore(useStores().settings);
}
