import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import type { rootReducer } from './rootReducer';
import type { AppServices } from '../services/AppServices';

export type RootState = ReturnType<typeof rootReducer>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  AppServices,
  UnknownAction
>;
