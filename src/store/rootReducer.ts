import { combineSlices } from '@reduxjs/toolkit';

import { clockSlice } from './clockSlice';
import { connectionSlice } from './connectionSlice';
import { lockSlice } from './lockSlice';
import { recentCustomersSlice } from './recentCustomersSlice';
import { sessionSlice } from './sessionSlice';
import { toastSlice } from './toastSlice';
import { api } from '../services/api';

export const rootReducer = combineSlices(
  api,
  clockSlice,
  connectionSlice,
  recentCustomersSlice,
  lockSlice,
  sessionSlice,
  toastSlice,
);
