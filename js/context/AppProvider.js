import {createContext, useContext, useMemo} from 'react';
import {useStore} from 'zustand';

const AppContext = createContext(null);

/** Provides what the entry point passed in, and the session manager that was built from it. */
export function AppProvider({platform, config, sessionManager, children}) {
  const value = useMemo(() => ({platform, config, sessionManager}), [platform, config, sessionManager]);
  return <AppContext.Provider value={value}>{children}</AppContext.Provider>;
}

export function usePlatform() {
  return useContext(AppContext).platform;
}

/** @returns {{apiUrl: string}} */
export function useConfig() {
  return useContext(AppContext).config;
}

/** @returns {ReturnType<import('../auth/sessionManager').createSessionManager>} */
export function useSessionManager() {
  return useContext(AppContext).sessionManager;
}

/** @returns {import('../auth/sessionManager').Session} */
export function useSession() {
  return useStore(useSessionManager().sessionStore);
}
