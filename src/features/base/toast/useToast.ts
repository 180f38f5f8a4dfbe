import { useMemo } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import { useAppDispatch } from '../../../app/redux';
import { toastShown } from './toastSlice';

/** A sheet covers the toast, so a sheet that stays open shows its errors inline. */
export function useToast() {
  const dispatch = useAppDispatch();
  return useMemo(() => {
    const showMessage = (message: string) => void dispatch(toastShown(message));
    return { showMessage, showError: (error: unknown) => showMessage(getErrorMessage(error)) };
  }, [dispatch]);
}
