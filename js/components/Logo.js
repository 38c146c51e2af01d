import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../theme';

const LOGO_PATH = [
  'M14 29C30 48 64 50 85 30C68 58 28 57 14 29Z',
  'M25.0 40.8Q23.1 48.4 15.9 52.8Q20.3 46.8 22.2 39.1Z',
  'M30.9 44.2Q28.6 53.5 22.7 61.4Q25.6 52.3 27.9 43.1Z',
  'M37.4 46.5Q34.7 57.2 32.0 67.9Q31.6 56.6 34.2 45.9Z',
  'M44.4 47.7Q41.2 60.2 42.9 72.7Q38.0 60.3 41.2 47.7Z',
  'M51.6 47.8Q48.2 62.2 55.1 74.7Q45.1 62.8 48.4 48.4Z',
  'M58.8 46.8Q57.6 62.3 67.5 73.5Q54.7 63.5 55.8 48.0Z',
  'M65.9 44.7Q67.5 60.1 79.2 69.3Q64.8 61.8 63.1 46.4Z',
  'M72.5 41.4Q76.5 54.7 88.1 61.0Q74.1 56.8 70.2 43.5Z',
  'M78.6 36.9Q83.9 47.3 94.3 50.9Q82.0 49.8 76.7 39.5Z',
].join('');

/** @param {{size: number, color?: string}} props `color` is a token of the theme. */
export function Logo({size, color = 'logo'}) {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 104 104">
      <Path d={LOGO_PATH} fill={colors[color]} />
    </Svg>
  );
}
