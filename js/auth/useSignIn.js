import {useState} from 'react';
import {usePlatform, useSessionManager} from '../context';
import {strings} from '../strings';

const CONNECTION_ERROR_CODES = ['network_error', 'timeout'];

export function useSignIn() {
  const {googleSignIn} = usePlatform();
  const sessionManager = useSessionManager();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function signIn() {
    setIsSigningIn(true);
    setErrorMessage(null);
    try {
      const idToken = await googleSignIn.requestIdToken();
      if (idToken) {
        await sessionManager.signIn(idToken);
      }
    } catch (error) {
      setErrorMessage(
        CONNECTION_ERROR_CODES.includes(error.code) ? strings.auth.connectionFailed : strings.auth.signInFailed,
      );
    } finally {
      setIsSigningIn(false);
    }
  }

  return {signIn, isSigningIn, errorMessage};
}
