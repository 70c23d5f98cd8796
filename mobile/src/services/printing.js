import { printAsync } from 'expo-print';

// iOS rejects when the print dialog is dismissed, which is no failure.
const DISMISSED = 'ERR_PRINT_INCOMPLETE';

export const printPage = (html) =>
  printAsync({ html }).catch((error) => {
    if (error.code !== DISMISSED) throw error;
  });
