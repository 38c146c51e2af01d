import {useState} from 'react';
import {isConnectionError} from '../api/ApiError';
import {usePlatform, useSessionManager} from '../context';
import {strings} from '../strings';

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
      setErrorMessage(isConnectionError(error) ? strings.auth.connectionFailed : strings.auth.signInFailed);
    } finally {
      setIsSigningIn(false);
    }
  }

  return {signIn, isSigningIn, errorMessage};
}
