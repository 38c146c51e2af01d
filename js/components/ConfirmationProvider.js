import {createContext, useCallback, useContext, useState} from 'react';
import {strings} from '../strings';
import {Button} from './Button';
import {Sheet} from './Sheet';
import {Text} from './Text';

/**
 * @typedef {object} ConfirmationOptions
 * @property {string} title
 * @property {string} message Says what will be lost.
 * @property {string} confirmLabel
 * @property {string} [cancelLabel]
 * @property {string} [icon]
 * @property {boolean} [isDestructive]
 */

const ConfirmationContext = createContext(null);

export function ConfirmationProvider({children}) {
  // The request outlives isVisible, so that the sheet keeps its text while it closes.
  const [request, setRequest] = useState(null);
  const [isVisible, setIsVisible] = useState(false);

  const requestConfirmation = useCallback(
    options =>
      new Promise(resolve => {
        setRequest({...options, resolve});
        setIsVisible(true);
      }),
    [],
  );

  function resolveRequest(isConfirmed) {
    setIsVisible(false);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <Sheet
          isVisible={isVisible}
          title={request.title}
          icon={request.icon}
          tone={request.isDestructive ? 'error' : 'primary'}
          onDismiss={() => resolveRequest(false)}>
          <Text color="onSurfaceVariant">{request.message}</Text>
          <Button
            label={request.confirmLabel}
            variant={request.isDestructive ? 'destructive' : 'primary'}
            onPress={() => resolveRequest(true)}
          />
          <Button
            label={request.cancelLabel ?? strings.common.cancel}
            variant="tonal"
            onPress={() => resolveRequest(false)}
          />
        </Sheet>
      )}
    </ConfirmationContext>
  );
}

/** @returns {(options: ConfirmationOptions) => Promise<boolean>} Opens the sheet and resolves with the answer. */
export function useConfirmation() {
  return useContext(ConfirmationContext);
}
