import {useState} from 'react';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollContent} from '../../components/ScrollContent';
import {Text} from '../../components/Text';

const TITLE_SCROLL_OFFSET = 40;

/** @param {{title: string, footer?: import('react').ReactNode, children: import('react').ReactNode}} props */
export function SettingsLayout({title, footer, children}) {
  const [isTitleInHeader, setIsTitleInHeader] = useState(false);
  return (
    <Screen>
      <ScreenHeader title={isTitleInHeader ? title : undefined} />
      <ScrollContent onScroll={event => setIsTitleInHeader(event.nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)}>
        <Text role="heading" variant="screenTitle">
          {title}
        </Text>
        {children}
      </ScrollContent>
      {footer}
    </Screen>
  );
}
