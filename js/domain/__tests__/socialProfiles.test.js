import {getProfileUrl, isValidHandle, normalizeHandle} from '../socialProfiles';

test.each([
  [' @mara.vint ', 'mara.vint'],
  ['lashes.com', 'lashes.com'],
  ['@', null],
  ['https://www.instagram.com/freya_h/', 'freya_h'],
  ['Instagram.com/freya_h?igsh=abc', 'freya_h'],
  ['https://www.instagram.com/stories/freya_h/3141592653/', 'freya_h'],
  ['https://www.tiktok.com/@freya_h?_t=8abc&_r=1', 'tiktok.com/@freya_h'],
  ['https://www.snapchat.com/add/freya-h?share_id=abc', 'snapchat.com/add/freya-h'],
  ['https://www.snapchat.com/@freya-h', 'snapchat.com/add/freya-h'],
  ['https://m.facebook.com/freya.holm.5/', 'facebook.com/freya.holm.5'],
  ['https://www.facebook.com/profile.php?id=100012345&mibextid=abc', 'facebook.com/100012345'],
  ['https://www.facebook.com/share/1AbCdEf/?mibextid=abc', 'facebook.com/share/1AbCdEf'],
  ['tiktok.com/@freya_h', 'tiktok.com/@freya_h'],
])('normalizeHandle converts "%s" to %s', (handle, expectedHandle) => {
  expect(normalizeHandle(handle)).toBe(expectedHandle);
});

test.each([
  'https://www.instagram.com/p/Cx1/',
  'https://www.instagram.com/freya_h/reel/Cx1/',
  'https://www.instagram.com/stories/highlights/17900/',
  'https://www.instagram.com',
  'https://www.tiktok.com/@freya_h/video/7300000000',
  'https://vm.tiktok.com/ZMabc/',
  'https://www.facebook.com/freya.holm/posts/1015',
  'https://www.facebook.com/share/p/1AbCdEf/',
  'https://www.facebook.com/photo.php?fbid=1015',
  'https://www.snapchat.com/spotlight/W7abc',
  'https://tiktok.com.example.com/@freya_h',
])('%s is not a valid handle', link => {
  expect(isValidHandle(normalizeHandle(link))).toBe(false);
});

test.each([
  ['mara.v', 'https://www.instagram.com/mara.v'],
  ['tiktok.com/@mara', 'https://www.tiktok.com/@mara'],
  ['snapchat.com/add/mara', 'https://www.snapchat.com/add/mara'],
  ['facebook.com/100012345', 'https://www.facebook.com/100012345'],
  ['example.com/mara', 'https://www.instagram.com/example.com%2Fmara'],
])('the profile of %s is %s', (handle, expectedUrl) => {
  expect(getProfileUrl(handle)).toBe(expectedUrl);
});
