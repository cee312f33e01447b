import { combineReducers } from '@reduxjs/toolkit';

import { deliveryReducer } from './delivery';
import { feedReducer } from './feed';

export * from './delivery';
export * from './feed';
export * from './selectors';

export const inboxReducer = () =>
  combineReducers({ delivery: deliveryReducer(), feed: feedReducer() });
