import {GoogleSignin, isSuccessResponse} from '@react-native-google-signin/google-signin';

/** @param {{webClientId: string, iosClientId: string}} clientIds `webClientId` becomes the audience of the ID token. */
export function createGoogleSignIn(clientIds) {
  GoogleSignin.configure(clientIds);

  return {
    /** @returns {Promise<string | null>} The ID token, or null when the user cancels. */
    async requestIdToken() {
      await GoogleSignin.hasPlayServices();
      // Without this, Android signs in to the previous account instead of showing the chooser.
      await GoogleSignin.signOut();
      const response = await GoogleSignin.signIn();
      return isSuccessResponse(response) ? response.data.idToken : null;
    },
  };
}
