import { createContext, useContext } from 'react';

const PlatformContext = createContext(null);

/** `platform` holds one implementation of each interface in context/interfaces/. */
export function PlatformProvider({ platform, children }) {
  return <PlatformContext value={platform}>{children}</PlatformContext>;
}

export const usePlatform = () => useContext(PlatformContext);
