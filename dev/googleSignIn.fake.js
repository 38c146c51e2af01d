import {createStore, useStore} from 'zustand';
import {AccountChooser} from './AccountChooser';
import {createDevIdToken} from './createDevIdToken';
import {seedAccount} from './seed/seedAccount';

/**
 * Responds to the Google button with a chooser of test accounts. The entry point renders `SignInSheet`.
 *
 * @param {{apiUrl: string, loadSamplePhoto: (photoIndex: number) => Promise<unknown>}} seedOptions
 */
export function createFakeGoogleSignIn(seedOptions) {
  const requestStore = createStore(() => ({resolveRequest: null}));

  async function requestIdToken() {
    const account = await new Promise(resolveRequest => requestStore.setState({resolveRequest}));
    requestStore.setState({resolveRequest: null});
    if (account?.seedData) {
      await seedAccount({...seedOptions, ...account});
    }
    return account && createDevIdToken(account.email);
  }

  function SignInSheet() {
    const {resolveRequest} = useStore(requestStore);
    return <AccountChooser isVisible={resolveRequest !== null} onSelect={account => resolveRequest?.(account)} />;
  }

  return {googleSignIn: {requestIdToken}, SignInSheet};
}
