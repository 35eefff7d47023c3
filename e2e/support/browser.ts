import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, timezoneId: 'Asia/Shanghai' };

/** The system's own Chromium, which plays H.264 as a phone does. */
export const browserOptions = {
  executablePath:
    process.env.CHROMIUM_PATH ??
    NAMES.flatMap((name) => (process.env.PATH ?? '').split(delimiter).map((dir) => join(dir, name))).find(
      existsSync,
    ),
  args: ['--autoplay-policy=no-user-gesture-required', '--disable-quic'],
};
