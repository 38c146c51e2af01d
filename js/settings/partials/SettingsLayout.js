import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollContent} from '../../components/ScrollContent';
import {Text} from '../../components/Text';

/** @param {{title: string, footer?: import('react').ReactNode, children: import('react').ReactNode}} props */
export function SettingsLayout({title, footer, children}) {
  return (
    <Screen>
      <ScreenHeader />
      <ScrollContent>
        <Text role="heading" variant="screenTitle">
          {title}
        </Text>
        {children}
      </ScrollContent>
      {footer}
    </Screen>
  );
}
