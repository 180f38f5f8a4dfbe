import {
  createAction,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { REMEMBER_REHYDRATED } from 'redux-remember';

import type { Dependencies } from './dependencies';
import type { RootState } from './rootReducer';

export type { RootState };
export type AppDispatch = ThunkDispatch<RootState, Dependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Dependencies, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch, Dependencies>;

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

/** The first action: the persisted slices have been loaded. */
export const appStarted = createAction(REMEMBER_REHYDRATED);

/** The screens were mounted. It can precede `appStarted`, and repeats for each new Android activity. */
export const appMounted = createAction('app/mounted');

/** Returns a listener predicate that matches when the selected value has changed. */
export function matchChange(select: (state: RootState) => unknown) {
  return (_action: unknown, state: RootState, previousState: RootState) =>
    select(state) !== select(previousState);
}
