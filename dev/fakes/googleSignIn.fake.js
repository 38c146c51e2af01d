import {AccountChooser} from './AccountChooser';
import {createDevIdToken} from '../createDevIdToken';
import {createPrompt} from './createPrompt';
import {seedAccount} from '../seed/seedAccount';

/**
 * Responds to the Google button with a chooser of test accounts. The entry point renders `SignInSheet`.
 *
 * @param {{apiUrl: string, loadSamplePhoto: (photoIndex: number) => Promise<unknown>}} seedOptions
 */
export function createFakeGoogleSignIn(seedOptions) {
  const {requestAnswer, submitAnswer, useIsPromptOpen} = createPrompt();

  async function requestIdToken() {
    const account = await requestAnswer();
    if (account?.seedData) {
      await seedAccount({...seedOptions, ...account});
    }
    return account && createDevIdToken(account.email);
  }

  function SignInSheet() {
    return <AccountChooser isVisible={useIsPromptOpen()} onSelect={submitAnswer} />;
  }

  return {googleSignIn: {requestIdToken}, SignInSheet};
}
