import { useMemo } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import { useAppDispatch } from '../../../app/redux';
import { toastShown } from './toastSlice';

export function useToast() {
  const dispatch = useAppDispatch();
  return useMemo(() => {
    const showMessage = (message: string) => void dispatch(toastShown(message));
    return { showMessage, showError: (error: unknown) => showMessage(getErrorMessage(error)) };
  }, [dispatch]);
}
