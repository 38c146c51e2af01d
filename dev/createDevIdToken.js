/**
 * @param {string} email
 * @returns {string} An ID token that only the dev server accepts. The email is also its subject.
 */
export function createDevIdToken(email) {
  return `dev:${email}:${email}`;
}
