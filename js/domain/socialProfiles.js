// A client's `handle` is an Instagram username without "@", or the short link of a profile on another network.
import {SCHEMAS} from '../api/generated/constants';
import {countCodePoints, FORMAT_CHARACTER_PATTERN, normalizeText} from './text';

const LINK_PATTERN = /^(?:https?:\/\/|(?=[\w.-]+\.[a-z]{2,}\/))(?:[\w-]+\.)*?([\w-]+\.[a-z]+)(?:\/(\S*))?$/i;

// Each `path` captures a username, and matches nothing that is posted under it.
const PROFILE_LINKS = [
  {domains: ['instagram.com'], path: /^(?:_u\/)?([\w.]+)(?:\/profilecard)?$/, prefix: ''},
  {domains: ['instagram.com'], path: /^stories\/([\w.]+)(?:\/\d+)?$/, prefix: ''},
  {domains: ['tiktok.com'], path: /^@([\w.]+)$/, prefix: 'tiktok.com/@'},
  {domains: ['snapchat.com'], path: /^(?:add\/|@)([\w.-]+)$/, prefix: 'snapchat.com/add/'},
  {domains: ['facebook.com', 'fb.com'], path: /^(?:people\/[^/]+\/)?([\w.-]+)$/, prefix: 'facebook.com/'},
  {domains: ['facebook.com'], path: /^share\/(\w{4,})$/, prefix: 'facebook.com/share/'},
  {domains: ['threads.com', 'threads.net'], path: /^@([\w.]+)$/, prefix: 'threads.com/@'},
  {domains: ['x.com', 'twitter.com'], path: /^(\w+)$/, prefix: 'x.com/'},
];
const NON_USERNAME_PATTERN = /^(p|reels?|share|stories|highlights|explore|watch|photo|groups|home)$|\.php$/i;

/** @returns {{prefix: string, username: string} | undefined} Undefined unless `text` is the link of a profile. */
function parseProfileLink(text) {
  const [, domain, pathAndQuery = ''] = text.match(LINK_PATTERN) ?? [];
  // Facebook serves a numeric id as it does a username.
  const pathText = pathAndQuery.replace(/^profile\.php\?(?:.*&)?id=(\d+).*/, '$1').replace(/\/?(?:[?#].*)?$/, '');
  return PROFILE_LINKS.filter(({domains}) => domains.includes(domain?.toLowerCase()))
    .map(({path, prefix}) => ({prefix, username: pathText.match(path)?.[1]}))
    .find(({username}) => username && !NON_USERNAME_PATTERN.test(username));
}

/** @param {string} text */
export function isLink(text) {
  return LINK_PATTERN.test(text.trim());
}

/**
 * @param {string | null | undefined} handle With or without "@", or a link.
 * @returns {string | null} The stored form. A link that is not of a profile is kept whole.
 */
export function normalizeHandle(handle) {
  const text = normalizeText(handle?.replace(FORMAT_CHARACTER_PATTERN, '').replace(/^[\s@]+/, ''));
  const profile = text && parseProfileLink(text);
  return profile ? `${profile.prefix}${profile.username}` : text;
}

/** @param {string} handle A result of `normalizeHandle`. */
export function isNonProfileLink(handle) {
  return isLink(handle) && !parseProfileLink(handle);
}

/** @param {string} handle A result of `normalizeHandle`. */
export function isValidHandle(handle) {
  return !isNonProfileLink(handle) && countCodePoints(handle) <= SCHEMAS.ClientFields.properties.handle.maxLength;
}

/**
 * @param {string} handle A stored handle, or the link of a profile.
 * @returns {string} The name on the network, without "@".
 */
export function getUsername(handle) {
  return parseProfileLink(handle)?.username ?? handle;
}

/** @param {string} handle A stored handle. */
export function formatHandle(handle) {
  return isLink(handle) ? handle : `@${handle}`;
}

/**
 * @param {string} handle A stored handle. Its text cannot choose the host, or add a path or a parameter.
 * @returns {string}
 */
export function getProfileUrl(handle) {
  const {prefix, username} = parseProfileLink(handle) ?? {username: handle};
  return `https://www.${prefix || 'instagram.com/'}${encodeURIComponent(username)}`;
}
