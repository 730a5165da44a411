import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

export default function useServices() {
    return useContext(ServicesContext);
}
