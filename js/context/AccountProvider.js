import {createContext, useContext} from 'react';

const AccountContext = createContext(null);

/** Provides the signed-in account to the screens that need one. */
export function AccountProvider({account, children}) {
  return <AccountContext.Provider value={account}>{children}</AccountContext.Provider>;
}

/** @returns {import('../auth/startAccount').Account} */
export function useAccount() {
  return useContext(AccountContext);
}
