import {createContext, useContext, useState} from 'react';
import {CombineTextsSheet} from './CombineTextsSheet';

const OpenSheetContext = createContext(null);

/**
 * Holds the `CombineTextsSheet` of `record`, so that its text survives when `children` are replaced.
 *
 * @param {{entity: import('../Types').Entity, record: import('../Types').StoredRecord}} props
 */
export function CombineTextsProvider({entity, record, children}) {
  const [request, setRequest] = useState({openCount: 0, supersededValue: null});
  const {openCount, supersededValue} = request;
  return (
    <OpenSheetContext value={value => setRequest({openCount: openCount + 1, supersededValue: value})}>
      {children}
      {supersededValue && (
        <CombineTextsSheet key={openCount} entity={entity} record={record} supersededValue={supersededValue} />
      )}
    </OpenSheetContext>
  );
}

/** @returns {(supersededValue: {id: string, field: string, value: string}) => void} Opens the sheet with both texts. */
export function useCombineTextsSheet() {
  return useContext(OpenSheetContext);
}
