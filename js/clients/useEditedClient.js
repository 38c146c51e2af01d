import {useState} from 'react';
import {useClient} from '../context';

/**
 * @param {string} [clientId]
 * @returns {import('../Types').Client | undefined} The live client. Its last version outlives a deletion, so that a
 *   form keeps the typed text on screen and Save reports it.
 */
export function useEditedClient(clientId) {
  const liveClient = useClient(clientId);
  const [client, setClient] = useState(liveClient);
  if (liveClient && liveClient !== client) {
    setClient(liveClient);
  }
  return client;
}
