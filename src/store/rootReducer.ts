import { combineSlices } from '@reduxjs/toolkit';

import { clockSlice } from './clockSlice';
import { connectionSlice } from './connectionSlice';
import { lockSlice } from './lockSlice';
import { recentCustomersSlice } from './recentCustomersSlice';
import { sessionSlice } from './sessionSlice';
import { toastSlice } from './toastSlice';
import { baseApi } from '../services/api/baseApi';

export const rootReducer = combineSlices(
  baseApi,
  clockSlice,
  connectionSlice,
  recentCustomersSlice,
  lockSlice,
  sessionSlice,
  toastSlice,
);
