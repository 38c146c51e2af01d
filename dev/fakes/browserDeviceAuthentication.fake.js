import {Button} from '../../js/components/Button';
import {Sheet} from '../../js/components/Sheet';
import {createPrompt} from './createPrompt';

/** Replaces the phone's biometric prompt with a sheet. The entry point renders `AuthenticationSheet`. */
export function createBrowserDeviceAuthentication() {
  const {requestAnswer, submitAnswer, useIsPromptOpen} = createPrompt();

  function AuthenticationSheet() {
    return (
      <Sheet
        isVisible={useIsPromptOpen()}
        title="Test biometrics"
        icon="fingerprint"
        onDismiss={() => submitAnswer('failed')}>
        <Button label="Recognise me" onPress={() => submitAnswer('authenticated')} />
        <Button label="Don’t recognise me" variant="tonal" onPress={() => submitAnswer('failed')} />
        <Button label="This phone has no passcode" variant="text" onPress={() => submitAnswer('unavailable')} />
      </Sheet>
    );
  }

  return {deviceAuthentication: {authenticateUser: requestAnswer}, AuthenticationSheet};
}
