import {Text} from '../../../components/Text';

/** The heading of the control panel. It stays on one line with large text, to leave the height to the controls. */
export function PanelTitle({style, children}) {
  return (
    <Text role="heading" variant="cardTitle" isCentered numberOfLines={1} adjustsFontSizeToFit style={style}>
      {children}
    </Text>
  );
}
