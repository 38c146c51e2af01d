import {TouchableRipple} from 'react-native-paper';

/** A button surface with the platform's press feedback, clipped to its radius. Takes the props of `Pressable`. */
export function Touchable({children, ...pressableProps}) {
  return (
    <TouchableRipple borderless role="button" {...pressableProps}>
      <>{children}</>
    </TouchableRipple>
  );
}
