import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export const PHONE = { height: 844, width: 390 };
export const SMALL_PHONE = { height: 568, width: 320 };
export const TABLET = { height: 820, width: 1180 };

function findChromium() {
  const candidates = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) =>
        join(folder, name),
      ),
    );
  const found =
    process.env.CHROMIUM ?? candidates.find((path) => existsSync(path));
  if (!found) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM to its file.',
    );
  }
  return found;
}

export const launchOptions = {
  args: ['--disable-gpu', '--disable-quic'],
  executablePath: findChromium(),
};
