import { changedAt, npm } from './checkout.js';

if (
  changedAt('node_modules/.package-lock.json') < changedAt('package-lock.json')
) {
  npm('ci --include=dev');
}
