import { combineSlices } from '@reduxjs/toolkit';

import { boardSlice } from './boardSlice';
import { clockSlice } from './clockSlice';
import { connectionSlice } from './connectionSlice';
import { consentUploadsSlice } from './consentUploadsSlice';
import { lockSlice } from './lockSlice';
import { pendingVisitsSlice } from './pendingVisitsSlice';
import { recentCustomersSlice } from './recentCustomersSlice';
import { sessionSlice } from './sessionSlice';
import { signingSlice } from './signingSlice';
import { toastSlice } from './toastSlice';
import { uploadsSlice } from './uploadsSlice';
import { api } from '../services/api';

export const rootReducer = combineSlices(
  api,
  boardSlice,
  clockSlice,
  connectionSlice,
  consentUploadsSlice,
  recentCustomersSlice,
  lockSlice,
  pendingVisitsSlice,
  sessionSlice,
  signingSlice,
  toastSlice,
  uploadsSlice,
);
