import {Portal} from 'react-native-paper';
import {ConfirmationProvider} from './ConfirmationProvider';
import {SheetBackground} from './Sheet';
import {ToastProvider} from './ToastProvider';

/** Renders the sheets and toasts of `children` above them. */
export function OverlayHost({children}) {
  return (
    <Portal.Host>
      <SheetBackground>
        <ToastProvider>
          <ConfirmationProvider>{children}</ConfirmationProvider>
        </ToastProvider>
      </SheetBackground>
    </Portal.Host>
  );
}
