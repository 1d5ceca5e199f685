import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { deviceRevoked, sessionEnded } from './sessionSlice';
import type { RootState } from './types';
import type { ConsentDraft } from '../services/api/generated/endpoints';
import type { SignatureStroke } from '../utils/signature';

/** `failed` means that the PDF could not be built or stored; the signer may try again. */
export type SigningPhase = 'editing' | 'saving' | 'failed' | 'signed';

/** Held in the store, so that a lock or a rotation loses nothing. It is never persisted. */
interface SigningState {
  /** Non-null for as long as the tablet is in signing mode. */
  draft: ConsentDraft | null;
  checkedItems: number[];
  strokes: SignatureStroke[];
  phase: SigningPhase;
}

const initialState: SigningState = {
  draft: null,
  checkedItems: [],
  strokes: [],
  phase: 'editing',
};

export const signingSlice = createSlice({
  name: 'signing',
  initialState,
  reducers: {
    signingStarted: (
      _state,
      { payload: draft }: PayloadAction<ConsentDraft>,
    ) => ({
      ...initialState,
      draft,
    }),
    checkToggled(state, { payload: index }: PayloadAction<number>) {
      state.checkedItems = state.checkedItems.includes(index)
        ? state.checkedItems.filter(item => item !== index)
        : [...state.checkedItems, index];
    },
    strokeAdded(state, { payload: stroke }: PayloadAction<SignatureStroke>) {
      state.strokes.push(stroke);
    },
    signatureCleared(state) {
      state.strokes = [];
    },
    signingPhaseChanged(
      state,
      { payload }: PayloadAction<{ draftId: string; phase: SigningPhase }>,
    ) {
      if (state.draft?.id === payload.draftId) {
        state.phase = payload.phase;
      }
    },
    signingEnded: () => initialState,
  },
  extraReducers: builder =>
    builder
      .addCase(deviceRevoked, () => initialState)
      .addCase(sessionEnded, (state, { payload }) =>
        state.draft?.witness_staff_id === payload.staffId
          ? initialState
          : state,
      ),
});

export const {
  signingStarted,
  checkToggled,
  strokeAdded,
  signatureCleared,
  signingPhaseChanged,
  signingEnded,
} = signingSlice.actions;

export function selectIsSigning(state: RootState): boolean {
  return state.signing.draft !== null;
}
