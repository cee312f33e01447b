// A module of its own, so that the bundler leaves the relay's servers out of its chunk.
export { openAdmin } from '@remote-alarm/relay';
