import {createContext, useContext, useEffect, useState} from 'react';
import {usePlatform} from '../context';
import {useTheme} from '../theme';

const SetDarkScreenCountContext = createContext(() => {});

/** Makes the status bar's content light in the dark theme, and while any caller of `useLightStatusBar` is mounted. */
export function StatusBarProvider({children}) {
  const {logger, statusBar} = usePlatform();
  const {dark} = useTheme();
  const [darkScreenCount, setDarkScreenCount] = useState(0);
  const isLight = dark || darkScreenCount > 0;

  useEffect(() => {
    statusBar.setLightContent(isLight).catch(error => logger.logError('set status bar style', error));
  }, [isLight, logger, statusBar]);

  return <SetDarkScreenCountContext value={setDarkScreenCount}>{children}</SetDarkScreenCountContext>;
}

/** For a screen that is dark in both themes. */
export function useLightStatusBar() {
  const setDarkScreenCount = useContext(SetDarkScreenCountContext);
  useEffect(() => {
    setDarkScreenCount(count => count + 1);
    return () => setDarkScreenCount(count => count - 1);
  }, [setDarkScreenCount]);
}
