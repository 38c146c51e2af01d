import {useState} from 'react';

/**
 * @template Record
 * @param {Record | undefined} liveRecord
 * @returns {Record | undefined} `liveRecord`, or its last version after a deletion, so that a form keeps the typed text
 *   on screen and Save reports the deletion.
 */
export function useLastKnownRecord(liveRecord) {
  const [record, setRecord] = useState(liveRecord);
  if (liveRecord && liveRecord !== record) {
    setRecord(liveRecord);
  }
  return record;
}
