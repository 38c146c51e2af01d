import {createContext, useCallback, useContext, useState} from 'react';
import {CombineTextsSheet} from './CombineTextsSheet';

const OpenSheetContext = createContext(null);

/** Holds `CombineTextsSheet` outside the screens, so that its text outlasts a rotation, a move and a delete. */
export function CombineTextsProvider({children}) {
  const [sheet, setSheet] = useState(null);
  const openSheet = useCallback(props => setSheet(previousSheet => ({props, key: (previousSheet?.key ?? 0) + 1})), []);
  return (
    <OpenSheetContext value={openSheet}>
      {children}
      {sheet && <CombineTextsSheet key={sheet.key} {...sheet.props} />}
    </OpenSheetContext>
  );
}

/** @returns {(props: import('react').ComponentProps<typeof CombineTextsSheet>) => void} Opens the sheet. */
export function useCombineTextsSheet() {
  return useContext(OpenSheetContext);
}
