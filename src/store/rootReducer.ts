import { combineSlices } from '@reduxjs/toolkit';

import { clockSlice } from './clockSlice';
import { connectionSlice } from './connectionSlice';
import { consentUploadsSlice } from './consentUploadsSlice';
import { lockSlice } from './lockSlice';
import { recentCustomersSlice } from './recentCustomersSlice';
import { sessionSlice } from './sessionSlice';
import { signingSlice } from './signingSlice';
import { toastSlice } from './toastSlice';
import { api } from '../services/api';

export const rootReducer = combineSlices(
  api,
  clockSlice,
  connectionSlice,
  consentUploadsSlice,
  recentCustomersSlice,
  lockSlice,
  sessionSlice,
  signingSlice,
  toastSlice,
);
