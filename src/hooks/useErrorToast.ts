import { createContext, useContext } from 'react';

type ShowToast = (message: string) => void;

export const ErrorToastContext = createContext<ShowToast | null>(null);

export function useErrorToast(): ShowToast {
  const showToast = useContext(ErrorToastContext);
  if (!showToast) throw new Error('useErrorToast requires an ErrorToastProvider');
  return showToast;
}
