export const DEVICES = {
  small: {viewport: {width: 320, height: 568}, insets: {top: 20, bottom: 0}},
  phone: {viewport: {width: 390, height: 844}, insets: {top: 47, bottom: 34}},
  tablet: {viewport: {width: 820, height: 1180}, insets: {top: 24, bottom: 20}},
  landscape: {viewport: {width: 1180, height: 820}, insets: {top: 24, bottom: 20}},
};

/** Gives `page` the size and the safe area of `device`, one of `DEVICES`. */
export async function emulateDevice(page, {viewport, insets}) {
  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', {insets});
  await page.setViewportSize(viewport);
}
