import { useStore } from 'zustand';
import { tierAt } from '../rules/access.js';
import useNow from './useNow.js';
import useStores from './useStores.js';

export default function useIsPro() {
    return tierAt(useStore(useStores().entitlement), useNow()) === 'pro';
}
