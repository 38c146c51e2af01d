import {Portal} from 'react-native-paper';
import {ConfirmationProvider} from './ConfirmationProvider';
import {ToastProvider} from './ToastProvider';

/** Renders the sheets and toasts of `children` above them. */
export function OverlayHost({children}) {
  return (
    <Portal.Host>
      <ToastProvider>
        <ConfirmationProvider>{children}</ConfirmationProvider>
      </ToastProvider>
    </Portal.Host>
  );
}
