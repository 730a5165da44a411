import { createContext, useContext } from 'react';

export const StoresContext = createContext(null);

export default function useStores() {
    return useContext(StoresContext);
}
